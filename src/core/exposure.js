import { groupByKey } from '../utils/arrays';
import { sortByTime } from '../utils/dates';
import { isSameSymbol } from './quantities';

const SECONDS_PER_MINUTE = 60;

/**
 * Returns the longest continuous interval at or above `threshold`, from its first reading to its
 * last. Of several readings with the same `takenAt`, the lowest counts.
 *
 * @param {{ takenAt: string, value: number }[]} readings In any order.
 * @param {number} threshold
 */
export function calculateHoldDurationSeconds(readings, threshold) {
  const lowestSamples = readings
    .map(({ takenAt, value }) => ({
      timeMs: new Date(takenAt).getTime(),
      value,
    }))
    .sort((a, b) => a.timeMs - b.timeMs || a.value - b.value)
    .filter(
      (sample, index, samples) => sample.timeMs !== samples[index - 1]?.timeMs,
    );

  let longestMs = 0;
  let startMs = null;
  for (const { timeMs, value } of lowestSamples) {
    if (value >= threshold) {
      startMs ??= timeMs;
      longestMs = Math.max(longestMs, timeMs - startMs);
    } else {
      startMs = null;
    }
  }
  return longestMs / 1000;
}

/** @returns {import('../api/schema').ExposureTarget | null} */
export function getExposureTarget(workOrder, treatmentType) {
  return workOrder.exposureTarget ?? treatmentType.exposureTarget;
}

export function getTargetSeconds(target) {
  return target.durationMin * SECONDS_PER_MINUTE;
}

/**
 * Returns each point's exposure and the result of the worst one, or null without points. Of
 * equally bad points, the lowest number is the worst.
 * test/fixtures/exposureCases.json keeps the server's copy equal.
 */
export function evaluateExposure(workOrder, target) {
  if (workOrder.points.length === 0) {
    return null;
  }
  const targetReadings = workOrder.readings.filter(reading =>
    isTargetReading(reading, target),
  );
  const readingsByPoint = groupByKey(
    targetReadings,
    reading => reading.pointId,
  );
  const points = workOrder.points.map(point => {
    const readings = sortByTime(readingsByPoint.get(point.id) ?? [], 'takenAt');
    const holdDurationSeconds = calculateHoldDurationSeconds(
      readings,
      target.threshold,
    );
    return { point, readings, holdDurationSeconds };
  });
  const [worst] = [...points].sort(
    (a, b) =>
      a.holdDurationSeconds - b.holdDurationSeconds ||
      a.point.order - b.point.order,
  );

  return {
    points,
    worst,
    longestGapSeconds: calculateLongestGapSeconds(worst.readings),
    isReached: worst.holdDurationSeconds >= getTargetSeconds(target),
  };
}

function isTargetReading(reading, target) {
  return (
    isSameSymbol(reading.quantity, target.quantity) &&
    isSameSymbol(reading.unit, target.unit)
  );
}

/** `readings` are oldest first. Returns null for fewer than two. */
function calculateLongestGapSeconds(readings) {
  const timesMs = readings.map(reading => Date.parse(reading.takenAt));
  const gapsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - timesMs[index]);
  return gapsMs.length > 0 ? Math.max(...gapsMs) / 1000 : null;
}
