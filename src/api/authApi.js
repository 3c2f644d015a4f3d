export function requestCode(api, email) {
  return api.sendRequest('POST', '/auth/code', { body: { email } });
}

/**
 * @param {import('./schema').SignInRequest} credentials
 * @returns {Promise<import('./schema').SignInResponse>}
 */
export function verifyCredentials(api, credentials) {
  return api.sendRequest('POST', '/auth/verify', { body: credentials });
}

export function revokeToken(api) {
  return api.sendRequest('POST', '/auth/sign-out');
}
