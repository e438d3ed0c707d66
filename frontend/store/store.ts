import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '@/services/api/base';
import { counts } from './counts';
import { filters } from './filters';
import { notices } from './notices';
import { pendingMarks } from './pending-marks';
import { pendingProfile } from './pending-profile';
import { position } from './position';
import { session, sessionEnded } from './session';

const slices = combineSlices(api, counts, filters, notices, pendingMarks, pendingProfile, position, session);
export type RootState = ReturnType<typeof slices>;

export const createStore = () =>
  configureStore({
    // Nothing of one account is left for the next.
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(sessionEnded.match(action) ? undefined : state, action),
    middleware: (defaults) => defaults().concat(api.middleware),
  });

export type Store = ReturnType<typeof createStore>;
export type Dispatch = Store['dispatch'];
export type Thunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
