import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { pullChanges } from '../../api/syncApi';
import { BRANCH_SCOPE, isUnsent } from '../../core/outboxRules';
import { removeDrafts } from '../../store/localDataSlice';
import { selectScopeEntries } from '../../store/outboxSelectors';
import { putServerData, removeSnapshots } from '../../store/serverDataSlice';

// A timeout selects the next limits. One snapshot cannot be split, so it gets more time instead.
const PAGE_LIMITS = [
  { pageSize: 50, timeoutMs: REQUEST_TIMEOUT_MS },
  { pageSize: 5, timeoutMs: REQUEST_TIMEOUT_MS },
  { pageSize: 1, timeoutMs: 60000 },
];

export function createPuller({ api, store, userStorage, outbox }) {
  // One element per open screen, so an id can repeat.
  const watchedIds = [];
  let pageLimitIndex = 0;

  function buildRequest() {
    const state = store.getState();
    const snapshots = Object.values(state.serverData.snapshots);
    const editedIds = Object.keys(state.outbox.entriesByScope).filter(
      scope => scope !== BRANCH_SCOPE,
    );
    return {
      knownVersions: Object.fromEntries(
        snapshots.map(({ id, version }) => [id, version]),
      ),
      requestedWorkOrderIds: [...new Set([...watchedIds, ...editedIds])],
      referenceDataHash: state.serverData.referenceDataHash,
    };
  }

  async function fetchPage(request) {
    const { pageSize, timeoutMs } = PAGE_LIMITS[pageLimitIndex];
    try {
      return await pullChanges(api, { ...request, pageSize }, timeoutMs);
    } catch (error) {
      if (error.code === 'timeout') {
        pageLimitIndex = Math.min(pageLimitIndex + 1, PAGE_LIMITS.length - 1);
      }
      throw error;
    }
  }

  async function writeCache(cache) {
    await userStorage.writeRecords('cache', cache);
    store.dispatch(putServerData(cache));
  }

  async function storePage({
    snapshots,
    referenceData,
    referenceDataHash,
    serverTime,
  }) {
    // Before the snapshots, which refer to the reference data.
    await writeCache({
      serverClockOffsetMs: Date.parse(serverTime) - Date.now(),
      ...(referenceData && { referenceData, referenceDataHash }),
    });
    const snapshotsById = Object.fromEntries(
      snapshots.map(snapshot => [snapshot.id, snapshot]),
    );
    await userStorage.writeRecords('snapshot', snapshotsById);
    store.dispatch(putServerData({ snapshots: snapshotsById }));
  }

  /** Removes the work orders that the server no longer sends, except those with unsent entries. */
  async function removeWorkOrders(removedIds, requestedIds) {
    const state = store.getState();
    const storedIds = removedIds.filter(id => state.serverData.snapshots[id]);
    const hasUnsentEntries = id => selectScopeEntries(state, id).some(isUnsent);
    // A work order opened during the pull was not requested, so its absence says nothing.
    const isNewlyWatched = id =>
      watchedIds.includes(id) && !requestedIds.includes(id);

    const deletedIds = storedIds.filter(
      id => !hasUnsentEntries(id) && !isNewlyWatched(id),
    );
    await userStorage.removeRecords('snapshot', deletedIds);
    store.dispatch(removeSnapshots(deletedIds));
    await writeCache({
      removedWorkOrderIds: storedIds.filter(
        id => hasUnsentEntries(id) && requestedIds.includes(id),
      ),
    });
  }

  async function removeOrphanedDrafts() {
    const state = store.getState();
    const orphanedIds = Object.keys(state.localData.drafts).filter(
      id => !state.serverData.snapshots[id] && !state.outbox.entriesByScope[id],
    );
    await userStorage.removeRecords('draft', orphanedIds);
    store.dispatch(removeDrafts(orphanedIds));
  }

  async function pullSnapshots() {
    let request;
    let page;
    do {
      request = buildRequest();
      page = await fetchPage(request);
      await storePage(page);
    } while (page.hasMore);
    pageLimitIndex = Math.max(pageLimitIndex - 1, 0);

    await outbox.runInSeries(() =>
      removeWorkOrders(page.removedWorkOrderIds, request.requestedWorkOrderIds),
    );
    // Only now do the stored snapshots include the acknowledged mutations.
    await outbox.removeAcknowledgedEntries();
    await removeOrphanedDrafts();
    await writeCache({ lastPulledAt: page.serverTime });
  }

  /** Includes a work order in every pull until the returned function is called. */
  function watchWorkOrder(workOrderId) {
    watchedIds.push(workOrderId);
    return () => {
      watchedIds.splice(watchedIds.indexOf(workOrderId), 1);
    };
  }

  return { pullSnapshots, watchWorkOrder };
}
