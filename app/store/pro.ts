// The pro slice.
import { createSlice } from '@reduxjs/toolkit';

export const proSlice = createSlice({ name: 'pro', initialState: {}, reducers: {} });
