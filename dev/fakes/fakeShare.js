/** Keeps downloads in memory. Its share sheet calls `onShare(fileName, blob)`. */
export function createFakeShare({ http, onShare }) {
  const blobsByName = new Map();

  return {
    async downloadFile({ url, headers }, fileName) {
      const response = await http.fetch(new Request(url, { headers }));
      blobsByName.set(fileName, await response.blob());
      return response.status;
    },
    openShareSheet: async ({ fileName }) =>
      onShare?.(fileName, blobsByName.get(fileName)),
    deleteFiles: async () => blobsByName.clear(),
    listFileNames: () => [...blobsByName.keys()],
  };
}
