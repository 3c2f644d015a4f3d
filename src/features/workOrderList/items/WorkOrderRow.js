import { memo } from 'react';
import PendingCompletionBanner from '../../../components/PendingCompletionBanner';
import WorkOrderCard from '../../../components/WorkOrderCard';
import IconText from '../../../controls/IconText';
import { formatDate, formatTime } from '../../../utils/dates';

const WorkOrderRow = ({ workOrder, isFromEarlierDay, onOpen }) => {
  const timeLabel = isFromEarlierDay
    ? formatDate(workOrder.scheduledAt)
    : formatTime(workOrder.scheduledAt);

  return (
    <WorkOrderCard
      workOrder={workOrder}
      timeLabel={timeLabel}
      onPress={() => onOpen(workOrder.id)}
    >
      {workOrder.isRemoved && (
        <IconText icon="account-switch-outline" color="danger">
          This order was reassigned. Warn your branch about the gas.
        </IconText>
      )}
      {workOrder.isCompletionPending && (
        <PendingCompletionBanner isInline workOrderId={workOrder.id} />
      )}
    </WorkOrderCard>
  );
};

export default memo(WorkOrderRow);
