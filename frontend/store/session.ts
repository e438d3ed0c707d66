import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Farewell = 'underAge' | 'deleted' | 'expired';

interface SessionState {
  loaded: boolean;
  token?: string;
  /** Why the person is back at Welcome, when they did not just sign out. */
  farewell?: Farewell;
}

export const session = createSlice({
  name: 'session',
  initialState: { loaded: false } as SessionState,
  reducers: {
    sessionBegan: (_, { payload }: PayloadAction<string>) => ({ loaded: true, token: payload }),
    sessionEnded: (_, { payload }: PayloadAction<Farewell | undefined>) => ({ loaded: true, farewell: payload }),
  },
});

export const { sessionBegan, sessionEnded } = session.actions;
