import { listVisitPhotos } from './photos';

export const MIN_OUTLINE_VERTEX_COUNT = 3;

/** Returns the points that have neither a reading nor a pest entry. */
export function listUncheckedPoints({ points, readings, pestEntries }) {
  const checkedIds = new Set(
    [...readings, ...pestEntries].map(record => record.pointId),
  );
  return points.filter(point => !checkedIds.has(point.id));
}

/**
 * Returns the names of the requirements of Complete that `workOrder` does not meet.
 * test/fixtures/completionCases.json keeps the server's copy equal.
 *
 * @param {import('../api/schema').WorkOrderSnapshot} workOrder
 * @param {import('../api/schema').TreatmentType} treatmentType
 */
export function listMissingRequirements(
  workOrder,
  { requiresPlan, requiresProduct },
) {
  const { siteData, plan, photos, points, productApplications } = workOrder;
  const isMissing = {
    size: siteData.areaM2 === null && siteData.volumeM3 === null,
    photo: listVisitPhotos(photos).length === 0,
    outline:
      requiresPlan && (plan?.outline.length ?? 0) < MIN_OUTLINE_VERTEX_COUNT,
    point: requiresPlan && points.length === 0,
    pointFindings: listUncheckedPoints(workOrder).length > 0,
    product: requiresProduct && productApplications.length === 0,
    clearance: Boolean(workOrder.underGasSince),
  };
  return Object.keys(isMissing).filter(name => isMissing[name]);
}
