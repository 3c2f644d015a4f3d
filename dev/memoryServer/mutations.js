import { buildApplicationCopies } from '../../src/core/products';
import { buildReferenceDataView } from '../../src/core/referenceDataView';
import { buildWorkOrderView } from '../../src/core/workOrderView';
import { findById } from '../../src/utils/arrays';
import { generateId } from '../../src/utils/ids';
import { getKnownWorkOrder } from './access';
import HttpError from './HttpError';
import { checkMutation } from './mutationRules';
import { hasNoEffect } from './recordRules';

const FIRST_ORDER_NUMBER = 1001;

/** Stores `workOrder` under a new version. */
export function putWorkOrder(data, workOrder) {
  const { id, assigneeId } =
    findById(data.workOrders, workOrder.id) ?? workOrder;
  if (assigneeId !== workOrder.assigneeId) {
    data.formerAssignments.push({ id, assigneeId });
  }
  const others = data.workOrders.filter(other => other.id !== workOrder.id);
  const code = workOrder.code ?? `WO-${FIRST_ORDER_NUMBER + others.length}`;
  data.workOrders = [...others, { ...workOrder, code, version: generateId() }];
}

/** Returns what the API adds to the record that `mutation` creates. */
export function buildServerFields({ data, user, workOrder, mutation }) {
  if (mutation.type === 'treatmentRun.create') {
    return { createdBy: user.id, workOrderId: workOrder.id };
  }
  if (mutation.type !== 'productApplication.create') {
    return { createdBy: user.id };
  }
  return buildApplicationCopies({
    product: findById(data.products, mutation.payload.productId),
    applicator: findById(data.users, workOrder.assigneeId),
    license: findById(data.licenses, workOrder.licenseId),
  });
}

/** A time from a clock that is ahead would block every later edit. */
function limitEditTimes({ type, payload }) {
  if (!type.endsWith('.update')) {
    return payload;
  }
  const now = new Date().toISOString();
  return Object.fromEntries(
    Object.entries(payload).map(([name, edit]) => [
      name,
      Date.parse(edit.editedAt) > Date.now()
        ? { ...edit, editedAt: now }
        : edit,
    ]),
  );
}

export function isBranchMutation({ type, workOrderId }) {
  return !workOrderId || type === 'workOrder.create';
}

function applyMutation({ data, user, mutation }) {
  const workOrder = isBranchMutation(mutation)
    ? findById(data.workOrders, mutation.workOrderId)
    : getKnownWorkOrder({ data, user }, mutation.workOrderId);
  const context = { data, user, workOrder, mutation };
  checkMutation(context);
  if (hasNoEffect(context)) {
    return;
  }
  if (mutation.type.endsWith('.delete')) {
    data.tombstoneIds.push(mutation.recordId);
  }

  const localFields = buildServerFields(context);
  const mutations = [
    { ...mutation, payload: limitEditTimes(mutation), localFields },
  ];
  if (mutation.workOrderId) {
    putWorkOrder(data, buildWorkOrderView(workOrder, mutations));
  } else {
    Object.assign(data, buildReferenceDataView(data, mutations));
  }
}

/** Returns the MutationResult that the success or the HttpError of `task` gives. */
export function captureResult({ mutationId }, task) {
  try {
    task();
    return { mutationId, statusCode: 200, error: null };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return { mutationId, statusCode: error.status, error: error.body };
  }
}

/** Applies `mutation` once, and returns its stored result from then on. */
export function executeMutation({ data, user, mutation }) {
  const { mutationId } = mutation;
  const loggedEntry = data.mutationLog.find(
    entry => entry.mutationId === mutationId && entry.userId === user.id,
  );
  if (loggedEntry) {
    return loggedEntry.result;
  }

  const result = captureResult(mutation, () =>
    applyMutation({ data, user, mutation }),
  );
  data.mutationLog.push({ ...mutation, userId: user.id, result });
  return result;
}
