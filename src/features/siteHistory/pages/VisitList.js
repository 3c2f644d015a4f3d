import PestLevelChip from '../../../components/PestLevelChip';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import ScreenList from '../../../controls/ScreenList';
import StatusChip from '../../../controls/StatusChip';
import useReferenceRecord from '../../../hooks/useReferenceRecord';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const OpenVisitHeader = ({ visit }) => (
  <CardHeader
    icon="calendar-clock-outline"
    title={formatDate(visit.scheduledAt)}
    subtitle={visit.code}
    chip={<StatusChip tone="primary" label="Scheduled" />}
  />
);

const CompletedVisitHeader = ({ visit }) => {
  const assignee = useReferenceRecord('users', visit.assigneeId);
  const levels = visit.levels.filter(level => level !== null);

  return (
    <CardHeader
      icon="calendar-check-outline"
      tone="neutral"
      title={formatDate(visit.completedAt)}
      subtitle={joinDetails([visit.code, assignee?.displayName])}
      chip={levels.length > 0 && <PestLevelChip level={Math.max(...levels)} />}
    />
  );
};

/** The open and completed visits, latest first. */
const VisitList = ({ history, onOpenVisit }) => {
  const completedVisits = history.visits.map((visit, index) => ({
    ...visit,
    levels: history.points.map(point => point.levels[index]),
  }));

  return (
    <ScreenList
      data={[...completedVisits, ...history.openVisits].reverse()}
      keyExtractor={visit => visit.id}
      renderItem={({ item: visit }) => (
        <Card onPress={() => onOpenVisit(visit.id)}>
          {visit.completedAt ? (
            <CompletedVisitHeader visit={visit} />
          ) : (
            <OpenVisitHeader visit={visit} />
          )}
        </Card>
      )}
    />
  );
};

export default VisitList;
