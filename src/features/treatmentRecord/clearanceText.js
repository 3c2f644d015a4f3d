import { MAX_READING_AGE_MS } from '../../core/clearance';
import { formatReading } from '../../core/quantities';
import { formatDuration } from '../../utils/dates';
import { formatList } from '../../utils/text';

/** Why a reading does not qualify for clearance, by PointCheck reason. */
export const REASON_MESSAGES = {
  noReading: 'Not measured',
  beforeAeration: 'Taken before aeration began',
  tooOld: `More than ${formatDuration(MAX_READING_AGE_MS)} old`,
  inFuture: 'Dated in the future. Check the phone’s clock.',
  wrongUnit: 'Not in the limit’s unit',
  negative: 'Below zero. Zero the instrument.',
  aboveLimit: 'Above the limit',
  noInstrument: 'Typed without naming the instrument',
  notStabilized: 'Not a stabilized reading',
  rising: 'Still rising when it was taken',
};

/** The blockers that the list of checks does not show. */
export const BLOCKER_MESSAGES = {
  noFumigant: 'No fumigant is recorded on this order.',
  aerationNotStarted: 'Start aeration first.',
  openRun: 'A treatment is still running. End it on the Devices tab.',
};

/** Returns "0.3 ppm PH₃". */
export function formatLimit({ gas, unit, clearanceLimit }) {
  return formatReading({ quantity: gas, unit, value: clearanceLimit });
}

export function describeLimits(limits) {
  return `Every point at ${formatList(limits.map(formatLimit))} or less`;
}
