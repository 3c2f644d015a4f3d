import PestLevelChip from '../../../components/PestLevelChip';
import Button from '../../../controls/Button';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import { describePests, getHighestLevel } from '../../../core/pestEntries';
import {
  findRepeatableFinding,
  listPointVisits,
} from '../../../core/previousVisits';
import { formatDate } from '../../../utils/dates';

const VisitRow = ({ completedAt, findings }) => (
  <ListRow
    title={formatDate(completedAt)}
    subtitle={describePests(findings) || 'No pest entries'}
    trailing={
      findings.length > 0 && <PestLevelChip level={getHighestLevel(findings)} />
    }
  />
);

const PreviousVisitSection = ({ workOrder, point, isReadOnly, onRepeat }) => {
  const visits = listPointVisits(workOrder.previousVisits, point);
  if (visits.every(visit => visit.findings.length === 0)) {
    return null;
  }

  const [lastVisit, ...earlierVisits] = visits;
  const repeatableFinding = findRepeatableFinding(workOrder, point);
  return (
    <>
      <SectionTitle>Last time</SectionTitle>
      <RowCard>
        <VisitRow {...lastVisit} />
        {repeatableFinding && !isReadOnly && (
          <Button
            variant="text"
            icon="history"
            label="Same as last visit"
            onPress={() => onRepeat(repeatableFinding)}
          />
        )}
      </RowCard>
      {earlierVisits.length > 0 && (
        <>
          <SectionTitle>Earlier visits</SectionTitle>
          <RowCard>
            {earlierVisits.map((visit, index) => (
              <VisitRow key={index} {...visit} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
};

export default PreviousVisitSection;
