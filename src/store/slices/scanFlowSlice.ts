import { createSlice } from '@reduxjs/toolkit';

export const scanFlowSlice = createSlice({ name: 'scanFlow', initialState: {}, reducers: {} });
