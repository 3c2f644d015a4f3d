/** @returns {Promise<{ items: import('./schema').DeletionRequest[], nextCursor: string | null }>} */
export function listDeletionRequests(api, query) {
  return api.sendRequest('GET', '/deletion-requests', { params: { query } });
}

/** Erases the personal data of the request's user and marks the request done. */
export function completeDeletionRequest(api, requestId) {
  return api.sendRequest('POST', '/deletion-requests/{record_id}/complete', {
    params: { path: { record_id: requestId } },
  });
}
