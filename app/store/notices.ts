// Short captions that pages and tasks show above every screen, one at a time. Never saved.
import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { IconName } from '../theme/icons';

import { signedIn, signedOut } from './session';

export interface Notice {
  icon: IconName;
  text: string;
  /** Dispatched when the user taps Undo. */
  undo?: UnknownAction;
  /** Stays until it is closed, for news that must not be missed. */
  sticky?: boolean;
  /** About the present user, so it goes when someone signs in or out. */
  personal?: boolean;
}

interface NoticesState {
  /** The first is on screen. */
  queue: Notice[];
  /** The height of the controls at the foot of the screen, where they are taller than a tab bar. */
  clearance: number;
}

const initialState: NoticesState = { queue: [], clearance: 0 };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: (state, { payload }: PayloadAction<Notice>) => {
      // A new caption shows at once. A passing one makes way; a sticky one comes back after it.
      state.queue = [payload, ...state.queue.filter(({ sticky, text }) => sticky && text !== payload.text)];
    },
    clearanceChanged: (state, { payload }: PayloadAction<number>) => {
      state.clearance = payload;
    },
    noticeClosed: (state) => {
      state.queue.shift();
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), (state) => {
      state.queue = state.queue.filter(({ personal }) => !personal);
    }),
  selectors: { selectNotice: (state) => state.queue[0], selectClearance: (state) => state.clearance },
});

export const { noticeShown, noticeClosed, clearanceChanged } = noticesSlice.actions;
export const { selectNotice, selectClearance } = noticesSlice.selectors;
