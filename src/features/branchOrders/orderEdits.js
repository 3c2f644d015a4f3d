import { selectScopeEntries } from '../../store/outboxSelectors';

const FORM_MUTATION_TYPES = ['workOrder.create', 'workOrder.update'];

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

/** Returns the outbox entries that the work order form saved. */
export function selectFormEntries(state, workOrderId) {
  return selectScopeEntries(state, workOrderId).filter(entry =>
    FORM_MUTATION_TYPES.includes(entry.mutation.type),
  );
}
