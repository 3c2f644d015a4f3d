import { isConnectionError } from '../../api/ApiError';
import { checkHealth, uploadPhoto } from '../../api/syncApi';
import { isPending, isUpload } from '../../core/outboxRules';
import { selectAllEntries } from '../../store/outboxSelectors';
import { updateSyncStatus } from '../../store/syncSlice';
import { settleEntry } from '../outbox';

export const MAX_UPLOAD_ATTEMPT_COUNT = 5;

function getFailureCount(entry) {
  return entry.failureCount ?? 0;
}

export function createUploader({ api, store, files, outbox, photos }) {
  /** The photo with the fewest failures goes first, so a failing one blocks no other. */
  function findNextEntry() {
    const pendingEntries = selectAllEntries(store.getState()).filter(isPending);
    const uncreatedOrderIds = pendingEntries
      .filter(entry => entry.mutation.type === 'workOrder.create')
      .map(entry => entry.mutation.workOrderId);
    return pendingEntries
      .filter(
        entry =>
          isUpload(entry) &&
          !uncreatedOrderIds.includes(entry.mutation.workOrderId),
      )
      .sort((a, b) => getFailureCount(a) - getFailureCount(b))[0];
  }

  async function countFailure(entry, error) {
    if (['invalid_token', 'server_busy'].includes(error.code)) {
      return;
    }
    if (isConnectionError(error)) {
      // This rejects while the phone is offline, which uses none of the tries.
      await checkHealth(api);
    }
    const failureCount = getFailureCount(entry) + 1;
    const state =
      failureCount < MAX_UPLOAD_ATTEMPT_COUNT ? 'pending' : 'failed';
    await outbox.updateEntries([
      { ...entry, state, failureCount, error: { code: error.code } },
    ]);
  }

  async function sendPhoto(entry, path) {
    try {
      return await uploadPhoto(api, entry.mutation, files.getUri(path));
    } catch (error) {
      await countFailure(entry, error);
      throw error;
    }
  }

  /** Resolves with whether a photo left the queue. Rejects if its upload must be retried. */
  async function uploadNextPhoto() {
    const entry = findNextEntry();
    if (!entry) {
      return false;
    }
    const path = photos.getPhotoPath(entry.mutation.recordId);
    if (!(await files.hasFile(path))) {
      await outbox.updateEntries([
        { ...entry, state: 'failed', error: { code: 'file_missing' } },
      ]);
      return true;
    }

    store.dispatch(
      updateSyncStatus({ uploadingPhotoId: entry.mutation.recordId }),
    );
    try {
      await outbox.updateEntries([
        settleEntry(entry, await sendPhoto(entry, path)),
      ]);
    } finally {
      store.dispatch(updateSyncStatus({ uploadingPhotoId: null }));
    }
    return true;
  }

  return { uploadNextPhoto };
}
