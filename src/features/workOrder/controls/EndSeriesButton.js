import Button from '../../../controls/Button';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { showSuccessToast } from '../../../utils/toasts';

/** On a completed work order, the server also clears the interval of the series' open visit. */
const EndSeriesButton = ({ workOrderId }) => {
  const { edits } = useSession();
  const record = useWorkOrder(workOrderId, ['fieldEditedAt']);
  const requestConfirmation = useConfirmation();

  const [handlePress] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'End this series?',
      message:
        'Visits that are already scheduled stay. No more are created after them.',
      confirmLabel: 'End series',
      isDestructive: true,
    });
    if (isConfirmed) {
      await edits.saveEdit({
        type: 'workOrder.update',
        workOrderId,
        record,
        values: { repeatInterval: null },
      });
      showSuccessToast('Series ended');
    }
  });

  return <Button variant="text" label="End series" onPress={handlePress} />;
};

export default EndSeriesButton;
