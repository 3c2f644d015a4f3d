import * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// On Android, react-native-share can grant other apps access to the cache directory.
const SHARE_DIRECTORY = `${FileSystem.CachesDirectoryPath}/share`;
const DOWNLOAD_TIMEOUT_MS = 30000;

export const share = {
  /** Resolves with the HTTP status. */
  async downloadFile({ url, headers }, fileName) {
    await FileSystem.mkdir(SHARE_DIRECTORY);
    const { statusCode } = await FileSystem.downloadFile({
      fromUrl: url,
      toFile: `${SHARE_DIRECTORY}/${fileName}`,
      headers,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    return statusCode;
  },

  /** The file stays afterwards, because the receiving app can read it later. */
  openShareSheet: ({ fileName, mimeType }) =>
    Share.open({
      url: `file://${SHARE_DIRECTORY}/${fileName}`,
      type: mimeType,
      failOnCancel: false,
    }),

  async deleteFiles() {
    if (await FileSystem.exists(SHARE_DIRECTORY)) {
      await FileSystem.unlink(SHARE_DIRECTORY);
    }
  },
};
