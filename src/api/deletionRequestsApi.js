/** @returns {Promise<{ items: import('./schema').DeletionRequest[], nextCursor: string | null }>} */
export function listDeletionRequests(api, query) {
  return api.sendRequest('GET', '/deletion-requests', { params: { query } });
}

/** @returns {Promise<import('./schema').DeletionRequest>} The existing request, if there is one. */
export function createDeletionRequest(api) {
  return api.sendRequest('POST', '/deletion-requests');
}

/** Erases the personal data of the request's user and marks the request done. */
export function completeDeletionRequest(api, requestId) {
  return api.sendRequest('POST', '/deletion-requests/{record_id}/complete', {
    params: { path: { record_id: requestId } },
  });
}
