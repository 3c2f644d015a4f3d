import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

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

const countEntriesInState = weakMapMemoize(
  (entries, entryState) =>
    entries.filter(entry => entry.state === entryState).length,
);

const countOutboxEntries = weakMapMemoize((outbox, entryState) =>
  Object.values(outbox).reduce(
    (sum, entries) => sum + countEntriesInState(entries, entryState),
    0,
  ),
);

export function selectPendingCount(state) {
  return countOutboxEntries(state.outbox, 'pending');
}

/** Counts the entries that wait for an action from the user. */
export function selectBlockedCount(state) {
  return (
    countOutboxEntries(state.outbox, 'rejected') +
    countOutboxEntries(state.outbox, 'failed')
  );
}

export function selectUnsentCount(state) {
  return selectPendingCount(state) + selectBlockedCount(state);
}
