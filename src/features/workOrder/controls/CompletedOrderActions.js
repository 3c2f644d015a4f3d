import ShareReportButton from '../../../components/ShareReportButton';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import useUser from '../../../hooks/useUser';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { showSuccessToast } from '../../../utils/toasts';

const CompletedOrderActions = ({ workOrderId }) => {
  const { edits } = useSession();
  const user = useUser();
  const { reviewedAt } = useWorkOrder(workOrderId, ['reviewedAt']);
  const canReview = user.role === 'coordinator' && !reviewedAt;

  const [handleReview, isReviewing] = useAction(async () => {
    await edits.saveEdit({ type: 'workOrder.review', workOrderId });
    showSuccessToast('Marked as reviewed');
  });

  return (
    <ButtonRow>
      <ShareReportButton workOrderId={workOrderId} isSecondary={canReview} />
      {canReview && (
        <Button
          label="Mark as reviewed"
          isBusy={isReviewing}
          onPress={handleReview}
        />
      )}
    </ButtonRow>
  );
};

export default CompletedOrderActions;
