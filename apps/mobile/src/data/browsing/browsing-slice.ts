import { createSlice } from '@reduxjs/toolkit';

export const browsingSlice = createSlice({ name: 'browsing', initialState: {}, reducers: {} });
