import { createSlice } from '@reduxjs/toolkit';

export const matchesSlice = createSlice({ name: 'matches', initialState: {}, reducers: {} });
