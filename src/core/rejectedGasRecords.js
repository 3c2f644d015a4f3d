import { findById } from '../utils/arrays';
import {
  isAboveLimit,
  listFumigantApplications,
  listGasLimits,
} from './clearance';
import { getFirstApplicationTime, getGasRecordIds } from './gasState';
import { isUnclearedHighReading } from './issuedClearance';

export const GAS_DISMISSAL_WARNING =
  'This can also remove the warning that the site may be under gas. Make sure that it is safe first.';

/**
 * A fumigant application or a high reading that the server rejected still happened on the site.
 * With one among `rejectedMutations`, the result is under gas and has `hasRejectedGasRecord`.
 */
export function applyRejectedGasRecords(view, rejectedMutations) {
  // The view has a rejected record once a coordinator has added it as a late field record.
  const storedIds = getGasRecordIds(view);
  const listRejectedRecords = type =>
    rejectedMutations
      .filter(mutation => mutation.type === type)
      .map(({ payload, localFields }) => ({ ...localFields, ...payload }))
      .filter(record => !storedIds.has(record.id));

  const applications = listFumigantApplications({
    productApplications: listRejectedRecords('productApplication.create'),
  });
  const hasHighReading = listRejectedRecords('reading.create').some(reading =>
    isUnclearedHighReading(view, reading),
  );
  if (applications.length === 0 && !hasHighReading) {
    return view;
  }
  return {
    ...view,
    underGasSince: getFirstApplicationTime([
      ...listFumigantApplications(view),
      ...applications,
    ]),
    clearedAt: null,
    clearedBy: null,
    hasRejectedGasRecord: true,
  };
}

/**
 * Returns whether `entries` include a fumigant application or a reading above the limit.
 *
 * @param {import('../api/schema').HistoryEntry[]} entries
 */
export function hasGasRecord(entries, { workOrder, products }) {
  const limits = listGasLimits(workOrder);
  return entries.some(
    ({ type, payload }) =>
      (type === 'productApplication.create' &&
        findById(products, payload.productId)?.fumigant) ||
      (type === 'reading.create' && isAboveLimit(payload, limits)),
  );
}
