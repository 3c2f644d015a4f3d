import { useSelector } from 'react-redux';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import StatusChip from '../../../controls/StatusChip';
import { isPending } from '../../../core/outboxRules';
import { isWorkOrderOpen } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useNow from '../../../hooks/useNow';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { selectScopeEntries } from '../../../store/outboxSelectors';
import { formatDateTime } from '../../../utils/dates';

function isPendingReport(entry) {
  return isPending(entry) && entry.mutation.type === 'workOrder.reportProblem';
}

const ProblemNotice = ({ workOrderId, canResolve }) => {
  const { edits } = useSession();
  const nowMs = useNow();
  const workOrder = useWorkOrder(workOrderId, [
    'problemReason',
    'problemReportedAt',
    'status',
  ]);
  const isWaiting = useSelector(state =>
    selectScopeEntries(state, workOrderId).some(isPendingReport),
  );
  const [handleResolve, isResolving] = useAction(() =>
    edits.saveEdit({ type: 'workOrder.resolveProblem', workOrderId }),
  );

  if (!workOrder.problemReportedAt || !isWorkOrderOpen(workOrder)) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        icon="flag-outline"
        tone="danger"
        title="Problem reported"
        subtitle={formatDateTime(workOrder.problemReportedAt, nowMs)}
        chip={
          isWaiting && (
            <StatusChip
              tone="primary"
              icon="cloud-upload-outline"
              label="Waiting"
            />
          )
        }
      />
      <AppText selectable>{workOrder.problemReason}</AppText>
      {canResolve && (
        <Button
          variant="outline"
          icon="check"
          label="Resolve"
          isBusy={isResolving}
          onPress={handleResolve}
        />
      )}
    </Card>
  );
};

export default ProblemNotice;
