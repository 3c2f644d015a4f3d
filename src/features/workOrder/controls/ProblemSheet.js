import { useForm } from 'react-hook-form';
import Button from '../../../controls/Button';
import FormTextField from '../../../controls/FormTextField';
import Sheet from '../../../controls/Sheet';
import { MAX_NOTES_LENGTH } from '../../../core/limits';
import { buildTextRules } from '../../../core/textRules';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import useSheetDiscardGuard from '../../../hooks/useSheetDiscardGuard';
import { showSuccessToast } from '../../../utils/toasts';

const ProblemSheet = ({ workOrderId, initialReason, onClose }) => {
  const { edits } = useSession();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: initialReason },
  });
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: formState.isDirty,
    onClose,
  });

  const [handleReport, isSaving] = useAction(
    handleSubmit(async ({ reason }) => {
      await edits.saveEdit({
        type: 'workOrder.reportProblem',
        workOrderId,
        payload: { reason: reason.trim() },
      });
      showSuccessToast('Problem saved for your branch');
      onClose();
    }),
  );

  return (
    <Sheet
      title="Report a problem"
      subtitle="The order stays open. Your branch can reschedule or reassign it."
      footer={
        <Button
          label="Report problem"
          isBusy={isSaving}
          onPress={() => handleReport()}
        />
      }
      {...closeProps}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="reason"
        label="What went wrong?"
        placeholder="For example, no access to the site"
        rules={buildTextRules({
          maxLength: MAX_NOTES_LENGTH,
          requiredMessage: 'Describe the problem.',
        })}
      />
    </Sheet>
  );
};

export default ProblemSheet;
