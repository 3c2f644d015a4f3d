import { getCalendarDate } from '../../utils/dates';
import { containsAllWords } from '../../utils/search';

/** Returns "New York, America" for America/New_York. */
export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

export function searchTimeZones(timeZones, searchText) {
  const words = searchText.replace(/[/_,]/g, ' ');
  return timeZones.filter(timeZone => containsAllWords(timeZone, words));
}

export function getPhoneTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The server's time zone database can be newer than the phone's. */
export function isTimeZoneSupported(timeZone) {
  try {
    getCalendarDate(Date.now(), timeZone);
    return true;
  } catch {
    return false;
  }
}
