/** @param {import('./schema').TreatmentTypeCreate} body */
export function createTreatmentType(api, body) {
  return api.sendRequest('POST', '/treatment-types', { body });
}

/** @param {import('./schema').TreatmentTypePatch} body */
export function updateTreatmentType(api, id, body) {
  return api.sendRequest('PATCH', '/treatment-types/{record_id}', {
    params: { path: { record_id: id } },
    body,
  });
}
