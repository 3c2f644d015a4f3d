import { formatDuration } from '../utils/dates';
import { getTargetSeconds } from './exposure';
import { formatMeasurement } from './quantities';

export function formatSeconds(durationSeconds) {
  return formatDuration(durationSeconds * 1000);
}

/** Returns "30 min at 56 °C or more". */
export function describeExposureTarget(target) {
  const threshold = formatMeasurement({
    value: target.threshold,
    unit: target.unit,
  });
  return `${formatSeconds(getTargetSeconds(target))} at ${threshold} or more`;
}
