import { decodeDataUri } from './dataUris';

/** Sends requests through `fetch`, unless the simulator has no signal. */
export function createFakeHttp({ simulator, fetch }) {
  async function sendRequest(request) {
    if (simulator.getState().isOffline) {
      throw new TypeError('Network request failed');
    }
    return fetch(request);
  }

  async function uploadFile({
    url,
    headers,
    fields,
    fileUri,
    signal,
    onProgress,
  }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', decodeDataUri(fileUri), 'photo.jpg');
    onProgress(1);
    const response = await sendRequest(
      new Request(url, { method: 'POST', headers, body, signal }),
    );
    return { status: response.status, text: await response.text() };
  }

  return { fetch: sendRequest, uploadFile };
}
