import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isPending, isUnsent } from '../core/outboxRules';

const NO_ENTRIES = [];

/** @returns {import('../core/outboxRules').OutboxEntry[]} */
export function selectScopeEntries(state, scope) {
  return state.outbox[scope] ?? NO_ENTRIES;
}

export const selectAllEntries = createSelector(
  [state => state.outbox],
  outbox =>
    Object.values(outbox)
      .flat()
      .sort((a, b) => a.sequence - b.sequence),
);

const countScopeEntries = weakMapMemoize(entries => ({
  pendingCount: entries.filter(isPending).length,
  unsentCount: entries.filter(isUnsent).length,
}));

const countEntries = weakMapMemoize(outbox => {
  const totals = { pendingCount: 0, unsentCount: 0 };
  for (const entries of Object.values(outbox)) {
    const { pendingCount, unsentCount } = countScopeEntries(entries);
    totals.pendingCount += pendingCount;
    totals.unsentCount += unsentCount;
  }
  return totals;
});

export function selectPendingCount(state) {
  return countEntries(state.outbox).pendingCount;
}

export function selectUnsentCount(state) {
  return countEntries(state.outbox).unsentCount;
}

/** Counts the entries that wait for an action from the user. */
export function selectBlockedCount(state) {
  return selectUnsentCount(state) - selectPendingCount(state);
}
