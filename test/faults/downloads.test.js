import * as FileSystem from '@dr.pogodin/react-native-fs';
import { files } from '../../src/services/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: () => ({ promise: Promise.resolve({ statusCode: 200 }) }),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
}));

const SOURCE = { url: 'http://localhost/photos/1/thumbnail', headers: {} };

function setDownloadedBytes(bytes) {
  FileSystem.read.mockImplementation(async (path, length, position, encoding) =>
    bytes.subarray(position, position + length).toString(encoding),
  );
}

afterEach(() => jest.clearAllMocks());

test('unreliable connectivity signal: a captive portal’s page is not stored as a photo', async () => {
  setDownloadedBytes(Buffer.from('<html>Accept the terms</html>'));

  const download = files.downloadFile(SOURCE, 'photos/1.jpg');

  await expect(download).rejects.toThrow('is not a JPEG');
  expect(FileSystem.moveFile).not.toHaveBeenCalled();
});

test('a downloaded JPEG moves to the documents directory', async () => {
  setDownloadedBytes(Buffer.from([0xff, 0xd8, 0xff, 0xe0]));

  await files.downloadFile(SOURCE, 'photos/1.jpg');

  expect(FileSystem.moveFile).toHaveBeenCalledWith(
    '/caches/photos_1.jpg',
    '/documents/photos/1.jpg',
  );
});
