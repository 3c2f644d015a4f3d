/** @param {import('./schema').TreatmentProfileCreate} body */
export function createTreatmentProfile(api, body) {
  return api.sendRequest('POST', '/treatment-profiles', { body });
}

/** @param {import('./schema').TreatmentProfilePatch} body */
export function updateTreatmentProfile(api, id, body) {
  return api.sendRequest('PATCH', '/treatment-profiles/{record_id}', {
    params: { path: { record_id: id } },
    body,
  });
}
