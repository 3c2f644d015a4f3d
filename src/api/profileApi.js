export function updateDisplayName(api, displayName, editedAt) {
  return api.sendRequest('PATCH', '/me', {
    body: { displayName: { value: displayName, editedAt } },
  });
}

/** Also revokes the user's other sessions. */
export function setPassword(api, password) {
  return api.sendRequest('PUT', '/me/password', { body: { password } });
}

/** @returns {Promise<import('./schema').DeletionRequest | null>} */
export async function getOwnDeletionRequest(api, userId) {
  const { items } = await api.sendRequest('GET', '/deletion-requests', {
    params: { query: { userId } },
  });
  return items[0] ?? null;
}

/** @returns {Promise<import('./schema').DeletionRequest>} The existing request, if there is one. */
export function createDeletionRequest(api) {
  return api.sendRequest('POST', '/deletion-requests');
}
