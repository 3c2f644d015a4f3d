import { formatDuration } from '../utils/dates';
import {
  evaluateExposure,
  getExposureTarget,
  getTargetSeconds,
} from './exposure';
import { formatMeasurement } from './quantities';

/** The result has no-break spaces, so that a number stays on the line of its unit. */
export function formatSeconds(durationSeconds) {
  return formatDuration(durationSeconds * 1000).replaceAll(' ', '\u00a0');
}

/** Returns "30 min at 56 °C or more". */
export function describeExposureTarget(target) {
  const threshold = formatMeasurement({
    value: target.threshold,
    unit: target.unit,
  });
  return `${formatSeconds(getTargetSeconds(target))} at ${threshold} or more`;
}

/** Returns the warning for a missed exposure target, or null. */
export function describeMissedTarget(workOrder, treatmentType) {
  const target = getExposureTarget(workOrder, treatmentType);
  const exposure = target && evaluateExposure(workOrder, target);
  if (!target || exposure?.isReached) {
    return null;
  }
  const actual = formatSeconds(exposure?.worst.holdDurationSeconds ?? 0);
  const expected = describeExposureTarget(target);
  return `Exposure target not reached: ${actual} of ${expected}. The report will say so.`;
}
