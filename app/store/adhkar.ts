// Today's tap counts, and the administrator's changes to the bundled adhkar.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Dhikr } from '@deaf-quran/core/adhkar/dhikr';

import type { AppThunk } from './store';

interface AdhkarState {
  changes: Dhikr[];
  /** The phone's date on which `counts` were made. On any other, every count is 0. */
  day: string;
  /** By dhikr id. They stay on this device. */
  counts: Record<string, number>;
}

const initialState: AdhkarState = { changes: [], day: '', counts: {} };
const NO_COUNTS: AdhkarState['counts'] = {};

export const adhkarSlice = createSlice({
  name: 'adhkar',
  initialState,
  reducers: {
    adhkarChangesFetched: (state, { payload }: PayloadAction<Dhikr[]>) => {
      state.changes = payload;
    },
    dhikrCountSet: (state, { payload }: PayloadAction<{ id: string; day: string; count: number }>) => {
      if (state.day !== payload.day) Object.assign(state, { day: payload.day, counts: {} });
      state.counts[payload.id] = payload.count;
    },
  },
  selectors: {
    selectAdhkarChanges: (state) => state.changes,
    selectDhikrCounts: (state, day: string) => (state.day === day ? state.counts : NO_COUNTS),
  },
});

export const { adhkarChangesFetched, dhikrCountSet } = adhkarSlice.actions;
export const { selectAdhkarChanges, selectDhikrCounts } = adhkarSlice.selectors;

/** Adds one tap, unless the dhikr was already complete. */
export const dhikrCounted =
  ({ id, repeat }: Pick<Dhikr, 'id' | 'repeat'>, day: string): AppThunk<'counted' | 'finished' | 'ignored'> =>
  (dispatch, getState) => {
    const count = (selectDhikrCounts(getState(), day)[id] ?? 0) + 1;
    if (count > repeat) return 'ignored';
    dispatch(dhikrCountSet({ id, day, count }));
    return count === repeat ? 'finished' : 'counted';
  };
