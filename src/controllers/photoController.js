import { isUpload } from '../core/outboxRules';
import { countRemainingPhotos } from '../core/photos';
import { putPhotoUris } from '../store/localDataSlice';
import { selectAllEntries } from '../store/outboxSelectors';
import { getPhotoFileName } from '../store/photoSelectors';
import { StorageWriteError } from '../store/userStorage';
import { selectWorkOrder } from '../store/workOrderSelectors';
import CodedError from '../utils/CodedError';
import { generateId } from '../utils/ids';
import { createPhotoDownloader } from './photoDownloader';

/** Owns the user's photo files. They are addressed by name, because the directory can move. */
export function createPhotoController({
  store,
  files,
  api,
  outbox,
  edits,
  getNowMs,
}) {
  const directory = `photos/${store.getState().signedInUser.id}`;

  function getPhotoPath(photoId, variant = 'content') {
    return `${directory}/${getPhotoFileName(photoId, variant)}`;
  }

  function registerFiles(fileNames) {
    const entries = fileNames.map(name => [
      name,
      files.getUri(`${directory}/${name}`),
    ]);
    store.dispatch(putPhotoUris(Object.fromEntries(entries)));
  }

  /** Deletes the files of all photos but the queued ones and `photoIds`. Returns the remaining names. */
  async function deleteFilesExcept(photoIds) {
    const queuedIds = selectAllEntries(store.getState())
      .filter(isUpload)
      .map(entry => entry.mutation.recordId);
    const keptIds = new Set([...queuedIds, ...photoIds]);
    const keptNames = [];
    for (const name of await files.listFiles(directory)) {
      if (keptIds.has(name.split('.')[0])) {
        keptNames.push(name);
      } else {
        await files.deleteFile(`${directory}/${name}`);
      }
    }
    return keptNames;
  }

  async function loadFiles() {
    const { snapshots } = store.getState().serverData;
    const photoIds = Object.values(snapshots).flatMap(snapshot =>
      snapshot.photos.map(photo => photo.id),
    );
    registerFiles(await deleteFilesExcept(photoIds));
  }

  async function deleteDownloadedFiles() {
    await deleteFilesExcept([]);
  }

  /** Moves the image at `sourceUri` out of temporary storage. Resolves with the edit that queues it. */
  async function importImage(
    workOrderId,
    { sourceUri, width, height, caption = '' },
  ) {
    const id = generateId();
    try {
      await files.importFile(sourceUri, getPhotoPath(id));
    } catch (error) {
      throw new StorageWriteError(error);
    }
    return {
      type: 'photo.create',
      workOrderId,
      payload: { id, caption, takenAt: new Date(getNowMs()).toISOString() },
      localFields: {
        workOrderId,
        width,
        height,
        storageKey: null,
        isInherited: false,
      },
    };
  }

  /** Queues all of `images` or none. Resolves with their ids. */
  async function addPhotos(workOrderId, images) {
    const { photos } = selectWorkOrder(store.getState(), workOrderId);
    const remainingCount = countRemainingPhotos(photos);
    // The picker of older Android versions ignores its selection limit.
    if (images.length > remainingCount) {
      throw new CodedError(
        'too_many_photos',
        `Got ${images.length} images with remainingCount=${remainingCount}`,
      );
    }
    const photoEdits = await Promise.all(
      images.map(image => importImage(workOrderId, image)),
    );
    const photoIds = photoEdits.map(edit => edit.payload.id);
    registerFiles(photoIds.map(id => getPhotoFileName(id, 'content')));
    await edits.saveEdits(photoEdits);
    return photoIds;
  }

  async function addPhoto({ workOrderId, ...image }) {
    const [photoId] = await addPhotos(workOrderId, [image]);
    return photoId;
  }

  /** The delete is queued even for an unsent photo: an upload may have arrived unacknowledged. */
  function deletePhoto({ workOrderId, photoId }) {
    return edits.saveEdit({
      type: 'photo.delete',
      workOrderId,
      recordId: photoId,
    });
  }

  return {
    getPhotoPath,
    loadFiles,
    deleteDownloadedFiles,
    addPhoto,
    addPhotos,
    deletePhoto,
    ...createPhotoDownloader({
      store,
      files,
      api,
      getPhotoPath,
      registerFiles,
    }),
  };
}
