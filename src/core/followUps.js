import dayjs from 'dayjs';
import { REPEAT_INTERVALS } from './repeatIntervals';

/** Returns the instant `interval` after today, at the local time of day of `scheduledAt`. */
export function calculateFollowUpTime({ scheduledAt, interval, nowMs }) {
  const { amount, unit } = REPEAT_INTERVALS[interval];
  const timeOfDay = dayjs(scheduledAt);
  return dayjs(nowMs)
    .add(amount, unit)
    .hour(timeOfDay.hour())
    .minute(timeOfDay.minute())
    .startOf('minute')
    .toISOString();
}
