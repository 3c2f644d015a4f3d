import { addRecord, patchRecord, removeRecord } from './collectionReducers';
import { buildEmptySnapshot } from './emptySnapshot';
import { applyPatch } from './patches';

export const DEFAULT_PLAN = {
  widthM: 20,
  heightM: 15,
  outline: [],
  backgroundPhotoId: null,
};

const REDUCERS = {
  'workOrder.create': view => view,
  'workOrder.update': (view, { payload }) => applyPatch(view, payload),
  'workOrder.start': (view, { editedAt }) =>
    changeStatus(view, 'pending', {
      status: 'in_progress',
      startedAt: editedAt,
    }),
  'workOrder.complete': (view, { editedAt }) =>
    changeStatus(view, 'in_progress', {
      status: 'completed',
      completedAt: editedAt,
    }),
  'workOrder.cancel': view =>
    changeStatus(view, 'pending', { status: 'cancelled' }),
  'siteData.update': (view, { payload }) => ({
    ...view,
    siteData: applyPatch(view.siteData, payload),
  }),
  'plan.update': updatePlan,
  'photo.create': (view, mutation) => addRecord(view, 'photos', mutation),
  'photo.update': (view, mutation) => patchRecord(view, 'photos', mutation),
  'photo.delete': deletePhoto,
  'point.create': (view, mutation) => addRecord(view, 'points', mutation),
  'point.update': (view, mutation) => patchRecord(view, 'points', mutation),
  'point.delete': deletePoint,
  'reading.create': (view, mutation) =>
    addPointRecord(view, 'readings', mutation),
  'reading.delete': (view, mutation) =>
    removeRecord(view, 'readings', mutation),
  'pestEntry.create': (view, mutation) =>
    addPointRecord(view, 'pestEntries', mutation),
  'pestEntry.delete': (view, mutation) =>
    removeRecord(view, 'pestEntries', mutation),
  'treatmentRun.create': (view, mutation) =>
    addRecord(view, 'treatmentRuns', mutation),
  'treatmentRun.update': (view, mutation) =>
    patchRecord(view, 'treatmentRuns', mutation),
};

/**
 * Returns the work order as it will be once the server has applied `mutations`. Applying a
 * mutation that the snapshot already includes changes nothing.
 *
 * @param {import('../api/schema').WorkOrderSnapshot | undefined} snapshot
 * @param {object[]} mutations In queue order.
 * @returns {import('../api/schema').WorkOrderSnapshot | null} Null for an unknown work order.
 */
export function buildWorkOrderView(snapshot, mutations) {
  const creation = mutations.find(
    mutation => mutation.type === 'workOrder.create',
  );
  if (!snapshot && !creation) {
    return null;
  }
  return mutations.reduce(
    (view, mutation) => REDUCERS[mutation.type](view, mutation),
    snapshot ?? buildEmptySnapshot(creation.payload),
  );
}

function changeStatus(view, expectedStatus, changes) {
  return view.status === expectedStatus ? { ...view, ...changes } : view;
}

function updatePlan(view, { payload }) {
  const plan = view.plan ?? {
    ...DEFAULT_PLAN,
    id: view.id,
    workOrderId: view.id,
  };
  return { ...view, plan: applyPatch(plan, payload) };
}

function deletePhoto(view, mutation) {
  const isBackground = view.plan?.backgroundPhotoId === mutation.recordId;
  const plan = isBackground
    ? { ...view.plan, backgroundPhotoId: null }
    : view.plan;
  return { ...removeRecord(view, 'photos', mutation), plan };
}

function deletePoint(view, mutation) {
  const isOfOtherPoint = record => record.pointId !== mutation.recordId;
  return {
    ...removeRecord(view, 'points', mutation),
    readings: view.readings.filter(isOfOtherPoint),
    pestEntries: view.pestEntries.filter(isOfOtherPoint),
  };
}

/** Another phone can delete a point while a record of it is queued. */
function addPointRecord(view, name, mutation) {
  const hasPoint = view.points.some(
    point => point.id === mutation.payload.pointId,
  );
  return hasPoint ? addRecord(view, name, mutation) : view;
}
