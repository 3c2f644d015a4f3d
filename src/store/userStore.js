import { combineSlices, configureStore } from '@reduxjs/toolkit';
import deviceSlice from './deviceSlice';
import localDataSlice, { putDrafts, putPreferences } from './localDataSlice';
import outboxSlice, { putEntries } from './outboxSlice';
import serverDataSlice, { putServerData } from './serverDataSlice';
import syncSlice from './syncSlice';

/** Each sign-in gets its own store, so nothing of one user can reach the next. */
export async function loadUserStore(userStorage, user) {
  const store = configureStore({
    reducer: combineSlices(
      deviceSlice,
      localDataSlice,
      outboxSlice,
      serverDataSlice,
      syncSlice,
      {
        signedInUser: () => user,
      },
    ),
    // The development checks walk the whole state on each action, which a full outbox makes slow.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  const [snapshots, cache, entries, drafts, preferences] = await Promise.all(
    ['snapshot', 'cache', 'outbox', 'draft', 'preference'].map(
      userStorage.readRecords,
    ),
  );
  store.dispatch(putServerData({ snapshots, ...cache }));
  // A superseded entry is stored as null until its key is removed.
  store.dispatch(putEntries(Object.values(entries).filter(Boolean)));
  store.dispatch(putDrafts(drafts));
  store.dispatch(putPreferences(preferences));
  return store;
}
