/** @param {import('./schema').ProductCreate} body */
export function createProduct(api, body) {
  return api.sendRequest('POST', '/products', { body });
}

/** @param {import('./schema').ProductPatch} body */
export function updateProduct(api, id, body) {
  return api.sendRequest('PATCH', '/products/{record_id}', {
    params: { path: { record_id: id } },
    body,
  });
}
