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
