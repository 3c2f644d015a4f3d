import { isLicenseExpired } from '../../../src/core/licenses';
import { getCalendarDate } from '../../../src/utils/dates';
import { buildPage } from '../pagination';

export function listVisibleLicenses(data, user) {
  const today = getCalendarDate(new Date().toISOString(), data.branch.timeZone);
  return data.licenses
    .filter(
      ({ holderId }) => user.role === 'coordinator' || holderId === user.id,
    )
    .map(license => ({
      ...license,
      status: isLicenseExpired(license, today) ? 'expired' : 'active',
    }));
}

export const referenceRoutes = {
  'GET /devices': ({ data, query }) => buildPage(data.devices, query),
  'GET /licenses': ({ data, user, query }) =>
    buildPage(listVisibleLicenses(data, user), query),
};
