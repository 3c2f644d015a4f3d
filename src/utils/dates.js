import dayjs from 'dayjs';

export const MINUTE_MS = 60000;

const timeFormatter = new Intl.DateTimeFormat(undefined, {
  hour: '2-digit',
  minute: '2-digit',
});
const dateFormatter = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const dayAndMonthFormatter = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});
const weekdayFormatter = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
const calendarDateFormatters = new Map();

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** An older phone lacks newer names, such as Europe/Kyiv, and then uses its own time zone. */
function createCalendarDateFormatter(timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Returns the date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(instant, timeZone) {
  if (!calendarDateFormatters.has(timeZone)) {
    calendarDateFormatters.set(timeZone, createCalendarDateFormatter(timeZone));
  }
  const text = calendarDateFormatters.get(timeZone).format(new Date(instant));
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

/** Each date is YYYY-MM-DD, or absent for an open end. */
export function isDateRangeReversed({ fromDate, toDate }) {
  return Boolean(fromDate && toDate) && toDate < fromDate;
}

/** Returns the number of calendar days from `start` to `end`, in the phone's time zone. */
export function countDaysBetween(start, end) {
  return dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day');
}

/**
 * Returns a copy of `records`, sorted by the instant in `fieldName`. Ties keep their order.
 *
 * @param {'ascending' | 'descending'} [direction]
 */
export function sortByTime(records, fieldName, direction) {
  const sign = direction === 'descending' ? -1 : 1;
  return [...records].sort(
    (a, b) => sign * (Date.parse(a[fieldName]) - Date.parse(b[fieldName])),
  );
}

export function formatTime(instant) {
  return timeFormatter.format(new Date(instant));
}

/** Formats an instant or a YYYY-MM-DD date. dayjs reads the latter as local; Date would as UTC. */
export function formatDate(value) {
  return dateFormatter.format(dayjs(value).toDate());
}

/** Returns "8 Jan". */
export function formatDayAndMonth(instant) {
  return dayAndMonthFormatter.format(new Date(instant));
}

/** Returns "Friday 8 January". */
export function formatWeekday(value) {
  return weekdayFormatter.format(dayjs(value).toDate());
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the result of `formatOtherDay`. */
export function formatRelativeDay(instant, now, formatOtherDay = formatDate) {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(now, instant)] ??
    formatOtherDay(instant)
  );
}

/** Returns "Today at 13:30" or "12 Jan 2027 at 13:30". */
export function formatDateTime(instant, now) {
  return `${formatRelativeDay(instant, now)} at ${formatTime(instant)}`;
}

/** Returns "12 Jan 2027 at 13:30". */
export function formatAbsoluteDateTime(instant) {
  return `${formatDate(instant)} at ${formatTime(instant)}`;
}

/** Returns the two largest units: "3 d 2 h", "1 h 10 min" or "45 min". */
export function formatDuration(durationMs) {
  const minutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) {
    return hours % 24 === 0 ? `${days} d` : `${days} d ${hours % 24} h`;
  }
  if (hours > 0) {
    return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  }
  return `${minutes} min`;
}
