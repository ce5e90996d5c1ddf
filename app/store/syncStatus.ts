// How sync is going, for the Account screen. Never saved.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { unsentCount } from '@deaf-quran/core/sync/shelf';

import { type LibraryState, shelfOf } from './librarySlice';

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

/** What the Account screen shows. Compare it shallowly. */
export function selectSyncStatus({
  library,
  syncStatus,
}: {
  library: LibraryState;
  syncStatus: SyncActivity;
}) {
  const shelf = shelfOf(library);
  return {
    phase: syncStatus.phase,
    unsent: unsentCount(shelf),
    syncedAt: Math.max(syncStatus.checkedAt ?? 0, shelf.syncedAt ?? 0) || null,
  };
}
