import { createSlice } from '@reduxjs/toolkit';

/** What exists only on this phone, besides the outbox. */
const localDataSlice = createSlice({
  name: 'localData',
  initialState: {
    // Site form text that is not valid yet, by work order id and field name.
    drafts: {},
    preferences: {},
    // The URIs of the photo files on this phone, by file name.
    photoUris: {},
  },
  reducers: {
    putDrafts(state, { payload }) {
      Object.assign(state.drafts, payload);
    },
    removeDrafts(state, { payload: workOrderIds }) {
      for (const workOrderId of workOrderIds) {
        delete state.drafts[workOrderId];
      }
    },
    putPreferences(state, { payload }) {
      Object.assign(state.preferences, payload);
    },
    putPhotoUris(state, { payload }) {
      Object.assign(state.photoUris, payload);
    },
  },
});

export const { putDrafts, removeDrafts, putPreferences, putPhotoUris } =
  localDataSlice.actions;
export default localDataSlice;
