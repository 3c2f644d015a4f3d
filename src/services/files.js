import * as FileSystem from '@dr.pogodin/react-native-fs';

const DOWNLOAD_TIMEOUT_MS = 30000;
const JPEG_SIGNATURE_BASE64 = '/9j/';
const JPEG_SIGNATURE_BYTES = 3;

function getAbsolutePath(path) {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

function createParentDirectory(path) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  return FileSystem.mkdir(getAbsolutePath(directory), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** iOS refuses to move a file onto an existing one. */
async function moveFile(absoluteSourcePath, path) {
  await createParentDirectory(path);
  if (await FileSystem.exists(getAbsolutePath(path))) {
    await FileSystem.unlink(getAbsolutePath(path));
  }
  await FileSystem.moveFile(absoluteSourcePath, getAbsolutePath(path));
}

async function isJpegFile(absolutePath) {
  const signature = await FileSystem.read(
    absolutePath,
    JPEG_SIGNATURE_BYTES,
    0,
    'base64',
  );
  return signature === JPEG_SIGNATURE_BASE64;
}

/** Every `path` is relative to the documents directory, which moves when iOS updates the app. */
export const files = {
  getUri: path => encodeURI(`file://${getAbsolutePath(path)}`),

  hasFile: path => FileSystem.exists(getAbsolutePath(path)),

  deleteFile: path => FileSystem.unlink(getAbsolutePath(path)),

  async listFiles(directory) {
    return (await files.hasFile(directory))
      ? FileSystem.readdir(getAbsolutePath(directory))
      : [];
  },

  /** The library takes paths, and does not decode the percent-encoding of a file URI. */
  importFile: (sourceUri, path) =>
    moveFile(decodeURIComponent(sourceUri.replace('file://', '')), path),

  /** Downloads a JPEG. The file appears at `path` only when it is complete. */
  async downloadFile({ url, headers }, path) {
    const temporaryName = path.replaceAll('/', '_');
    const temporaryPath = `${FileSystem.CachesDirectoryPath}/${temporaryName}`;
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
    // A captive portal answers with status=200 too.
    if (!(await isJpegFile(temporaryPath))) {
      throw new Error(`The download of ${url} is not a JPEG`);
    }
    await moveFile(temporaryPath, path);
  },
};
