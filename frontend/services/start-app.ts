import * as Linking from 'expo-linking';
import debounce from 'lodash.debounce';
import { restoreLanguage } from '@/locales/i18n';
import { savedRestored, type SavedState } from '@/store/saved';
import { sessionBegan, sessionEnded } from '@/store/session';
import type { Store } from '@/store/store';
import { api } from './api/base';
import { watchConnection } from './connection';
import { forgetSession, restoreSession, storeChangedParts } from './device-storage';
import { handOverToOpener } from './page-address';
import { pushGateway } from './push-gateway';
import { showRefusal } from './refusals';
import { finishSignIn, isSignInLink } from './sign-in';

/** Restores the session and starts what runs for as long as the app does. Returns the function that stops it. */
export function startApp(store: Store): () => void {
  const { dispatch, getState } = store;
  if (handOverToOpener()) return () => {};

  const followLink = async (url: string | null) => {
    if (url && isSignInLink(url)) await dispatch(finishSignIn(url)).catch((error) => dispatch(showRefusal(error)));
  };
  void (async () => {
    const [restored, link] = await Promise.all([restoreSession(), Linking.getInitialURL(), restoreLanguage()]);
    if (restored) {
      dispatch(savedRestored(restored.saved));
      dispatch(sessionBegan(restored.token));
      return;
    }
    await forgetSession();
    await followLink(link);
    if (!getState().session.token) dispatch(sessionEnded());
  })();

  const links = Linking.addEventListener('url', ({ url }) => void followLink(url));
  const stops = [() => links.remove(), mirrorToDevice(store), watchConnection(store)];
  return () => stops.forEach((stop) => stop());
}

/** Keeps the device's copy in step with the store, and wipes it however the session ends. */
function mirrorToDevice(store: Store) {
  let { token } = store.getState().session;
  let stored: SavedState = {};
  const write = debounce(
    () => {
      const { saved } = store.getState();
      if (token) void storeChangedParts(token, saved, stored);
      stored = saved;
    },
    250,
    { leading: true, maxWait: 2000 },
  );

  let seen = stored;
  return store.subscribe(() => {
    const { session, saved } = store.getState();
    const ended = token && !session.token;
    token = session.token;
    if (ended) {
      void forgetSession();
      void pushGateway.unregister();
      store.dispatch(api.util.resetApiState());
    }
    if (saved !== seen) write();
    seen = saved;
  });
}
