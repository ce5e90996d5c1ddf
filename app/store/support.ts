// The support slice.
import { createSlice } from '@reduxjs/toolkit';

export const supportSlice = createSlice({ name: 'support', initialState: {}, reducers: {} });

export const selectHasUnreadReply = (_state: object): boolean => false;
