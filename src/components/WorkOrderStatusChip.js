import StatusChip from '../controls/StatusChip';
import { getStatusLabel } from '../core/workOrders';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  in_progress: { tone: 'primary', icon: 'progress-clock' },
  completed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};
const COMPLETION_PENDING_STYLE = {
  tone: 'primary',
  icon: 'cloud-upload-outline',
};

const WorkOrderStatusChip = ({ workOrder }) => {
  const chipStyle = workOrder.isCompletionPending
    ? COMPLETION_PENDING_STYLE
    : STATUS_STYLES[workOrder.status];

  return <StatusChip label={getStatusLabel(workOrder)} {...chipStyle} />;
};

export default WorkOrderStatusChip;
