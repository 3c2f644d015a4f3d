import { createSlice } from '@reduxjs/toolkit';

export const DISCONNECTED = {
  /** @type {'disconnected' | 'connecting' | 'connected'} */
  status: 'disconnected',
  batteryPct: null,
  // Whether the device has reported a running treatment on this connection.
  isTreating: false,
};

/** The state of each Bluetooth connection, by device id. Samples never pass through the store. */
const deviceSlice = createSlice({
  name: 'devices',
  initialState: {},
  reducers: {
    updateConnection(state, { payload: { deviceId, ...changes } }) {
      state[deviceId] ??= { ...DISCONNECTED };
      Object.assign(state[deviceId], changes);
    },
  },
});

export const { updateConnection } = deviceSlice.actions;
export default deviceSlice;
