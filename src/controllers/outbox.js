import {
  BRANCH_SCOPE,
  getScope,
  isUnsent,
  listPushableEntries,
  omitSupersededFields,
} from '../core/outboxRules';
import { selectAllEntries, selectScopeEntries } from '../store/outboxSelectors';
import { putEntries, removeEntries } from '../store/outboxSlice';
import { generateId } from '../utils/ids';
import { createSerialQueue } from '../utils/serialQueue';

// Each work order is a transaction on the server, and a push must end within its timeout.
export const MAX_PUSH_SCOPE_COUNT = 25;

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

  /** An entry can be removed, replaced or acknowledged while a request or a dialog holds a copy. */
  function isQueued({ mutation }) {
    return getScopeEntries(mutation).some(
      entry =>
        entry.mutation.mutationId === mutation.mutationId && isUnsent(entry),
    );
  }

  /** Storage cannot write and remove in one transaction, so `supersededEntries` become null first. */
  async function writeEntries(entries, supersededEntries = []) {
    const supersededKeys = supersededEntries.map(entry => entry.sequence);
    await userStorage.writeRecords(
      'outbox',
      Object.fromEntries([
        ...entries.map(entry => [entry.sequence, entry]),
        ...supersededKeys.map(key => [key, null]),
      ]),
    );
    store.dispatch(putEntries(entries));
    store.dispatch(removeEntries(supersededEntries));
    // A null record that stays is skipped at start-up.
    await Promise.allSettled([
      userStorage.removeRecords('outbox', supersededKeys),
    ]);
  }

  async function deleteEntries(entries) {
    await userStorage.removeRecords(
      'outbox',
      entries.map(entry => entry.sequence),
    );
    store.dispatch(removeEntries(entries));
  }

  /** A pending entry that was sent can still arrive, so it must stay ahead of later edits. */
  function listReplaceableEntries(newEntries) {
    const scopes = new Set(newEntries.map(entry => getScope(entry.mutation)));
    return [...scopes]
      .flatMap(scope => selectScopeEntries(store.getState(), scope))
      .filter(
        ({ state, mutation }) =>
          state === 'rejected' || neverSentIds.has(mutation.mutationId),
      );
  }

  /** They leave in the write that queues the delete, or the upload could show the photo again. */
  function listDeletedPhotoEntries({ mutation }) {
    if (mutation.type !== 'photo.delete') {
      return [];
    }
    return getScopeEntries(mutation).filter(
      entry => entry.mutation.recordId === mutation.recordId && isUnsent(entry),
    );
  }

  function listAcknowledgedEntries() {
    return selectAllEntries(store.getState()).filter(
      entry => entry.state === 'acknowledged',
    );
  }

  /** Queues the result of `buildMutations` in one write. It is called after earlier changes end. */
  function addMutations(buildMutations) {
    return runInSeries(async () => {
      const newEntries = buildMutations().map(mutation => ({
        sequence: ++lastSequence,
        state: 'pending',
        mutation,
      }));
      const reducedEntries = [];
      const supersededEntries = newEntries.flatMap(listDeletedPhotoEntries);
      for (const entry of listReplaceableEntries(newEntries)) {
        const remainder = omitSupersededFields(entry, newEntries);
        if (!remainder) {
          supersededEntries.push(entry);
        } else if (remainder !== entry && entry.state === 'rejected') {
          reducedEntries.push(remainder);
        }
      }
      await writeEntries([...reducedEntries, ...newEntries], supersededEntries);
      newEntries.forEach(entry => neverSentIds.add(entry.mutation.mutationId));
      onChange();
    });
  }

  /** Returns the next entries to push. From here on they count as sent. */
  function takeBatch({ maxCount, excludedScopes }) {
    return runInSeries(() => {
      const pushableEntries = Object.entries(
        store.getState().outbox.entriesByScope,
      )
        .filter(([scope]) => !excludedScopes.has(scope))
        .flatMap(([, scopeEntries]) => listPushableEntries(scopeEntries))
        .sort(compareByPushOrder);
      const batch = keepFirstScopes(pushableEntries).slice(0, maxCount);
      batch.forEach(entry => neverSentIds.delete(entry.mutation.mutationId));
      return batch;
    });
  }

  /** A rejected field that was edited again is dropped, or "Send again" could undo the later edit. */
  function updateEntries(entries) {
    return runInSeries(() => {
      const updatedEntries = [];
      const supersededEntries = [];
      for (const entry of entries.filter(isQueued)) {
        const remainder =
          entry.state === 'rejected'
            ? omitSupersededFields(entry, getScopeEntries(entry.mutation))
            : entry;
        if (remainder) {
          updatedEntries.push(remainder);
        } else {
          supersededEntries.push(entry);
        }
      }
      return writeEntries(updatedEntries, supersededEntries);
    });
  }

  /** A removed work order keeps them, because its snapshot is no longer updated. */
  function removeAcknowledgedEntries() {
    return runInSeries(() => {
      const { removedWorkOrderIds } = store.getState().serverData;
      return deleteEntries(
        listAcknowledgedEntries().filter(
          ({ mutation }) => !removedWorkOrderIds.includes(mutation.workOrderId),
        ),
      );
    });
  }

  /** They keep their ids, so a server that still has them applies nothing twice. */
  function requeueAcknowledgedEntries() {
    return runInSeries(() =>
      writeEntries(
        listAcknowledgedEntries().map(({ sequence, mutation }) => ({
          sequence,
          state: 'pending',
          mutation,
        })),
      ),
    );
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
    requeueAcknowledgedEntries,
    resendEntries,
    dismissEntries,
    runInSeries,
  };
}

/** Licenses and devices go first: superseding can move one behind an entry that depends on it. */
function compareByPushOrder(a, b) {
  const getRank = entry => (getScope(entry.mutation) === BRANCH_SCOPE ? 0 : 1);
  return getRank(a) - getRank(b) || a.sequence - b.sequence;
}

function keepFirstScopes(entries) {
  const scopes = new Set(entries.map(entry => getScope(entry.mutation)));
  const firstScopes = [...scopes].slice(0, MAX_PUSH_SCOPE_COUNT);
  return entries.filter(entry =>
    firstScopes.includes(getScope(entry.mutation)),
  );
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
