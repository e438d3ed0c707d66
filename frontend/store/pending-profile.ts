import type { ProfileChanges } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Changes to the profile that the server has yet to answer, oldest first. They are shown over what it last said. */
export const pendingProfile = createSlice({
  name: 'pendingProfile',
  initialState: [] as ProfileChanges[],
  reducers: {
    profileChangeWanted: (state, { payload }: PayloadAction<ProfileChanges>) => void state.push(payload),
    profileChangeSettled: (state) => void state.shift(),
  },
});

export const { profileChangeWanted, profileChangeSettled } = pendingProfile.actions;
