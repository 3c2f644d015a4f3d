import { findById } from '../../src/utils/arrays';
import HttpError from './HttpError';

export function requireCoordinator(user) {
  if (user.role !== 'coordinator') {
    throw new HttpError(403, 'coordinator_only');
  }
}

/** Returns `routes` with handlers that refuse a technician. */
export function restrictToCoordinators(routes) {
  const restrictHandler = handler => context => {
    requireCoordinator(context.user);
    return handler(context);
  };
  return Object.fromEntries(
    Object.entries(routes).map(([route, handler]) => [
      route,
      restrictHandler(handler),
    ]),
  );
}

export function getRecord(records, id) {
  const record = findById(records, id);
  if (!record) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}

export function requireReference(records, id) {
  if (!findById(records, id)) {
    throw new HttpError(422, 'unknown_reference');
  }
}

/** Throws 404 for a technician to whom the work order was never assigned. */
export function getKnownWorkOrder({ data, user }, id) {
  const workOrder = getRecord(data.workOrders, id);
  const wasAssigned = [workOrder, ...data.formerAssignments].some(
    assignment => assignment.id === id && assignment.assigneeId === user.id,
  );
  if (user.role !== 'coordinator' && !wasAssigned) {
    throw new HttpError(404, 'not_found');
  }
  return workOrder;
}

export function getVisibleWorkOrder({ data, user }, id) {
  const workOrder = getKnownWorkOrder({ data, user }, id);
  if (user.role !== 'coordinator' && workOrder.assigneeId !== user.id) {
    throw new HttpError(403, 'work_order_reassigned');
  }
  return workOrder;
}

/** Replaces the record instead of changing it, because tests share their records. */
export function updateRecord(data, collectionName, id, changes) {
  const record = { ...getRecord(data[collectionName], id), ...changes };
  data[collectionName] = data[collectionName].map(other =>
    other.id === id ? record : other,
  );
  return record;
}
