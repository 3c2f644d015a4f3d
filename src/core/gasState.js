// Maintains a view's underGasSince, aeration times, clearedAt and clearedBy, as
// server/app/clearance/service.py does for the stored work order.
import { findById } from '../utils/arrays';
import {
  evaluateLatestReading,
  findLimit,
  isAboveLimit,
  isComparable,
  listClearanceBlockers,
  listFumigantApplications,
  listGasLimits,
  listPointChecks,
  MAX_CLOCK_SKEW_MS,
} from './clearance';

export const GAS_RECORD_TYPES = ['productApplication.create', 'reading.create'];
export const GAS_DISMISSAL_WARNING =
  'This can also remove the warning that the site may be under gas. Make sure that it is safe first.';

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

/**
 * A fumigant application or a high reading that the server rejected still happened on the site.
 * With one among `rejectedMutations`, the result is under gas and has `hasRejectedGasRecord`.
 */
export function applyRejectedGasRecords(view, rejectedMutations) {
  // The view has a rejected record once a coordinator has added it as a late field record.
  const storedIds = getGasRecordIds(view);
  const listRejectedRecords = type =>
    rejectedMutations
      .filter(mutation => mutation.type === type)
      .map(({ payload, localFields }) => ({ ...localFields, ...payload }))
      .filter(record => !storedIds.has(record.id));

  const applications = listFumigantApplications({
    productApplications: listRejectedRecords('productApplication.create'),
  });
  const hasHighReading = listRejectedRecords('reading.create').some(reading =>
    isUnclearedHighReading(view, reading),
  );
  if (applications.length === 0 && !hasHighReading) {
    return view;
  }
  return {
    ...view,
    underGasSince: getFirstApplicationTime([
      ...listFumigantApplications(view),
      ...applications,
    ]),
    clearedAt: null,
    clearedBy: null,
    hasRejectedGasRecord: true,
  };
}

/**
 * Returns whether `entries` include a fumigant application or a reading above the limit.
 *
 * @param {import('../api/schema').HistoryEntry[]} entries
 */
export function hasGasRecord(entries, { workOrder, products }) {
  const limits = listGasLimits(workOrder);
  return entries.some(
    ({ type, payload }) =>
      (type === 'productApplication.create' &&
        findById(products, payload.productId)?.fumigant) ||
      (type === 'reading.create' && isAboveLimit(payload, limits)),
  );
}

/** Returns the checks that the clearance of `view` was issued on. */
export function listIssuedChecks(view) {
  const readings = view.readings.filter(reading =>
    isTakenByClearance(view, reading),
  );
  // A point without a reading was added after the clearance.
  return listPointChecks(
    { ...view, readings },
    Date.parse(view.clearedAt),
  ).filter(check => check.reading);
}

function getGasRecordIds({ productApplications, readings }) {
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

/** Returns whether `reading` is above its limit, with no clearance based on a later reading. */
function isUnclearedHighReading(view, reading) {
  const limits = listGasLimits(view);
  if (!isAboveLimit(reading, limits)) {
    return false;
  }
  const clearanceReading =
    view.clearedAt &&
    findClearanceReading(view, reading.pointId, findLimit(reading, limits));
  return (
    !clearanceReading ||
    Date.parse(reading.takenAt) >= Date.parse(clearanceReading.takenAt)
  );
}

/** Returns a point's latest reading as of `view.clearedAt`, if it qualifies. */
function findClearanceReading(view, pointId, limit) {
  const readings = view.readings.filter(
    reading =>
      reading.pointId === pointId &&
      isTakenByClearance(view, reading) &&
      isComparable(reading, limit),
  );
  const { reading, reason } = evaluateLatestReading(readings, {
    limit,
    aerationStartedAt: view.aerationStartedAt,
    nowMs: Date.parse(view.clearedAt),
  });
  return reason ? null : reading;
}

function isTakenByClearance({ clearedAt }, { takenAt }) {
  return Date.parse(takenAt) <= Date.parse(clearedAt) + MAX_CLOCK_SKEW_MS;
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

function getFirstApplicationTime(applications) {
  const [firstTime = null] = applications
    .map(application => application.appliedAt)
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  return firstTime;
}
