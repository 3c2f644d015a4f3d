import { getErrorMessage } from '../core/errorMessages';
import { showSuccessToast } from '../utils/toasts';
import useAction from './useAction';
import useDiscardGuard from './useDiscardGuard';

/**
 * For a FormScreen. The returned `submitForm` validates, calls `saveValues` and goes back.
 * After a failure the form keeps its values. `getFieldError` can assign an error to one field.
 *
 * @param {{ getFieldError?: (error: Error) => { name: string, message: string } | null }} options
 */
const useFormSubmission = (
  form,
  { saveValues, successMessage, getFieldError },
) => {
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const { isSubmitSuccessful } = form.formState;

  const submitValues = async values => {
    try {
      await saveValues(values);
    } catch (error) {
      const { name, message } = getFieldError?.(error) ?? {
        name: 'root',
        message: getErrorMessage(error),
      };
      form.setError(name, { message });
      return;
    }
    showSuccessToast(successMessage);
    leaveScreen();
  };

  const [submitForm] = useAction(async () => {
    // The button can still be tapped while the screen slides away.
    if (!isSubmitSuccessful) {
      await form.handleSubmit(submitValues)();
    }
  });
  return { submitForm, leaveScreen };
};

export default useFormSubmission;
