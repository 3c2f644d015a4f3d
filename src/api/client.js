import createClient from 'openapi-fetch';
import ApiError, { createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10000;
const UPLOAD_RESPONSE_TIMEOUT_MS = 60000;

/** Creates a client that is bound to one token. Its methods reject only with ApiError. */
export function createApiClient({ apiBaseUrl, http }, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl: apiBaseUrl,
    fetch: http.fetch,
    headers,
  });
  const activeRequests = new Set();
  let isClosed = false;

  async function runRequest(send, initialTimeoutMs = REQUEST_TIMEOUT_MS) {
    if (isClosed) {
      throw new ApiError({
        code: 'invalid_token',
        message: 'The API client is closed',
      });
    }
    const abortController = new AbortController();
    let timer;
    function restartTimeout(timeoutMs) {
      clearTimeout(timer);
      timer = setTimeout(() => abortController.abort(), timeoutMs);
    }

    activeRequests.add(abortController);
    restartTimeout(initialTimeoutMs);
    try {
      return await send(abortController.signal, restartTimeout);
    } catch (error) {
      throw new ApiError({
        code: getFailureCode(error, abortController.signal),
        message: error.message,
      });
    } finally {
      clearTimeout(timer);
      activeRequests.delete(abortController);
    }
  }

  /** `path` and `options` are those of openapi-fetch. Resolves with the response body. */
  async function sendRequest(method, path, { timeoutMs, ...options } = {}) {
    const { data, error, response } = await runRequest(
      signal => client.request(method, path, { ...options, signal }),
      timeoutMs,
    );
    if (!response.ok) {
      throw createResponseError(response.status, error);
    }
    return data;
  }

  /** Posts multipart data. It times out only when it stops making progress. */
  async function uploadFile(path, { header, fields, fileUri }) {
    const { status, body } = await runRequest(
      async (signal, restartTimeout) => {
        const response = await http.uploadFile({
          url: apiBaseUrl + path,
          headers: { ...headers, ...header },
          fields,
          fileUri,
          signal,
          onProgress: fraction =>
            restartTimeout(
              fraction < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_RESPONSE_TIMEOUT_MS,
            ),
        });
        return { status: response.status, body: JSON.parse(response.text) };
      },
    );
    if (status >= 300) {
      throw createResponseError(status, body);
    }
    return body;
  }

  /** Returns what the files service needs to download `path`. */
  function getDownloadSource(path) {
    return { url: apiBaseUrl + path, headers };
  }

  /** Aborts the active requests and refuses later ones. */
  function closeClient() {
    isClosed = true;
    activeRequests.forEach(abortController => abortController.abort());
  }

  return { sendRequest, uploadFile, getDownloadSource, closeClient };
}

function getFailureCode(error, signal) {
  if (signal.aborted) {
    return 'timeout';
  }
  return error.name === 'SyntaxError' ? 'invalid_response' : 'network_error';
}
