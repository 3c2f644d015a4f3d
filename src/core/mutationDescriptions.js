import { formatAbsoluteDateTime, formatDate } from '../utils/dates';
import { formatNumber } from '../utils/numbers';
import { joinDetails } from '../utils/text';
import { formatAmount } from './products';
import { formatReading, listReadingLabels } from './quantities';
import { SITE_FIELDS } from './siteFields';

const TITLES = {
  'aeration.start': 'Started aeration',
  'clearance.issue': 'Issued clearance',
  'device.create': 'Paired a device',
  'device.update': 'Updated a device',
  'license.create': 'Added a license',
  'license.update': 'Changed a license',
  'pestEntry.create': 'Recorded a pest finding',
  'pestEntry.delete': 'Deleted a pest finding',
  'photo.create': 'Added a photo',
  'photo.delete': 'Deleted a photo',
  'photo.update': 'Changed a caption',
  'plan.update': 'Changed the plan',
  'point.create': 'Added a point',
  'point.delete': 'Deleted a point',
  'point.update': 'Changed a point',
  'productApplication.create': 'Recorded a product',
  'productApplication.delete': 'Deleted a product record',
  'reading.create': 'Saved a reading',
  'reading.delete': 'Deleted a reading',
  'siteData.update': 'Changed site data',
  'treatmentRun.create': 'Launched a treatment',
  'treatmentRun.update': 'Updated a treatment',
  'workOrder.cancel': 'Cancelled the order',
  'workOrder.complete': 'Completed the order',
  'workOrder.create': 'Created the order',
  'workOrder.reportProblem': 'Reported a problem',
  'workOrder.resolveProblem': 'Resolved the problem',
  'workOrder.review': 'Reviewed the order',
  'workOrder.scheduleFollowUp': 'Scheduled a follow-up',
  'workOrder.start': 'Started the order',
  'workOrder.update': 'Changed the order',
};

const DETAIL_FORMATTERS = {
  'device.create': ({ serial }) => serial,
  'license.create': ({ type, number }) => joinDetails([type, number]),
  'license.update': ({ type, number, expiresAt }) =>
    joinDetails([
      type?.value,
      number?.value,
      expiresAt && `Expires ${formatDate(expiresAt.value)}`,
    ]),
  'pestEntry.create': ({ species, level, note }) =>
    joinDetails([species, `level ${level}`, note]),
  'photo.create': ({ caption }) => caption,
  'photo.update': ({ caption }) => caption?.value,
  // Without `order`, the server numbers the point.
  'point.create': ({ order, label }) =>
    joinDetails([order && `Point ${order}`, label]),
  'point.update': ({ label }) => label?.value,
  'productApplication.create': formatAmount,
  'reading.create': reading =>
    joinDetails([formatReading(reading), ...listReadingLabels(reading)]),
  'siteData.update': patch =>
    joinDetails(Object.entries(patch).map(describeSiteEdit)),
  'treatmentRun.create': ({ profileName }) => profileName,
  'workOrder.create': ({ clientName }) => clientName,
  'workOrder.reportProblem': ({ reason }) => reason,
  'workOrder.update': describeOrderPatch,
};

/** Returns a mutation in the user's words. `detail` can be empty. */
export function describeMutation({ type, payload }) {
  return {
    title: TITLES[type],
    detail: DETAIL_FORMATTERS[type]?.(payload) ?? '',
  };
}

function describeSiteEdit([name, { value }]) {
  const { label, unit } = SITE_FIELDS[name];
  if (value === null || value === '') {
    return `${label} cleared`;
  }
  return unit
    ? `${label}: ${formatNumber(value)} ${unit}`
    : `${label}: ${value}`;
}

function describeOrderPatch(patch) {
  const scheduledAt = patch.scheduledAt?.value;
  return joinDetails([
    patch.clientName?.value,
    patch.addressLabel?.value,
    scheduledAt && formatAbsoluteDateTime(scheduledAt),
    patch.treatmentTypeId && 'Treatment',
    patch.assigneeId && 'Technician',
    patch.licenseId && 'License',
    patch.repeatInterval && 'Repeat interval',
    patch.exposureTarget && 'Exposure target',
    patch.notes?.value,
  ]);
}
