import type { Me, ProfileChanges } from '@nightlife/contract';
import { createSelector } from '@reduxjs/toolkit';
import { profileChangeSettled, profileChangeWanted } from '@/store/pending-profile';
import type { RootState, Thunk } from '@/store/store';
import { accountApi } from './api/account';
import { showRefusal } from './refusals';

const selectAnswer = accountApi.endpoints.me.select();

export const selectMe = createSelector(
  [(state: RootState) => selectAnswer(state).data, (state: RootState) => state.pendingProfile],
  (me, pending) =>
    me &&
    pending.reduce<Me>(
      (shown, changes) => ({ ...shown, ...changes, alerts: { ...shown.alerts, ...changes.alerts } }),
      me,
    ),
);

let lastSave: Promise<unknown> = Promise.resolve();

/** Shows a change until the server has answered, so a refusal has nothing to undo. Changes are sent in order. */
export const savePreferences =
  (changes: ProfileChanges, { quietly = false } = {}): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const { token } = getState().session;
    const isSameSession = () => getState().session.token === token;
    dispatch(profileChangeWanted(changes));
    return (lastSave = lastSave.then(async () => {
      if (!isSameSession()) return;
      const { error } = await dispatch(accountApi.endpoints.updateMe.initiate({ body: changes }));
      if (!isSameSession()) return;
      dispatch(profileChangeSettled());
      if (error && !quietly) dispatch(showRefusal(error));
    }));
  };
