import type { City, Me, Pin, Today } from '@nightlife/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '@/services/api/account';
import { catalogApi } from '@/services/api/catalog';
import { nightsApi } from '@/services/api/nights';

export interface SavedToday {
  today: Today;
  /** Whether it was ordered from a position. The position itself is not kept. */
  located: boolean;
  loadedAt: number;
}

/** The answers that are kept on the device, so that the app opens at once and works offline. */
export interface SavedState {
  me?: Me;
  cities?: City[];
  pins?: Pin[];
  lastToday?: SavedToday;
}

const { me, updateMe, becomeOrganizer } = accountApi.endpoints;

export const saved = createSlice({
  name: 'saved',
  initialState: {} as SavedState,
  reducers: {
    savedRestored: (_, { payload }: PayloadAction<SavedState>) => payload,
    todayLoaded: (state, { payload }: PayloadAction<SavedToday>) => ({ ...state, lastToday: payload }),
    profileEdited: (state, { payload }: PayloadAction<Partial<Me>>) =>
      void (state.me && Object.assign(state.me, payload)),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        isAnyOf(me.matchFulfilled, updateMe.matchFulfilled, becomeOrganizer.matchFulfilled),
        (state, { payload }) => void (state.me = payload),
      )
      .addMatcher(catalogApi.endpoints.cities.matchFulfilled, (state, { payload }) => void (state.cities = payload))
      .addMatcher(nightsApi.endpoints.pins.matchFulfilled, (state, { payload }) => void (state.pins = payload)),
});

export const { savedRestored, todayLoaded, profileEdited } = saved.actions;
