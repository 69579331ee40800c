import { createSlice } from '@reduxjs/toolkit';

export const planSlice = createSlice({ name: 'plan', initialState: {}, reducers: {} });
