// How sync is going, for the Account screen. Never saved.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncActivity {
  phase: 'idle' | 'syncing' | 'offline' | 'problem';
  /** When the server last confirmed that nothing had changed, by the phone's clock. */
  checkedAt: number | null;
}

const initialState: SyncActivity = { phase: 'idle', checkedAt: null };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncActivityChanged: (state, { payload }: PayloadAction<Partial<SyncActivity>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { syncActivityChanged } = syncStatusSlice.actions;
