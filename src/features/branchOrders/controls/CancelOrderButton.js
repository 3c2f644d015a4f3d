import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Button from '../../../controls/Button';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import { showSuccessToast } from '../../../utils/toasts';

/** Cancels `workOrder`, discards the unsaved input of `form` and goes back. */
const CancelOrderButton = ({ workOrder, form }) => {
  const navigation = useNavigation();
  const { edits } = useSession();
  const requestConfirmation = useConfirmation();
  const [isCancelled, setIsCancelled] = useState(false);
  const { isDirty } = form.formState;

  // The discard guard is released only by the render that follows the reset.
  useEffect(() => {
    if (isCancelled && !isDirty) {
      navigation.goBack();
    }
  }, [isCancelled, isDirty, navigation]);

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
      await edits.saveEdit({
        type: 'workOrder.cancel',
        workOrderId: workOrder.id,
      });
      showSuccessToast('Order cancelled');
      form.reset();
      setIsCancelled(true);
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
