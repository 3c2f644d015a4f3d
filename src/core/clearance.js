// What clearance requires. test/fixtures/clearanceCases.json keeps the server's copy equal.
import { groupByKey } from '../utils/arrays';
import { MAX_POINT_COUNT } from './limits';
import { getQuantityKey, isSameSymbol } from './quantities';
import { isRunOpen } from './treatmentRuns';

export const MAX_READING_AGE_MS = 2 * 60 * 60 * 1000;
// Each pull corrects the phone's clock, which can move it to just before its newest reading.
export const MAX_CLOCK_SKEW_MS = 60 * 1000;

/**
 * @typedef {object} PointCheck One point's result for one limit.
 * @property {import('../api/schema').MeasurementPoint} point
 * @property {import('../api/schema').Fumigant} limit
 * @property {import('../api/schema').Reading | null} reading
 * @property {string | null} reason Why `reading` does not qualify, or null if it does.
 */

export function listFumigantApplications({ productApplications }) {
  return productApplications.filter(({ product }) => product.fumigant);
}

/** Returns the lowest limit of each applied gas and unit. */
export function listGasLimits(workOrder) {
  const limits = new Map();
  for (const { product } of listFumigantApplications(workOrder)) {
    const { gas, unit, clearanceLimit } = product.fumigant;
    const key = getQuantityKey({ quantity: gas, unit });
    if (!limits.has(key) || clearanceLimit < limits.get(key).clearanceLimit) {
      limits.set(key, product.fumigant);
    }
  }
  return [...limits.values()];
}

export function isComparable(reading, limit) {
  return (
    isSameSymbol(reading.quantity, limit.gas) &&
    isSameSymbol(reading.unit, limit.unit)
  );
}

export function findLimit(reading, limits) {
  return limits.find(limit => isComparable(reading, limit));
}

export function isAboveLimit(reading, limits) {
  const limit = findLimit(reading, limits);
  return limit !== undefined && reading.value > limit.clearanceLimit;
}

/** Evaluates the latest of one point's `readings`. If several share that time, each must qualify. */
export function evaluateLatestReading(
  readings,
  { limit, aerationStartedAt, nowMs },
) {
  if (readings.length === 0) {
    return { reading: null, reason: 'noReading' };
  }
  const latestMs = Math.max(
    ...readings.map(reading => Date.parse(reading.takenAt)),
  );
  const results = readings
    .filter(reading => Date.parse(reading.takenAt) === latestMs)
    .sort((a, b) => b.value - a.value)
    .map(reading => ({
      reading,
      reason:
        getTimeReason(latestMs, aerationStartedAt, nowMs) ??
        getValueReason(reading, limit) ??
        getMethodReason(reading),
    }));
  return results.find(result => result.reason) ?? results[0];
}

/** @returns {PointCheck[]} A check for every point and limit. */
export function listPointChecks(workOrder, nowMs) {
  const { points, aerationStartedAt } = workOrder;
  const limits = listGasLimits(workOrder);
  const readingsByPoint = groupByKey(
    workOrder.readings,
    reading => reading.pointId,
  );

  return points.flatMap(point =>
    limits.map(limit => {
      // Two labels can state one gas in different units. Each limit then has its own readings.
      const readings = (readingsByPoint.get(point.id) ?? []).filter(
        reading =>
          isSameSymbol(reading.quantity, limit.gas) &&
          (findLimit(reading, limits) ?? limit) === limit,
      );
      const result = evaluateLatestReading(readings, {
        limit,
        aerationStartedAt,
        nowMs,
      });
      return { point, limit, ...result };
    }),
  );
}

/** Returns the names of the requirements of clearance that `workOrder` does not meet. */
export function listClearanceBlockers(workOrder, nowMs) {
  if (listFumigantApplications(workOrder).length === 0) {
    return ['noFumigant'];
  }
  const isBlocking = {
    aerationNotStarted: !workOrder.aerationStartedAt,
    openRun: workOrder.treatmentRuns.some(isRunOpen),
    noPoints: workOrder.points.length === 0,
    readings: listPointChecks(workOrder, nowMs).some(check => check.reason),
  };
  return Object.keys(isBlocking).filter(name => isBlocking[name]);
}

/** Returns whether aeration forbids deleting one of `readings`, and so also their point. */
export function hasLockedReading(workOrder, readings) {
  const limits = listGasLimits(workOrder);
  return (
    Boolean(workOrder.lastAeratedAt) &&
    readings.some(reading => isAboveLimit(reading, limits))
  );
}

/**
 * Returns how many of a work order's readings are reserved for clearance. Aeration locks the high
 * readings, so a work order that they fill could never be cleared.
 */
export function countReservedReadings({ underGasSince, lastAeratedAt }) {
  return underGasSince && !lastAeratedAt ? MAX_POINT_COUNT : 0;
}

export function isApplicationLocked({ lastAeratedAt }, { product, appliedAt }) {
  return (
    Boolean(product.fumigant && lastAeratedAt) &&
    Date.parse(appliedAt) <= Date.parse(lastAeratedAt)
  );
}

function getTimeReason(takenAtMs, aerationStartedAt, nowMs) {
  if (!aerationStartedAt || takenAtMs <= Date.parse(aerationStartedAt)) {
    return 'beforeAeration';
  }
  if (nowMs - takenAtMs > MAX_READING_AGE_MS) {
    return 'tooOld';
  }
  return takenAtMs - nowMs > MAX_CLOCK_SKEW_MS ? 'inFuture' : null;
}

function getValueReason({ unit, value }, limit) {
  if (!isSameSymbol(unit, limit.unit)) {
    return 'wrongUnit';
  }
  if (value < 0) {
    return 'negative';
  }
  return value > limit.clearanceLimit ? 'aboveLimit' : null;
}

function getMethodReason({ source, instrument, mode, isUnstable, trend }) {
  if (source === 'manual') {
    return instrument?.trim() ? null : 'noInstrument';
  }
  if (mode !== 'stabilized' || isUnstable) {
    return 'notStabilized';
  }
  return trend === 'rising' ? 'rising' : null;
}
