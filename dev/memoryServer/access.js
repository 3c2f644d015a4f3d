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

/** Replaces the record instead of changing it, because tests share their records. */
export function updateRecord(data, collectionName, id, changes) {
  const record = { ...getRecord(data[collectionName], id), ...changes };
  data[collectionName] = data[collectionName].map(other =>
    other.id === id ? record : other,
  );
  return record;
}
