import ApiError, { createInvalidResponseError } from '../api/ApiError';

// A native download reports the status of a refusal, but not its body.
const ERROR_CODES = {
  401: 'invalid_token',
  403: 'download_forbidden',
  404: 'not_found',
  409: 'report_unavailable',
  422: 'invalid_input',
  500: 'internal_error',
  503: 'internal_error',
};

/** Downloads reports and exports, and hands them to the phone's share sheet. */
export function createShareController({ api, share }) {
  let isClosed = false;

  async function downloadDocument({ path, fileName }) {
    try {
      return await share.downloadFile(api.getDownloadSource(path), fileName);
    } catch (error) {
      throw new ApiError({ code: 'network_error', message: error.message });
    }
  }

  /** @param {import('../api/documentsApi').DocumentSource} source */
  async function shareDocument({ path, fileName, mimeType }) {
    const status = await downloadDocument({ path, fileName });
    if (isClosed) {
      await share.deleteFiles();
    } else if (status === 200) {
      await share.openShareSheet({ fileName, mimeType });
    } else {
      throw createDownloadError(path, status);
    }
  }

  /** Also discards the downloads that are still running. */
  function deleteSharedFiles() {
    isClosed = true;
    return share.deleteFiles();
  }

  return { shareDocument, deleteSharedFiles };
}

function createDownloadError(path, status) {
  const code = ERROR_CODES[status];
  const message = `The download of ${path} got status=${status}`;
  return code
    ? new ApiError({ code, message, status })
    : createInvalidResponseError(status);
}
