import { createSlice, original } from '@reduxjs/toolkit';
import { getScope, isPending, isUnsent } from '../core/outboxRules';
import { groupByKey } from '../utils/arrays';

function groupByScope(entries) {
  return groupByKey(entries, entry => getScope(entry.mutation));
}

/** Removes the entries with the sequences of `omittedEntries`, then inserts `addedEntries`. */
function replaceEntries(state, scope, omittedEntries, addedEntries) {
  const omittedSequences = new Set(omittedEntries.map(entry => entry.sequence));
  const oldEntries = original(state).entriesByScope[scope] ?? [];
  const newEntries = oldEntries
    .filter(entry => !omittedSequences.has(entry.sequence))
    .concat(addedEntries)
    .sort((a, b) => a.sequence - b.sequence);

  const getCountChange = isCounted =>
    newEntries.filter(isCounted).length - oldEntries.filter(isCounted).length;
  state.pendingCount += getCountChange(isPending);
  state.unsentCount += getCountChange(isUnsent);
  if (newEntries.length > 0) {
    state.entriesByScope[scope] = newEntries;
  } else {
    delete state.entriesByScope[scope];
  }
}

/** The counts are stored, so that an edit reads only the entries of its own scope. */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    // Each list is in queue order.
    entriesByScope: {},
    pendingCount: 0,
    unsentCount: 0,
  },
  reducers: {
    putEntries(state, { payload }) {
      for (const [scope, entries] of groupByScope(payload)) {
        replaceEntries(state, scope, entries, entries);
      }
    },
    removeEntries(state, { payload }) {
      for (const [scope, entries] of groupByScope(payload)) {
        replaceEntries(state, scope, entries, []);
      }
    },
  },
});

export const { putEntries, removeEntries } = outboxSlice.actions;
export default outboxSlice;
