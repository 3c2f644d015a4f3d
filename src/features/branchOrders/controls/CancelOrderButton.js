import Button from '../../../controls/Button';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import { showSuccessToast } from '../../../utils/toasts';
import { buildOrderCancellation } from '../orderEdits';

const CancelOrderButton = ({ workOrder, onCancelled }) => {
  const { edits } = useSession();
  const requestConfirmation = useConfirmation();

  const [cancelOrder] = useAction(async () => {
    const seriesWarning = workOrder.repeatInterval
      ? ' No further visits will be scheduled.'
      : '';
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${workOrder.code ?? 'this order'}?`,
      message: `The visit to ${workOrder.clientName} leaves the technician’s list.${seriesWarning} This cannot be undone.`,
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) {
      await edits.saveEdit(buildOrderCancellation(workOrder));
      showSuccessToast('Order cancelled');
      onCancelled();
    }
  });

  return (
    <Button
      variant="danger"
      icon="cancel"
      label="Cancel this order"
      onPress={cancelOrder}
    />
  );
};

export default CancelOrderButton;
