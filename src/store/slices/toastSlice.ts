import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  tone: 'success' | 'info' | 'error';
  title: string;
  message?: string;
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    toastDismissed: () => initialState,
  },
  selectors: {
    selectToast: state => state.current,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
