import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Button from '../../../controls/Button';
import { getConfirmedStatus, isWorkOrderOpen } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useReadOnlyReason from '../../../hooks/useReadOnlyReason';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { SPACING } from '../../../themes/tokens';
import CompletedOrderActions from './CompletedOrderActions';
import CompletionControl from './CompletionControl';

/** Start or Complete, above the tabs. */
const WorkOrderActionBar = ({ workOrderId, onOpenScreen }) => {
  const styles = useStyles();
  const { edits } = useSession();
  const workOrder = useWorkOrder(workOrderId, [
    'isCompletionPending',
    'status',
  ]);
  const readOnlyReason = useReadOnlyReason(workOrderId);
  const [handleStart, isStarting] = useAction(() =>
    edits.saveEdit({ type: 'workOrder.start', workOrderId }),
  );

  if (getConfirmedStatus(workOrder) === 'completed') {
    return (
      <View style={styles.bar}>
        <CompletedOrderActions workOrderId={workOrderId} />
      </View>
    );
  }
  if (readOnlyReason || !isWorkOrderOpen(workOrder)) {
    return null;
  }
  return (
    <View style={styles.bar}>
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
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default WorkOrderActionBar;
