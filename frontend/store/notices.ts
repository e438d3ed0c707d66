import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NoticesState {
  /** Whether the server failed to answer the last request. The system's own flag can stick, so it only prompts a check. */
  offline: boolean;
  toast?: { text: string };
}

export const notices = createSlice({
  name: 'notices',
  initialState: { offline: false } as NoticesState,
  reducers: {
    offlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.offline = payload),
    toastShown: (state, { payload }: PayloadAction<string>) => void (state.toast = { text: payload }),
    toastHidden: (state) => void (state.toast = undefined),
  },
});

export const { offlineChanged, toastShown, toastHidden } = notices.actions;
