import Banner from '../controls/Banner';
import useAction from '../hooks/useAction';
import useReadOnlyReason from '../hooks/useReadOnlyReason';
import useSession from '../hooks/useSession';
import PendingCompletionBanner from './PendingCompletionBanner';

const MESSAGES = {
  reassigned: 'Read-only. Your branch gave this order to someone else.',
  cancelled: 'Read-only. This order was cancelled.',
  completed: 'Read-only. This order is completed.',
  licenseExpired: 'Read-only. The license has expired.',
};

const ReadOnlyBanner = ({ workOrderId }) => {
  const { edits } = useSession();
  const reason = useReadOnlyReason(workOrderId);
  const [withdrawCompletion] = useAction(() =>
    edits.withdrawCompletion(workOrderId),
  );

  if (reason === 'completionPending') {
    return (
      <PendingCompletionBanner
        workOrderId={workOrderId}
        actionLabel="Back to editing"
        onAction={withdrawCompletion}
      />
    );
  }
  return (
    reason && (
      <Banner tone="neutral" icon="lock-outline" message={MESSAGES[reason]} />
    )
  );
};

export default ReadOnlyBanner;
