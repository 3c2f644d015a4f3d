import { getReportSource } from '../api/documentsApi';
import Button from '../controls/Button';
import { isPending } from '../core/outboxRules';
import useAction from '../hooks/useAction';
import useSession from '../hooks/useSession';
import useWorkOrder from '../hooks/useWorkOrder';
import { selectScopeEntries } from '../store/outboxSelectors';
import { showErrorToast } from '../utils/toasts';

/** With `isSecondary` it is narrow enough to share a line with the main action. */
const ShareReportButton = ({ workOrderId, isSecondary = false }) => {
  const { sharing, store, sync } = useSession();
  const workOrder = useWorkOrder(workOrderId, ['id', 'code']);
  const hasPendingEntries = () =>
    selectScopeEntries(store.getState(), workOrderId).some(isPending);

  const [handleShare, isSharing] = useAction(async () => {
    // The server renders the report, so it must have a coordinator's corrections first.
    if (hasPendingEntries()) {
      await sync.requestSync();
    }
    if (hasPendingEntries()) {
      showErrorToast(
        'Your changes to this order have not been sent yet. Share the report once they have.',
      );
      return;
    }
    await sharing.shareDocument(getReportSource(workOrder));
  });

  return (
    <Button
      variant={isSecondary ? 'outline' : 'primary'}
      icon="share-variant-outline"
      aria-label="Share report"
      label={isSecondary ? 'Share' : 'Share report'}
      isBusy={isSharing}
      onPress={handleShare}
    />
  );
};

export default ShareReportButton;
