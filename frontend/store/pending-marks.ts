import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the person last tapped for each occurrence, until the server has answered. */
export const pendingMarks = createSlice({
  name: 'pendingMarks',
  initialState: {} as Record<string, boolean>,
  reducers: {
    markWanted: (state, { payload }: PayloadAction<{ key: string; going: boolean }>) =>
      void (state[payload.key] = payload.going),
    markSettled: (state, { payload }: PayloadAction<string>) => void delete state[payload],
  },
});

export const { markWanted, markSettled } = pendingMarks.actions;
