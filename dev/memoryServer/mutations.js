import { buildApplicationCopies } from '../../src/core/products';
import { buildReferenceDataView } from '../../src/core/referenceDataView';
import { buildWorkOrderView } from '../../src/core/workOrderView';
import { findById } from '../../src/utils/arrays';
import { generateId } from '../../src/utils/ids';
import HttpError from './HttpError';
import { checkMutation } from './mutationRules';

const FIRST_ORDER_NUMBER = 1001;

/** Stores `workOrder` under a new version. */
export function putWorkOrder(data, workOrder) {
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

function applyMutation({ data, user, mutation }) {
  const workOrder = findById(data.workOrders, mutation.workOrderId);
  if (
    mutation.workOrderId &&
    !workOrder &&
    mutation.type !== 'workOrder.create'
  ) {
    throw new HttpError(404, 'not_found');
  }
  checkMutation({ data, user, workOrder, mutation });

  const localFields = buildServerFields({ data, user, workOrder, mutation });
  const mutations = [{ ...mutation, localFields }];
  if (mutation.workOrderId) {
    putWorkOrder(data, buildWorkOrderView(workOrder, mutations));
  } else {
    Object.assign(data, buildReferenceDataView(data, mutations));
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

  let result = { mutationId, statusCode: 200, error: null };
  try {
    applyMutation({ data, user, mutation });
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    result = { mutationId, statusCode: error.status, error: error.body };
  }
  data.mutationLog.push({ ...mutation, userId: user.id, result });
  return result;
}
