/** @returns {Promise<{ items: import('./schema').HistoryEntry[], nextCursor: string | null }>} */
export function listHistory(api, { workOrderId, ...query }) {
  return api.sendRequest('GET', '/work-orders/{work_order_id}/history', {
    params: { path: { work_order_id: workOrderId }, query },
  });
}
