// Whether the saved state has been read. Never saved.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** After "failed" nothing is written until a retry succeeds. */
export type StorageStatus = 'loading' | 'failed' | 'ready';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: 'loading' as StorageStatus,
  reducers: { storageStatusChanged: (_state, { payload }: PayloadAction<StorageStatus>) => payload },
  selectors: { selectStorageStatus: (state) => state },
});

export const { storageStatusChanged } = storageStatusSlice.actions;
export const { selectStorageStatus } = storageStatusSlice.selectors;
