import dayjs from 'dayjs';

const NOON_HOUR = 12;

/** A calendar date opens at local noon, which no daylight saving change moves to another day. */
export function convertToPickerDate(value, mode) {
  const date = dayjs(value ?? undefined);
  return (mode === 'date' ? date.hour(NOON_HOUR) : date).toDate();
}

/** Returns the local YYYY-MM-DD for mode="date", and an ISO instant for mode="datetime". */
export function convertFromPickerDate(date, mode) {
  return mode === 'date'
    ? dayjs(date).format('YYYY-MM-DD')
    : dayjs(date).startOf('minute').toISOString();
}
