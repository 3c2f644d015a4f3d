import { MINUTE_MS } from '../utils/dates';
import { formatNumber } from '../utils/numbers';
import { listSelectableRecords } from './formValues';
import { formatMeasurement } from './quantities';

/** How long a unit has to confirm a start or a stop. */
export const CONFIRMATION_TIMEOUT_MS = 15000;

const STATE_RANKS = { sent: 0, running: 1, finished: 2, error: 2 };
const STATE_DESCRIPTIONS = {
  sent: { label: 'Sent', icon: 'send-outline', tone: 'warning' },
  running: { label: 'Running', icon: 'play', tone: 'primary' },
  finished: { label: 'Finished', icon: 'check', tone: 'success' },
  error: { label: 'Error', icon: 'alert-circle-outline', tone: 'danger' },
};
const END_REASON_DESCRIPTIONS = {
  stopped_early: { label: 'Stopped early', icon: 'stop', tone: 'warning' },
  closed_manually: {
    label: 'Closed by hand',
    icon: 'pencil-outline',
    tone: 'neutral',
  },
  not_started: { label: 'Did not start', icon: 'close', tone: 'neutral' },
};

export function isRunOpen({ state }) {
  return state === 'sent' || state === 'running';
}

/** A run's state only advances, whatever the times of the edits. */
export function isEarlierState(state, run) {
  return STATE_RANKS[state] < STATE_RANKS[run.state];
}

export function isStartUnconfirmed({ state, startedAt }, nowMs) {
  return (
    state === 'sent' && nowMs - Date.parse(startedAt) >= CONFIRMATION_TIMEOUT_MS
  );
}

export function getPlannedEndMs({ startedAt, params }) {
  return Date.parse(startedAt) + params.durationMin * MINUTE_MS;
}

/** An end that the phone did not observe is never dated after the planned one. */
export function estimateEndMs(run, nowMs) {
  return Math.min(nowMs, getPlannedEndMs(run));
}

/** Returns whether the unit ran to its planned end although it was told to stop. */
export function isStopIgnored(run, { stopSentAtMs, endedAtMs }) {
  return (
    endedAtMs - stopSentAtMs >= CONFIRMATION_TIMEOUT_MS &&
    endedAtMs >= getPlannedEndMs(run)
  );
}

/** Returns the label, icon and tone of a run's state. */
export function describeRunState({ state, endReason }) {
  return END_REASON_DESCRIPTIONS[endReason] ?? STATE_DESCRIPTIONS[state];
}

export function formatSetpoint({ setpoint, unit }) {
  return formatMeasurement({ value: setpoint, unit });
}

/** Returns "56 °C for 180 min". */
export function formatTreatmentParams(params) {
  return `${formatSetpoint(params)} for ${formatNumber(
    params.durationMin,
  )} min`;
}

export function listDeviceProfiles(treatmentProfiles, { deviceType }) {
  return listSelectableRecords(treatmentProfiles).filter(
    profile => profile.deviceType === deviceType,
  );
}
