import { createSlice } from '@reduxjs/toolkit';

import { userChanged } from './sessionSlice';

const initialStatus = {
  isLoaded: false,
  pendingCount: 0,
  failedEntries: [],
  errorCode: null,
  upload: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { ...initialStatus, isOnline: true },
  reducers: {
    engineUpdated: (state, { payload }) => ({ ...state, ...payload.status }),
    connectivityChanged: (state, { payload: isOnline }) => ({ ...state, isOnline }),
    uploadProgressed: (state, { payload: upload }) => ({ ...state, upload }),
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state) => ({ ...state, ...initialStatus })),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsLoaded: (state) => state.isLoaded,
    selectPendingCount: (state) => state.pendingCount,
    selectFailedEntries: (state) => state.failedEntries,
    selectSyncErrorCode: (state) => state.errorCode,
    selectUploadFraction: ({ upload }, attachmentId) =>
      upload?.attachmentId === attachmentId ? upload.fraction : null,
  },
});

export const { engineUpdated, connectivityChanged, uploadProgressed } = syncSlice.actions;
export const {
  selectIsOnline,
  selectIsLoaded,
  selectPendingCount,
  selectFailedEntries,
  selectSyncErrorCode,
  selectUploadFraction,
} = syncSlice.selectors;
