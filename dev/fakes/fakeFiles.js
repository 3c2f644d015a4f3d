import { encodeDataUri } from './dataUris';

/** A file system whose files are data URIs in the key-value `storage`. */
export async function createFakeFiles({ storage, http }) {
  const urisByPath = await storage.getMany(await storage.getAllKeys());

  async function importFile(sourceUri, path) {
    await storage.setMany({ [path]: sourceUri });
    urisByPath[path] = sourceUri;
  }

  async function deleteFile(path) {
    await storage.removeMany([path]);
    delete urisByPath[path];
  }

  async function listFiles(directory) {
    return Object.keys(urisByPath)
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  }

  async function downloadFile({ url, headers }, path) {
    const response = await http.fetch(new Request(url, { headers }));
    if (!response.ok) {
      throw new Error(`The download of ${url} got status=${response.status}`);
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    await importFile(
      encodeDataUri(bytes, response.headers.get('Content-Type')),
      path,
    );
  }

  return {
    getUri: path => urisByPath[path],
    hasFile: async path => path in urisByPath,
    importFile,
    deleteFile,
    listFiles,
    downloadFile,
  };
}
