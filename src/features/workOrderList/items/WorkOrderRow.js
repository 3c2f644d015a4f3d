import { memo } from 'react';
import PendingCompletionBanner from '../../../components/PendingCompletionBanner';
import WorkOrderCard from '../../../components/WorkOrderCard';
import { formatDate, formatTime } from '../../../utils/dates';

const WorkOrderRow = ({ workOrder, isOverdue, onOpen }) => {
  const timeLabel = isOverdue
    ? formatDate(workOrder.scheduledAt)
    : formatTime(workOrder.scheduledAt);

  return (
    <WorkOrderCard
      workOrder={workOrder}
      timeLabel={timeLabel}
      onPress={() => onOpen(workOrder.id)}
    >
      {workOrder.isCompletionPending && (
        <PendingCompletionBanner isInline workOrderId={workOrder.id} />
      )}
    </WorkOrderCard>
  );
};

export default memo(WorkOrderRow);
