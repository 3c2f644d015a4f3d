/**
 * Repeating the request with the same `body.id` creates no second visit.
 *
 * @param {import('./schema').FollowUpCreate} body
 * @returns {Promise<import('./schema').WorkOrderReceipt>} The new visit.
 */
export function scheduleFollowUp(api, workOrderId, body) {
  return api.sendRequest('POST', '/work-orders/{work_order_id}/follow-up', {
    params: { path: { work_order_id: workOrderId } },
    body,
  });
}

/** @returns {Promise<import('./schema').SiteHistory>} */
export function getSiteHistory(api, workOrderId) {
  return api.sendRequest('GET', '/work-orders/{work_order_id}/trend', {
    params: { path: { work_order_id: workOrderId } },
  });
}
