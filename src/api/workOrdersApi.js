/** @returns {Promise<{ items: import('./schema').WorkOrder[], nextCursor: string | null }>} */
export function listWorkOrders(api, query) {
  return api.sendRequest('GET', '/work-orders', { params: { query } });
}

/** @returns {Promise<{ items: import('./schema').SiteSuggestion[] }>} */
export function listSiteSuggestions(api, search) {
  return api.sendRequest('GET', '/site-suggestions', {
    params: { query: { search } },
  });
}
