import { formatDate, getCalendarDate } from '../utils/dates';
import { isLicenseExpired } from './licenses';
import { isWorkOrderOpen } from './workOrders';

export function listHeldLicenses(licenses, holderId) {
  return licenses
    .filter(license => license.holderId === holderId)
    .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
}

/**
 * Returns why `license` cannot cover all of `workOrders`, in the user's words, or null if it can.
 *
 * @param {{ scheduledAt: string, status: string }[]} workOrders
 * @param {{ today: string, timeZone: string }} calendar The branch's.
 */
export function getLicenseError(license, workOrders, { today, timeZone }) {
  const expiryDate = formatDate(license.expiresAt);
  // An open order under an expired license is read-only, whatever its scheduled date.
  if (workOrders.some(isWorkOrderOpen) && isLicenseExpired(license, today)) {
    return `This license expired on ${expiryDate}. Renew it or choose another.`;
  }
  const expiresBeforeVisit = workOrders.some(({ scheduledAt }) =>
    isLicenseExpired(license, getCalendarDate(scheduledAt, timeZone)),
  );
  return expiresBeforeVisit
    ? `This license expires on ${expiryDate}, before the scheduled date.`
    : null;
}
