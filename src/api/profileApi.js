export function updateDisplayName(api, displayName, editedAt) {
  return api.sendRequest('PATCH', '/me', {
    body: { displayName: { value: displayName, editedAt } },
  });
}

/** Also revokes the user's other sessions. */
export function setPassword(api, password) {
  return api.sendRequest('PUT', '/me/password', { body: { password } });
}
