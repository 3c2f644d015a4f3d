import { getPhotoFileName, selectHasPhotoFile } from '../store/photoSelectors';

/** Downloads the server's photos into the directory of the photo controller. */
export function createPhotoDownloader({
  store,
  files,
  api,
  getPhotoPath,
  registerFiles,
}) {
  const downloadsByPath = new Map();
  let isDownloading = false;
  let isStopped = false;

  async function downloadFile(photoId, variant, apiPath) {
    const path = getPhotoPath(photoId, variant);
    await files.downloadFile(
      api.getDownloadSource(`${apiPath}/${variant}`),
      path,
    );
    if (isStopped) {
      await files.deleteFile(path);
    } else {
      registerFiles([getPhotoFileName(photoId, variant)]);
    }
  }

  /**
   * Concurrent calls for one file share one download.
   *
   * @param {'content' | 'thumbnail'} variant
   * @param {string} [apiPath] Where the API serves the variants. A late photo has its own.
   */
  async function downloadPhoto(
    photoId,
    variant,
    apiPath = `/photos/${photoId}`,
  ) {
    if (isStopped || selectHasPhotoFile(store.getState(), photoId, variant)) {
      return;
    }
    const path = getPhotoPath(photoId, variant);
    if (!downloadsByPath.has(path)) {
      downloadsByPath.set(
        path,
        downloadFile(photoId, variant, apiPath).finally(() =>
          downloadsByPath.delete(path),
        ),
      );
    }
    await downloadsByPath.get(path);
  }

  function listOfflineFiles({ plan, photos }) {
    return photos.map(({ id }) => ({
      id,
      variant: id === plan?.backgroundPhotoId ? 'content' : 'thumbnail',
    }));
  }

  /** Downloads the missing thumbnails and plan backgrounds. The next pull retries a failed one. */
  async function downloadOfflineFiles() {
    if (isDownloading) {
      return;
    }
    isDownloading = true;
    const snapshots = Object.values(store.getState().serverData.snapshots);
    for (const { id, variant } of snapshots.flatMap(listOfflineFiles)) {
      if (store.getState().sync.isOnline) {
        await Promise.allSettled([downloadPhoto(id, variant)]);
      }
    }
    isDownloading = false;
  }

  function stopDownloads() {
    isStopped = true;
  }

  return { downloadPhoto, downloadOfflineFiles, stopDownloads };
}
