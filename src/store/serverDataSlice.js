import { createSlice } from '@reduxjs/toolkit';

/** What the server last sent. Nothing here is edited locally. */
const serverDataSlice = createSlice({
  name: 'serverData',
  initialState: {
    snapshots: {},
    referenceData: null,
    referenceDataHash: null,
    // Work orders that the user can no longer read, kept because they have outbox entries.
    removedWorkOrderIds: [],
    serverClockOffsetMs: 0,
    lastPulledAt: null,
  },
  reducers: {
    putServerData(state, { payload: { snapshots = {}, ...cache } }) {
      for (const [id, snapshot] of Object.entries(snapshots)) {
        // Immer skips a frozen object. Otherwise, it would visit every field of every record.
        state.snapshots[id] = Object.freeze(snapshot);
      }
      Object.assign(state, cache);
    },
    removeSnapshots(state, { payload: workOrderIds }) {
      for (const workOrderId of workOrderIds) {
        delete state.snapshots[workOrderId];
      }
    },
  },
});

export const { putServerData, removeSnapshots } = serverDataSlice.actions;
export default serverDataSlice;
