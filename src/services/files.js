import * as FileSystem from '@dr.pogodin/react-native-fs';

const DOWNLOAD_TIMEOUT_MS = 30000;

function getAbsolutePath(path) {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

function createParentDirectory(path) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  return FileSystem.mkdir(getAbsolutePath(directory), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** Every `path` is relative to the documents directory, which moves when iOS updates the app. */
export const files = {
  getUri: path => `file://${getAbsolutePath(path)}`,

  hasFile: path => FileSystem.exists(getAbsolutePath(path)),

  deleteFile: path => FileSystem.unlink(getAbsolutePath(path)),

  async listFiles(directory) {
    return (await files.hasFile(directory))
      ? FileSystem.readdir(getAbsolutePath(directory))
      : [];
  },

  async importFile(sourceUri, path) {
    await createParentDirectory(path);
    await FileSystem.moveFile(sourceUri, getAbsolutePath(path));
  },

  /** The file appears at `path` only when it is complete. */
  async downloadFile({ url, headers }, path) {
    const temporaryPath = `${FileSystem.CachesDirectoryPath}/${path.replaceAll(
      '/',
      '_',
    )}`;
    const { statusCode } = await FileSystem.downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`The download of ${url} got status=${statusCode}`);
    }
    await files.importFile(temporaryPath, path);
  },
};
