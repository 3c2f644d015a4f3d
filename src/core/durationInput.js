import { formatDecimalField, parseDecimalField } from './decimalRules';

export const DURATION_UNITS = {
  minutes: { label: 'Minutes', minuteCount: 1 },
  hours: { label: 'Hours', minuteCount: 60 },
  days: { label: 'Days', minuteCount: 24 * 60 },
};

/** Returns the value of a FormDurationField, in the largest unit that divides `durationMin`. */
export function formatDurationField(durationMin) {
  if (!durationMin) {
    return { amount: '', unit: 'hours' };
  }
  const [unit, { minuteCount }] = Object.entries(DURATION_UNITS).findLast(
    ([, durationUnit]) => durationMin % durationUnit.minuteCount === 0,
  );
  return { amount: formatDecimalField(durationMin / minuteCount), unit };
}

/** Returns the duration in whole minutes. */
export function parseDurationField({ amount, unit }) {
  return Math.round(
    parseDecimalField(amount) * DURATION_UNITS[unit].minuteCount,
  );
}
