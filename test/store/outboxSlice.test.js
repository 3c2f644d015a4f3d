import {
  selectBlockedCount,
  selectPendingCount,
} from '../../src/store/outboxSelectors';
import outboxSlice, {
  putEntries,
  removeEntries,
} from '../../src/store/outboxSlice';

function buildEntry(sequence, state, workOrderId = 'first') {
  return { sequence, state, mutation: { workOrderId } };
}

const ENTRIES = [
  buildEntry(1, 'pending'),
  buildEntry(2, 'failed'),
  buildEntry(3, 'pending', 'second'),
];

test.each([
  ['adding an entry', putEntries([buildEntry(4, 'pending')]), 3, 1],
  ['putting the same entries again', putEntries(ENTRIES), 2, 1],
  ['an acknowledgement', putEntries([buildEntry(1, 'acknowledged')]), 1, 1],
  ['a rejection', putEntries([buildEntry(1, 'rejected')]), 1, 2],
  ['removing a stale copy', removeEntries([buildEntry(2, 'pending')]), 2, 0],
  ['removing an absent entry', removeEntries([buildEntry(4, 'pending')]), 2, 1],
  ['removing all entries', removeEntries(ENTRIES), 0, 0],
])(
  'counts the entries after %s',
  (_name, action, pendingCount, blockedCount) => {
    const initialOutbox = outboxSlice.reducer(undefined, putEntries(ENTRIES));

    const state = { outbox: outboxSlice.reducer(initialOutbox, action) };

    expect(selectPendingCount(state)).toBe(pendingCount);
    expect(selectBlockedCount(state)).toBe(blockedCount);
  },
);
