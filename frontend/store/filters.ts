import type { NightType } from '@nightlife/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Filters {
  going: boolean;
  friendsGoing: boolean;
  myUniversity: boolean;
  types: NightType[];
}

const NONE: Filters = { going: false, friendsGoing: false, myUniversity: false, types: [] };

/** The chips, which Today and the map share. */
export const filters = createSlice({
  name: 'filters',
  initialState: NONE,
  reducers: {
    filtersChanged: (state, { payload }: PayloadAction<Partial<Filters>>) => ({ ...state, ...payload }),
    filtersCleared: () => NONE,
  },
});

export const { filtersChanged, filtersCleared } = filters.actions;
