// The place slice.
import { createSlice } from '@reduxjs/toolkit';

export const placeSlice = createSlice({ name: 'place', initialState: {}, reducers: {} });
