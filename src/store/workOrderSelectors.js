import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  BRANCH_SCOPE,
  isPendingCompletion,
  listVisibleMutations,
} from '../core/outboxRules';
import { applyRejectedGasRecords } from '../core/rejectedGasRecords';
import {
  getConfirmedStatus,
  getReadOnlyReason,
  isWorkOrderOpen,
} from '../core/workOrders';
import { buildWorkOrderView } from '../core/workOrderView';
import { findById } from '../utils/arrays';
import { sortByTime } from '../utils/dates';
import { selectScopeEntries } from './outboxSelectors';
import { selectReferenceData, selectUser } from './referenceSelectors';

const NO_DRAFT = {};

// The last view of each work order, per session. Its unchanged records are reused in the next
// view, so that saving one record re-renders only what shows that record.
const getLastViews = weakMapMemoize(_signedInUser => new Map());

/**
 * `(state, workOrderId)`: the snapshot with its queued edits, `isCompletionPending` and
 * `isRemoved`. Null if the work order is not on this phone.
 */
export const selectWorkOrder = createSelector(
  [
    (state, workOrderId) => state.serverData.snapshots[workOrderId],
    selectScopeEntries,
    (state, workOrderId) =>
      state.serverData.removedWorkOrderIds.includes(workOrderId),
    state => getLastViews(state.signedInUser),
  ],
  (snapshot, entries, isRemoved, lastViews) => {
    const view = buildWorkOrderView(snapshot, listVisibleMutations(entries));
    if (!view) {
      return null;
    }
    const isCompletionPending =
      entries.some(isPendingCompletion) &&
      (!snapshot || isWorkOrderOpen(snapshot));
    const rejectedMutations = entries
      .filter(entry => entry.state === 'rejected')
      .map(entry => entry.mutation);
    lastViews.set(
      view.id,
      replaceEqualDeep(lastViews.get(view.id), {
        ...applyRejectedGasRecords(view, rejectedMutations),
        isRemoved,
        isCompletionPending,
      }),
    );
    return lastViews.get(view.id);
  },
);

/** Returns every work order on this phone. Compare the result shallowly. */
export function selectWorkOrders(state) {
  const scopes = new Set([
    ...Object.keys(state.serverData.snapshots),
    ...Object.keys(state.outbox.entriesByScope),
  ]);
  scopes.delete(BRANCH_SCOPE);
  return [...scopes]
    .map(workOrderId => selectWorkOrder(state, workOrderId))
    .filter(Boolean);
}

function isOwnOpenWorkOrder(workOrder, userId) {
  return (
    workOrder.assigneeId === userId &&
    !workOrder.isRemoved &&
    isWorkOrderOpen({ status: getConfirmedStatus(workOrder) })
  );
}

/**
 * Returns the user's open work orders by scheduled date, and any other that their rejected records
 * leave under gas. Compare the result shallowly.
 */
export function selectOwnOpenWorkOrders(state) {
  const workOrders = selectWorkOrders(state).filter(
    workOrder =>
      workOrder.hasRejectedGasRecord ||
      isOwnOpenWorkOrder(workOrder, state.signedInUser.id),
  );
  return sortByTime(workOrders, 'scheduledAt');
}

export function selectReadOnlyReason(state, workOrderId, today) {
  const workOrder = selectWorkOrder(state, workOrderId);
  if (!workOrder) {
    return 'reassigned';
  }
  const license = findById(
    selectReferenceData(state).licenses,
    workOrder.licenseId,
  );
  return getReadOnlyReason({
    workOrder,
    license,
    user: selectUser(state),
    today,
  });
}

/** Returns the invalid text of the site form, by field name. */
export function selectDraft(state, workOrderId) {
  return state.localData.drafts[workOrderId] ?? NO_DRAFT;
}
