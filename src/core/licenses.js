import { countDaysBetween, formatDate } from '../utils/dates';

export const EXPIRY_WARNING_DAYS = 30;

/**
 * A license is valid through its expiry date.
 *
 * @param {string} today YYYY-MM-DD in the branch's time zone.
 */
export function isLicenseExpired(license, today) {
  return license.expiresAt < today;
}

export function countDaysUntilExpiry(license, today) {
  return countDaysBetween(today, license.expiresAt);
}

/** Returns "Expires 12 Jan 2027" or "Expired 7 Jan 2027". */
export function describeExpiry(license, today) {
  const verb = isLicenseExpired(license, today) ? 'Expired' : 'Expires';
  return `${verb} ${formatDate(license.expiresAt)}`;
}

/** Returns whether `license` is still valid, but for EXPIRY_WARNING_DAYS at most. */
export function isLicenseExpiring(license, today) {
  const dayCount = countDaysUntilExpiry(license, today);
  return dayCount >= 0 && dayCount <= EXPIRY_WARNING_DAYS;
}
