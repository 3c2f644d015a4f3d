import { createSelector } from '@reduxjs/toolkit';

const NO_ENTRIES = [];

/** @returns {import('../core/outboxRules').OutboxEntry[]} */
export function selectScopeEntries(state, scope) {
  return state.outbox.entriesByScope[scope] ?? NO_ENTRIES;
}

export const selectAllEntries = createSelector(
  [state => state.outbox.entriesByScope],
  outbox =>
    Object.values(outbox)
      .flat()
      .sort((a, b) => a.sequence - b.sequence),
);

export function selectPendingCount(state) {
  return state.outbox.pendingCount;
}

export function selectUnsentCount(state) {
  return state.outbox.unsentCount;
}

/** Counts the entries that wait for an action from the user. */
export function selectBlockedCount(state) {
  return selectUnsentCount(state) - selectPendingCount(state);
}
