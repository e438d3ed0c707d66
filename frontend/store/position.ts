import type { Point } from '@nightlife/contract/distance';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LocationFault = 'denied' | 'blocked' | 'servicesOff' | 'noFix';

export interface PositionState {
  /** `slow` is still looking, for long enough that the saved city should show meanwhile. */
  status: 'off' | 'looking' | 'slow' | 'found' | 'failed';
  point?: Point;
  fault?: LocationFault;
  /** Location was refused, so the city picker should open. */
  needsChoice?: boolean;
}

export const position = createSlice({
  name: 'position',
  initialState: { status: 'off' } as PositionState,
  reducers: { positionChanged: (_, { payload }: PayloadAction<PositionState>) => payload },
});

export const { positionChanged } = position.actions;
