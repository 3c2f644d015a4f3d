import { useStore } from 'react-redux';
import { GAS_RECORD_TYPES } from '../../core/gasState';
import { isUnsent, isUpload } from '../../core/outboxRules';
import { GAS_DISMISSAL_WARNING } from '../../core/rejectedGasRecords';
import useAction from '../../hooks/useAction';
import useConfirmation from '../../hooks/useConfirmation';
import useResendEntries from '../../hooks/useResendEntries';
import useSession from '../../hooks/useSession';
import { selectAllEntries } from '../../store/outboxSelectors';
import { selectWorkOrder } from '../../store/workOrderSelectors';

/** The server would reject the caption of a photo that it never got. */
function listCaptionEntries(state, entries) {
  const photoIds = entries
    .filter(isUpload)
    .map(entry => entry.mutation.recordId);
  return selectAllEntries(state).filter(
    entry =>
      isUnsent(entry) &&
      entry.mutation.type === 'photo.update' &&
      photoIds.includes(entry.mutation.recordId),
  );
}

function addGasWarning(message, state, entries) {
  const hasGasRecord = entries.some(
    ({ mutation }) =>
      GAS_RECORD_TYPES.includes(mutation.type) &&
      selectWorkOrder(state, mutation.workOrderId)?.hasRejectedGasRecord,
  );
  return hasGasRecord ? `${message} ${GAS_DISMISSAL_WARNING}` : message;
}

/** Returns the handlers that send `entries` again, and that dismiss them after `dismissDialog`. */
const useEntryActions = (entries, dismissDialog) => {
  const { outbox } = useSession();
  const store = useStore();
  const requestConfirmation = useConfirmation();

  const handleResend = useResendEntries(entries);
  const [handleDismiss] = useAction(async () => {
    const message = addGasWarning(
      dismissDialog.message,
      store.getState(),
      entries,
    );
    if (
      await requestConfirmation({
        ...dismissDialog,
        message,
        isDestructive: true,
      })
    ) {
      await outbox.dismissEntries([
        ...entries,
        ...listCaptionEntries(store.getState(), entries),
      ]);
    }
  });
  return { handleResend, handleDismiss };
};

export default useEntryActions;
