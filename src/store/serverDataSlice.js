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
    putServerData(state, { payload: { snapshots, ...cache } }) {
      Object.assign(state.snapshots, snapshots);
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
