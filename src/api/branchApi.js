/** @returns {Promise<import('./schema').Overview>} */
export function getOverview(api) {
  return api.sendRequest('GET', '/overview');
}

/** @param {import('./schema').BranchPatch} body */
export function updateBranch(api, body) {
  return api.sendRequest('PATCH', '/branch', { body });
}

/** @returns {Promise<{ items: string[] }>} */
export function listTimeZones(api) {
  return api.sendRequest('GET', '/branch/time-zones');
}
