import { countDaysBetween } from '../utils/dates';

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
