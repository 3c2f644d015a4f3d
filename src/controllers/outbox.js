import {
  getScope,
  isSupersededBy,
  listPushableEntries,
} from '../core/outboxRules';
import { selectAllEntries, selectScopeEntries } from '../store/outboxSelectors';
import { putEntries, removeEntries } from '../store/outboxSlice';
import { generateId } from '../utils/ids';
import { createSerialQueue } from '../utils/serialQueue';

/**
 * The persisted queue of mutations. Each change reaches storage before the store, so nothing
 * appears saved that is not. Changes run one at a time.
 */
export function createOutbox({ store, userStorage, onChange }) {
  const runInSeries = createSerialQueue();
  // Entries loaded at start-up are absent: an earlier run may have sent them.
  const neverSentIds = new Set();
  let lastSequence = selectAllEntries(store.getState()).at(-1)?.sequence ?? 0;

  function getScopeEntries(mutation) {
    return selectScopeEntries(store.getState(), getScope(mutation));
  }

  /** The user can remove or replace an entry while a request or a dialog holds a copy of it. */
  function isQueued({ mutation }) {
    return getScopeEntries(mutation).some(
      entry => entry.mutation.mutationId === mutation.mutationId,
    );
  }

  async function writeEntries(entries) {
    await userStorage.writeRecords(
      'outbox',
      Object.fromEntries(entries.map(entry => [entry.sequence, entry])),
    );
    store.dispatch(putEntries(entries));
  }

  async function deleteEntries(entries) {
    await userStorage.removeRecords(
      'outbox',
      entries.map(entry => entry.sequence),
    );
    store.dispatch(removeEntries(entries));
  }

  function listSupersededEntries(newEntry) {
    return getScopeEntries(newEntry.mutation).filter(
      ({ sequence, state, mutation }) =>
        sequence < newEntry.sequence &&
        (state === 'rejected' || neverSentIds.has(mutation.mutationId)) &&
        isSupersededBy(mutation, newEntry.mutation),
    );
  }

  /** Queues the result of `buildMutations` in one write. It is called after earlier changes end. */
  function addMutations(buildMutations) {
    return runInSeries(async () => {
      const entries = buildMutations().map(mutation => ({
        sequence: ++lastSequence,
        state: 'pending',
        mutation,
      }));
      await writeEntries(entries);
      entries.forEach(entry => neverSentIds.add(entry.mutation.mutationId));
      const supersededEntries = entries.flatMap(listSupersededEntries);
      if (supersededEntries.length > 0) {
        // The edit is saved even if this fails: the older entries are then sent before it.
        await Promise.allSettled([deleteEntries(supersededEntries)]);
      }
      onChange();
    });
  }

  /** Returns the next entries to push, in queue order. From here on they count as sent. */
  function takeBatch({ maxCount, excludedScopes }) {
    return runInSeries(() => {
      const batch = Object.entries(store.getState().outbox)
        .filter(([scope]) => !excludedScopes.has(scope))
        .flatMap(([, entries]) => listPushableEntries(entries))
        .sort((a, b) => a.sequence - b.sequence)
        .slice(0, maxCount);
      batch.forEach(entry => neverSentIds.delete(entry.mutation.mutationId));
      return batch;
    });
  }

  function updateEntries(entries) {
    return runInSeries(() => writeEntries(entries.filter(isQueued)));
  }

  function removeAcknowledgedEntries() {
    return runInSeries(async () => {
      const entries = selectAllEntries(store.getState()).filter(
        entry => entry.state === 'acknowledged',
      );
      await deleteEntries(entries);
    });
  }

  /** Queues rejected or failed entries again, at their old positions. */
  function resendEntries(entries) {
    return runInSeries(async () => {
      // The server would answer the old mutationId with its stored rejection.
      const newEntries = entries
        .filter(isQueued)
        .map(({ sequence, mutation }) => ({
          sequence,
          state: 'pending',
          mutation: { ...mutation, mutationId: generateId() },
        }));
      await writeEntries(newEntries);
      onChange();
    });
  }

  function dismissEntries(entries) {
    return runInSeries(async () => {
      await deleteEntries(entries.filter(isQueued));
      onChange();
    });
  }

  return {
    addMutations,
    takeBatch,
    updateEntries,
    removeAcknowledgedEntries,
    resendEntries,
    dismissEntries,
    runInSeries,
  };
}

/** Returns `entry` in the state that the server's final `result` gives it. */
export function settleEntry(entry, { error }) {
  if (!error) {
    return { ...entry, state: 'acknowledged' };
  }
  return {
    ...entry,
    state: 'rejected',
    error: { code: error.code, details: error.details },
  };
}
