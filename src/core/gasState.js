// Maintains a view's underGasSince, aeration times, clearedAt and clearedBy, as
// server/app/clearance/service.py does for the stored work order.
import { findById } from '../utils/arrays';
import {
  findLimit,
  listClearanceBlockers,
  listFumigantApplications,
  listGasLimits,
} from './clearance';
import {
  findClearanceReading,
  isTakenByClearance,
  isUnclearedHighReading,
} from './issuedClearance';

export const GAS_RECORD_TYPES = ['productApplication.create', 'reading.create'];

// Each takes the view with the mutation's records changed, the mutation, and the view before it.
const REDUCERS = {
  'aeration.start': startAeration,
  'clearance.issue': issueClearance,
  'productApplication.create': reviewApplications,
  'productApplication.delete': reviewApplications,
  'reading.create': reviewAddedReading,
  'reading.delete': reviewDeletedReading,
  'point.delete': view =>
    view.clearedAt && view.points.length === 0 ? withdrawClearance(view) : view,
};

/** Applies the effect of `mutation` on the gas state. `view` already has its record changes. */
export function updateGasState(view, mutation, previousView) {
  return REDUCERS[mutation.type]?.(view, mutation, previousView) ?? view;
}

/**
 * Counts the leading `mutations` that the gas state of `snapshot` is known to include. The server
 * applies a queue in order, so a stored record proves that it has applied the mutations before it.
 * Replaying those could restore an aeration or a clearance that the record withdrew.
 */
export function countIncludedMutations(snapshot, mutations) {
  const storedIds = getGasRecordIds(snapshot);
  const deletedIds = new Set(
    mutations
      .filter(({ type }) => type.endsWith('.delete'))
      .map(({ recordId }) => recordId),
  );

  let includedCount = 0;
  for (const [index, { type, payload }] of mutations.entries()) {
    if (!GAS_RECORD_TYPES.includes(type)) {
      continue;
    }
    if (storedIds.has(payload.id)) {
      includedCount = index + 1;
    } else if (
      !deletedIds.has(payload.id) &&
      !deletedIds.has(payload.pointId)
    ) {
      break;
    }
  }
  return includedCount;
}

export function getGasRecordIds({ productApplications, readings }) {
  return new Set([...productApplications, ...readings].map(({ id }) => id));
}

function startAeration(view, { editedAt }) {
  const applications = listFumigantApplications(view);
  const isAfterEdit = instant => Date.parse(instant) > Date.parse(editedAt);
  const canStart =
    applications.length > 0 &&
    !applications.some(({ appliedAt }) => isAfterEdit(appliedAt));
  if (view.aerationStartedAt || !canStart) {
    return view;
  }
  const lastAeratedAt = isAfterEdit(view.lastAeratedAt)
    ? view.lastAeratedAt
    : editedAt;
  return { ...view, aerationStartedAt: editedAt, lastAeratedAt };
}

/** Only the assignee can issue it, because the license is always theirs. */
function issueClearance(view, { editedAt }) {
  if (
    view.clearedAt ||
    listClearanceBlockers(view, Date.parse(editedAt)).length > 0
  ) {
    return view;
  }
  return {
    ...view,
    underGasSince: null,
    clearedAt: editedAt,
    clearedBy: view.assigneeId,
  };
}

/** A change of the fumigant applications requires a new aeration and clearance. */
function reviewApplications(view, _mutation, previousView) {
  const isChanged =
    listFumigantApplications(view).length !==
    listFumigantApplications(previousView).length;
  return isChanged
    ? withdrawClearance({ ...view, aerationStartedAt: null })
    : view;
}

function reviewAddedReading(view, { payload }, previousView) {
  const isAdded = view.readings.length > previousView.readings.length;
  return isAdded && view.clearedAt && isUnclearedHighReading(view, payload)
    ? withdrawClearance(view)
    : view;
}

/** Withdraws the clearance if it could not have been issued without the deleted reading. */
function reviewDeletedReading(view, { recordId }, previousView) {
  const reading = findById(previousView.readings, recordId);
  if (!reading || !view.clearedAt || !isTakenByClearance(view, reading)) {
    return view;
  }
  const limit = findLimit(reading, listGasLimits(view));
  return limit && !findClearanceReading(view, reading.pointId, limit)
    ? withdrawClearance(view)
    : view;
}

/** A site under gas is reopened, because only an order in progress can be cleared. */
function withdrawClearance(view) {
  const underGasSince = getFirstApplicationTime(listFumigantApplications(view));
  const withdrawnView = {
    ...view,
    underGasSince,
    clearedAt: null,
    clearedBy: null,
  };
  if (!underGasSince) {
    return withdrawnView;
  }
  return {
    ...withdrawnView,
    status: 'in_progress',
    startedAt: view.startedAt ?? underGasSince,
    completedAt: null,
    reviewedAt: null,
  };
}

export function getFirstApplicationTime(applications) {
  const [firstTime = null] = applications
    .map(application => application.appliedAt)
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  return firstTime;
}
