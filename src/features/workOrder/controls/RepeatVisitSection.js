import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Icon from '../../../controls/Icon';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import { getErrorMessage } from '../../../core/errorMessages';
import { REPEAT_INTERVALS } from '../../../core/repeatIntervals';
import { getConfirmedStatus, isWorkOrderOpen } from '../../../core/workOrders';
import useNow from '../../../hooks/useNow';
import useSiteHistory from '../../../hooks/useSiteHistory';
import useUser from '../../../hooks/useUser';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import EndSeriesButton from './EndSeriesButton';
import FollowUpSheet from './FollowUpSheet';

const DISPLAYED_FIELDS = [
  'isCompletionPending',
  'previousVisits',
  'repeatInterval',
  'seriesId',
  'status',
];

const RepeatVisitSection = ({ workOrderId }) => {
  const navigation = useNavigation();
  const workOrder = useWorkOrder(workOrderId, DISPLAYED_FIELDS);
  const isCoordinator = useUser().role === 'coordinator';
  const nowMs = useNow();
  const [isScheduling, setIsScheduling] = useState(false);

  const status = getConfirmedStatus(workOrder);
  const canSchedule = isCoordinator && status === 'completed';
  const canOpenHistory = isCoordinator && workOrder.seriesId !== null;
  const history = useSiteHistory(workOrderId, {
    enabled: canSchedule && canOpenHistory,
  });
  const nextVisits = canSchedule ? history.data?.openVisits ?? [] : [];
  // A closed visit keeps its interval after the series ends, so only an open visit's counts.
  const openVisits = isWorkOrderOpen({ status }) ? [workOrder] : nextVisits;
  const recurringVisit = openVisits.find(visit => visit.repeatInterval);
  const isRecurring = Boolean(workOrder.repeatInterval && recurringVisit);
  const [previousVisit] = workOrder.previousVisits;

  if (!isRecurring && !previousVisit && !canSchedule && !canOpenHistory) {
    return null;
  }
  return (
    <>
      <SectionTitle>Repeat visits</SectionTitle>
      <RowCard>
        {isRecurring && (
          <ListRow
            leading={<IconBadge icon="repeat" tone="neutral" />}
            title={REPEAT_INTERVALS[recurringVisit.repeatInterval].label}
            trailing={
              isCoordinator && <EndSeriesButton workOrderId={workOrderId} />
            }
          />
        )}
        {previousVisit && (
          <ListRow
            leading={<IconBadge icon="calendar-check-outline" tone="neutral" />}
            title="Previous visit"
            subtitle={formatDate(previousVisit.completedAt)}
          />
        )}
        {nextVisits.map(visit => (
          <ListRow
            key={visit.id}
            leading={<IconBadge icon="calendar-clock-outline" />}
            title="Scheduled visit"
            subtitle={joinDetails([
              formatDateTime(visit.scheduledAt, nowMs),
              visit.code,
            ])}
            onPress={() =>
              navigation.push('WorkOrder', { workOrderId: visit.id })
            }
          />
        ))}
        {canSchedule && history.isLoadingError && (
          <ListRow
            leading={<IconBadge icon="cloud-alert-outline" tone="warning" />}
            title="Scheduled visits could not be loaded"
            subtitle={getErrorMessage(history.error)}
            trailing={<Icon name="refresh" />}
            onPress={() => history.refetch()}
          />
        )}
        {canOpenHistory && (
          <ListRow
            leading={<IconBadge icon="chart-line" />}
            title="Site history"
            subtitle="Every visit, and each point’s trend"
            onPress={() => navigation.navigate('SiteHistory', { workOrderId })}
          />
        )}
        {canSchedule && (
          <ListRow
            leading={<IconBadge icon="calendar-plus" />}
            title="Schedule follow-up"
            onPress={() => setIsScheduling(true)}
          />
        )}
      </RowCard>
      {isScheduling && (
        <FollowUpSheet
          workOrderId={workOrderId}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </>
  );
};

export default RepeatVisitSection;
