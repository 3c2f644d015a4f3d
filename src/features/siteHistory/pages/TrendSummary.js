import ScreenScrollView from '../../../controls/ScreenScrollView';
import SectionTitle from '../../../controls/SectionTitle';
import SpeciesTotals from '../controls/SpeciesTotals';
import WorsenedPointsCard from '../controls/WorsenedPointsCard';

const TrendSummary = ({ history }) => (
  <ScreenScrollView>
    <SectionTitle>Got worse at the last visit</SectionTitle>
    <WorsenedPointsCard
      points={history.worsenedPoints}
      visitCount={history.visits.length}
    />
    <SectionTitle>Totals by species</SectionTitle>
    <SpeciesTotals totals={history.speciesTotals} visits={history.visits} />
  </ScreenScrollView>
);

export default TrendSummary;
