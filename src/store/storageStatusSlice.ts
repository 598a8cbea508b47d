import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasWriteFailed: false, hasUnreadableValue: false },
  reducers: {
    setWriteFailed(status, { payload: hasWriteFailed }: PayloadAction<boolean>) {
      status.hasWriteFailed = hasWriteFailed;
    },
    /** The persistence middleware reacts by writing the unsaved values again. */
    retryStorageWrite(status) {
      status.hasWriteFailed = false;
    },
  },
});

export const { setWriteFailed, retryStorageWrite } = storageStatusSlice.actions;
