export const COLLECTIONS_BY_RECORD_TYPE = {
  point: 'points',
  reading: 'readings',
  pestEntry: 'pestEntries',
  productApplication: 'productApplications',
  photo: 'photos',
};

export function listRecords(workOrder) {
  return Object.values(COLLECTIONS_BY_RECORD_TYPE).flatMap(
    name => workOrder[name],
  );
}

/** `recordId` is null for site data. */
export function getFieldKey(recordId, name) {
  return `${recordId ?? 'siteData'}.${name}`;
}

/** Returns all that the model edits as one flat object. A record is `true` under its id. */
export function getViewValues(workOrder) {
  return Object.fromEntries([
    ['status', workOrder.status],
    [getFieldKey(null, 'areaM2'), workOrder.siteData.areaM2],
    ...listRecords(workOrder).map(({ id }) => [id, true]),
    ...workOrder.points.map(({ id, label }) => [
      getFieldKey(id, 'label'),
      label,
    ]),
    ...workOrder.photos.map(({ id, caption }) => [
      getFieldKey(id, 'caption'),
      caption,
    ]),
  ]);
}
