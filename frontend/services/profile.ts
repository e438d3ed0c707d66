import type { Me, ProfileChanges } from '@nightlife/contract';
import { profileEdited } from '@/store/saved';
import type { Thunk } from '@/store/store';
import { accountApi } from './api/account';
import { showRefusal } from './refusals';

export type Preferences = Partial<Pick<Me, 'cityId' | 'universityId' | 'locationEnabled' | 'alerts'>> & ProfileChanges;

let lastSave: Promise<unknown> = Promise.resolve();

/** Shows a change at once, and takes it back with a message if the server refuses. Changes are sent in order. */
export const savePreferences =
  (changes: Preferences, { quietly = false } = {}): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const {
      saved: { me: before },
      session,
    } = getState();
    dispatch(profileEdited(changes));
    return (lastSave = lastSave.then(async () => {
      if (getState().session.token !== session.token) return;
      const { error } = await dispatch(accountApi.endpoints.updateMe.initiate(changes));
      if (!error || quietly || !before || getState().session.token !== session.token) return;
      dispatch(profileEdited(before));
      dispatch(showRefusal(error));
    }));
  };
