import PestLevelChip from '../../../components/PestLevelChip';
import PointMarker from '../../../components/PointMarker';
import Card from '../../../controls/Card';
import ExpandableRowCard from '../../../controls/ExpandableRowCard';
import IconText from '../../../controls/IconText';
import ListRow from '../../../controls/ListRow';
import { formatShortPointName } from '../../../core/points';

/** @param {{ points: import('../../../api/schema').WorsenedPoint[] }} props */
const WorsenedPointsCard = ({ points, visitCount }) => {
  if (points.length === 0) {
    return (
      <Card>
        {visitCount > 1 ? (
          <IconText icon="check-circle-outline" color="success">
            No point got worse
          </IconText>
        ) : (
          <IconText icon="information-outline">
            Points are compared from the second visit.
          </IconText>
        )}
      </Card>
    );
  }
  return (
    <ExpandableRowCard
      items={points}
      renderRow={point => (
        <ListRow
          key={point.seriesPointId}
          leading={<PointMarker number={point.order} level={point.level} />}
          title={formatShortPointName(point)}
          subtitle={`${point.species}, up from ${point.previousLevel}`}
          trailing={<PestLevelChip level={point.level} />}
        />
      )}
    />
  );
};

export default WorsenedPointsCard;
