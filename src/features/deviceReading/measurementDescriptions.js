import { getErrorMessage } from '../../core/errorMessages';
import { getQuantityName, TREND_LABELS } from '../../core/quantities';

const TREND_ICONS = { rising: 'trending-up', falling: 'trending-down' };
const MODE_TEXTS = {
  instant: {
    idle: 'Takes the first value that the device sends.',
    measuring: 'Measuring',
    done: 'Measured',
  },
  stabilized: {
    idle: 'Hold the probe at the point. The phone vibrates when the value is stable.',
    measuring: 'Stabilizing',
    done: 'Stable',
  },
};

function describeResult(readings, mode) {
  const movingReading = readings.find(reading => reading.trend);
  if (!movingReading) {
    return {
      chip: { tone: 'success', icon: 'check', label: MODE_TEXTS[mode].done },
    };
  }
  const { quantity, trend } = movingReading;
  const name = getQuantityName(quantity);
  return {
    chip: {
      tone: 'warning',
      icon: TREND_ICONS[trend],
      label: TREND_LABELS[trend],
    },
    warning: `${name} has not levelled off. Wait, then measure again.`,
  };
}

/**
 * Returns a measurement in the user's words. `hint` stands in for the value while there is none.
 *
 * @param {import('../../controllers/devices/measurement').MeasurementState} state
 * @returns {{ chip: object, hint?: string, warning?: string }}
 */
export function describeMeasurement({ status, readings, error }, mode) {
  switch (status) {
    case 'measuring':
      return {
        chip: {
          tone: 'primary',
          icon: 'timer-sand',
          label: MODE_TEXTS[mode].measuring,
        },
        hint: 'Waiting for the first value.',
      };
    case 'done':
      return describeResult(readings, mode);
    case 'unstable':
      return {
        chip: { tone: 'warning', icon: 'pulse', label: 'Unstable' },
        warning:
          'Not stable after 3 minutes. Save the last value marked “unstable”, or retry.',
      };
    case 'failed':
      return {
        chip: { tone: 'danger', icon: 'close', label: 'Reading failed' },
        hint: 'No value was kept.',
        warning: error.deviceCode
          ? `The device reported error ${error.deviceCode}. Check it and try again.`
          : getErrorMessage(error),
      };
    default:
      return {
        chip: {
          tone: 'neutral',
          icon: 'gauge-empty',
          label: 'Not measured yet',
        },
        hint: MODE_TEXTS[mode].idle,
      };
  }
}
