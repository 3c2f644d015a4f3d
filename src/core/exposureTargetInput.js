import { formatDecimalField, parseDecimalField } from './decimalRules';
import { formatDurationField, parseDurationField } from './durationInput';

/** Returns the value of ExposureTargetFields. A null `quantity` means no target. */
export function formatExposureTargetFields(target) {
  return {
    quantity: target?.quantity ?? null,
    unit: target?.unit ?? '',
    threshold: formatDecimalField(target?.threshold),
    duration: formatDurationField(target?.durationMin),
  };
}

export function parseExposureTargetFields({
  quantity,
  unit,
  threshold,
  duration,
}) {
  if (quantity === null) {
    return null;
  }
  return {
    quantity,
    unit,
    threshold: parseDecimalField(threshold),
    durationMin: parseDurationField(duration),
  };
}
