import { useStore } from 'react-redux';
import { isUnsent, isUpload } from '../../core/outboxRules';
import useAction from '../../hooks/useAction';
import useConfirmation from '../../hooks/useConfirmation';
import useResendEntries from '../../hooks/useResendEntries';
import useSession from '../../hooks/useSession';
import { selectAllEntries } from '../../store/outboxSelectors';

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

/** Returns the handlers that send `entries` again, and that dismiss them after `dismissDialog`. */
const useEntryActions = (entries, dismissDialog) => {
  const { outbox } = useSession();
  const store = useStore();
  const requestConfirmation = useConfirmation();

  const handleResend = useResendEntries(entries);
  const [handleDismiss] = useAction(async () => {
    if (await requestConfirmation({ ...dismissDialog, isDestructive: true })) {
      await outbox.dismissEntries([
        ...entries,
        ...listCaptionEntries(store.getState(), entries),
      ]);
    }
  });
  return { handleResend, handleDismiss };
};

export default useEntryActions;
