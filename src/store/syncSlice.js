import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    isSyncing: false,
    isSignInRequired: false,
    // Of the last cycle; null if it succeeded.
    errorCode: null,
    uploadingPhotoId: null,
  },
  reducers: {
    updateSyncStatus(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { updateSyncStatus } = syncSlice.actions;
export default syncSlice;
