// The readings that an issued clearance depends on.

import {
  evaluateLatestReading,
  findLimit,
  isAboveLimit,
  isComparable,
  listGasLimits,
  listPointChecks,
  MAX_CLOCK_SKEW_MS,
} from './clearance';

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

/** Returns whether `reading` is above its limit, with no clearance based on a later reading. */
export function isUnclearedHighReading(view, reading) {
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
export function findClearanceReading(view, pointId, limit) {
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

export function isTakenByClearance({ clearedAt }, { takenAt }) {
  return Date.parse(takenAt) <= Date.parse(clearedAt) + MAX_CLOCK_SKEW_MS;
}
