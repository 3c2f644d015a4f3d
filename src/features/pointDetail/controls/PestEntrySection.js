import NoPestsButton from '../../../components/NoPestsButton';
import Card from '../../../controls/Card';
import IconText from '../../../controls/IconText';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import PestEntryRow from '../items/PestEntryRow';

const PestEntrySection = ({ workOrderId, point, pestEntries, isReadOnly }) => (
  <>
    <SectionTitle>Pests</SectionTitle>
    {pestEntries.length === 0 ? (
      <Card>
        <IconText icon="bug-outline">No pest entries yet</IconText>
        {!isReadOnly && (
          <NoPestsButton
            variant="outline"
            workOrderId={workOrderId}
            point={point}
          />
        )}
      </Card>
    ) : (
      <RowCard>
        {pestEntries.map(entry => (
          <PestEntryRow
            key={entry.id}
            workOrderId={workOrderId}
            entry={entry}
            isReadOnly={isReadOnly}
          />
        ))}
      </RowCard>
    )}
  </>
);

export default PestEntrySection;
