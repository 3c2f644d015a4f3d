import { createSlice, original } from '@reduxjs/toolkit';
import { getScope } from '../core/outboxRules';
import { groupByKey } from '../utils/arrays';

function groupByScope(entries) {
  return groupByKey(entries, entry => getScope(entry.mutation));
}

function omitEntries(entries = [], omittedEntries) {
  const omittedSequences = new Set(omittedEntries.map(entry => entry.sequence));
  return entries.filter(entry => !omittedSequences.has(entry.sequence));
}

/** Outbox entries by scope, each list in queue order. An edit touches only its own list. */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    putEntries(state, { payload }) {
      for (const [scope, entries] of groupByScope(payload)) {
        const otherEntries = omitEntries(original(state)[scope], entries);
        state[scope] = [...otherEntries, ...entries].sort(
          (a, b) => a.sequence - b.sequence,
        );
      }
    },
    removeEntries(state, { payload }) {
      for (const [scope, entries] of groupByScope(payload)) {
        state[scope] = omitEntries(original(state)[scope], entries);
        if (state[scope].length === 0) {
          delete state[scope];
        }
      }
    },
  },
});

export const { putEntries, removeEntries } = outboxSlice.actions;
export default outboxSlice;
