import ActionBar from '../../../controls/ActionBar';
import Button from '../../../controls/Button';
import { getConfirmedStatus, isWorkOrderOpen } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useIsReadOnly from '../../../hooks/useIsReadOnly';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import CompletedOrderActions from './CompletedOrderActions';
import CompletionControl from './CompletionControl';

/** Start or Complete, above the tabs. */
const WorkOrderActionBar = ({ workOrderId, onOpenScreen }) => {
  const { edits } = useSession();
  const workOrder = useWorkOrder(workOrderId, [
    'isCompletionPending',
    'status',
  ]);
  const isReadOnly = useIsReadOnly(workOrderId);
  const [handleStart, isStarting] = useAction(() =>
    edits.saveEdit({ type: 'workOrder.start', workOrderId }),
  );

  if (getConfirmedStatus(workOrder) === 'completed') {
    return (
      <ActionBar>
        <CompletedOrderActions workOrderId={workOrderId} />
      </ActionBar>
    );
  }
  if (isReadOnly || !isWorkOrderOpen(workOrder)) {
    return null;
  }
  return (
    <ActionBar>
      {workOrder.status === 'pending' ? (
        <Button
          icon="play"
          label="Start"
          isBusy={isStarting}
          onPress={handleStart}
        />
      ) : (
        <CompletionControl
          workOrderId={workOrderId}
          onOpenScreen={onOpenScreen}
        />
      )}
    </ActionBar>
  );
};

export default WorkOrderActionBar;
