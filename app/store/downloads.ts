// The downloads slice.
import { createSlice } from '@reduxjs/toolkit';

export const downloadsSlice = createSlice({ name: 'downloads', initialState: {}, reducers: {} });
