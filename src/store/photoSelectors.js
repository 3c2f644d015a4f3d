import { isUpload } from '../core/outboxRules';
import { selectScopeEntries } from './outboxSelectors';

/** @param {'content' | 'thumbnail'} variant */
export function getPhotoFileName(photoId, variant) {
  return `${photoId}.${variant}.jpg`;
}

/** Returns the URI of the preferred variant, or else of the other, or null if neither is here. */
export function selectPhotoUri(state, photoId, preferredVariant) {
  const getUri = variant =>
    state.localData.photoUris[getPhotoFileName(photoId, variant)];
  return (
    getUri(preferredVariant) ?? getUri('content') ?? getUri('thumbnail') ?? null
  );
}

/** The content also serves as the thumbnail. */
export function selectHasPhotoFile(state, photoId, variant) {
  return [variant, 'content'].some(
    name => getPhotoFileName(photoId, name) in state.localData.photoUris,
  );
}

function selectUploadEntry(state, workOrderId, photoId) {
  return selectScopeEntries(state, workOrderId).find(
    entry => isUpload(entry) && entry.mutation.recordId === photoId,
  );
}

/** @returns {'queued' | 'uploading' | 'uploaded' | 'failed'} */
export function selectUploadState(state, workOrderId, photoId) {
  const entry = selectUploadEntry(state, workOrderId, photoId);
  if (!entry || entry.state === 'acknowledged') {
    return 'uploaded';
  }
  if (entry.state !== 'pending') {
    return 'failed';
  }
  return state.sync.uploadingPhotoId === photoId ? 'uploading' : 'queued';
}
