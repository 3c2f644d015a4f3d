/** @returns {Promise<{ items: import('./schema').TeamMember[], nextCursor: string | null }>} */
export function listTeamMembers(api, query) {
  return api.sendRequest('GET', '/users', { params: { query } });
}

/** @param {import('./schema').UserInvite} body */
export function inviteUser(api, body) {
  return api.sendRequest('POST', '/users', { body });
}

export function resendInvitation(api, userId) {
  return sendUserCommand(api, '/users/{record_id}/resend-invitation', userId);
}

export function deactivateUser(api, userId) {
  return sendUserCommand(api, '/users/{record_id}/deactivate', userId);
}

export function reactivateUser(api, userId) {
  return sendUserCommand(api, '/users/{record_id}/reactivate', userId);
}

function sendUserCommand(api, path, userId) {
  return api.sendRequest('POST', path, {
    params: { path: { record_id: userId } },
  });
}
