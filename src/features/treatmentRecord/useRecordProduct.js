import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../core/errorMessages';
import { MAX_PRODUCT_APPLICATION_COUNT } from '../../core/limits';
import useAction from '../../hooks/useAction';
import useConfirmation from '../../hooks/useConfirmation';
import useSession from '../../hooks/useSession';
import { showErrorToast } from '../../utils/toasts';

/** Returns a handler that opens the product form. For a pending order it first offers Start. */
const useRecordProduct = ({ id: workOrderId, status, productApplications }) => {
  const navigation = useNavigation();
  const { edits } = useSession();
  const requestConfirmation = useConfirmation();

  const [recordProduct] = useAction(async () => {
    if (productApplications.length >= MAX_PRODUCT_APPLICATION_COUNT) {
      showErrorToast(
        getErrorMessage({ code: 'too_many_product_applications' }),
      );
      return;
    }
    if (status === 'pending') {
      const isConfirmed = await requestConfirmation({
        title: 'Start this order?',
        message: 'A product can be recorded only on an order in progress.',
        confirmLabel: 'Start order',
      });
      if (!isConfirmed) {
        return;
      }
      await edits.saveEdit({ type: 'workOrder.start', workOrderId });
    }
    navigation.navigate('ProductApplicationForm', { workOrderId });
  });
  return recordProduct;
};

export default useRecordProduct;
