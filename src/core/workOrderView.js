import { weakMapMemoize } from '@reduxjs/toolkit';
import { addRecord, patchRecord, removeRecord } from './collectionReducers';
import { buildEmptySnapshot } from './emptySnapshot';
import { countIncludedMutations, updateGasState } from './gasState';
import { applyPatch } from './patches';
import { isEarlierState } from './treatmentRuns';

export const DEFAULT_PLAN = {
  widthM: 20,
  heightM: 15,
  outline: [],
  backgroundPhotoId: null,
};

const REDUCERS = {
  'workOrder.create': view => view,
  'workOrder.update': updateWorkOrder,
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
  'workOrder.reportProblem': (view, { payload, editedAt }) => ({
    ...view,
    problemReason: payload.reason,
    problemReportedAt: editedAt,
  }),
  'workOrder.resolveProblem': clearProblem,
  'workOrder.review': (view, { editedAt }) =>
    changeStatus(view, 'completed', {
      reviewedAt: view.reviewedAt ?? editedAt,
    }),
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
  'treatmentRun.update': updateTreatmentRun,
  'productApplication.create': (view, mutation) =>
    addRecord(view, 'productApplications', mutation),
  'productApplication.delete': (view, mutation) =>
    removeRecord(view, 'productApplications', mutation),
  // These change only the gas state.
  'aeration.start': view => view,
  'clearance.issue': view => view,
};

/** Memoized, so that a new edit does not apply all the earlier queued ones again. */
const applyMutation = weakMapMemoize((previousView, mutation, isIncluded) => {
  const view = REDUCERS[mutation.type](previousView, mutation);
  return isIncluded ? view : updateGasState(view, mutation, previousView);
});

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
  const initialView = snapshot ?? buildEmptySnapshot(creation.payload);
  const includedCount = countIncludedMutations(initialView, mutations);
  return mutations.reduce(
    (view, mutation, index) =>
      applyMutation(view, mutation, index < includedCount),
    initialView,
  );
}

/** Reassigning or rescheduling resolves a reported problem. */
function updateWorkOrder(view, { payload }) {
  const updatedView = applyPatch(view, payload);
  const isReassigned = updatedView.assigneeId !== view.assigneeId;
  const isRescheduled =
    Date.parse(updatedView.scheduledAt) !== Date.parse(view.scheduledAt);
  return isReassigned || isRescheduled
    ? clearProblem(updatedView)
    : updatedView;
}

function clearProblem(view) {
  return { ...view, problemReason: null, problemReportedAt: null };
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

function updateTreatmentRun(view, { recordId, payload }) {
  const treatmentRuns = view.treatmentRuns.map(run => {
    const state = payload.state?.value ?? run.state;
    if (run.id !== recordId || isEarlierState(state, run)) {
      return run;
    }
    return { ...applyPatch(run, payload), state };
  });
  return { ...view, treatmentRuns };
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
