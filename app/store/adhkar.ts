// The adhkar slice.
import { createSlice } from '@reduxjs/toolkit';

export const adhkarSlice = createSlice({ name: 'adhkar', initialState: {}, reducers: {} });
