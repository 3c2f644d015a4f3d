/** A listed work order has no snapshot on the phone, so its edits carry what names it in Sync. */
function buildOrderEdit(type, { id, code, clientName }) {
  return { type, workOrderId: id, localFields: { code, clientName } };
}

export function buildOrderUpdate(workOrder, values) {
  return {
    ...buildOrderEdit('workOrder.update', workOrder),
    record: workOrder,
    values,
  };
}

export function buildOrderCancellation(workOrder) {
  return buildOrderEdit('workOrder.cancel', workOrder);
}
