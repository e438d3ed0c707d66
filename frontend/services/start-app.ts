import * as Linking from 'expo-linking';
import { restoreLanguage } from '@/locales/i18n';
import { sessionBegan, sessionEnded } from '@/store/session';
import type { Store } from '@/store/store';
import { accountApi } from './api/account';
import { api } from './api/base';
import { catalogApi } from './api/catalog';
import { watchConnection } from './connection';
import { keepCopy, restoreCopy } from './device-copy';
import { forgetSession, restoreToken } from './device-storage';
import { dropInAppPrefix, handOverToOpener } from './page-address';
import { pushGateway } from './push-gateway';
import { showRefusal } from './refusals';
import { watchReleases } from './releases';
import { finishSignIn, isSignInLink } from './sign-in';
import { finishSignOuts } from './sign-out';

/** Restores the session and starts what runs for as long as the app does. Returns the function that stops it. */
export function startApp(store: Store): () => void {
  const { dispatch, getState } = store;
  if (handOverToOpener()) return () => {};
  dropInAppPrefix();

  const followLink = async (url: string | null) => {
    if (url && isSignInLink(url)) await dispatch(finishSignIn(url)).catch((error) => dispatch(showRefusal(error)));
  };
  void (async () => {
    const [token, link] = await Promise.all([restoreToken(), Linking.getInitialURL(), restoreLanguage()]);
    if (token) {
      await dispatch(restoreCopy(token));
      dispatch(sessionBegan(token));
      dispatch(accountApi.util.prefetch('me', undefined, { force: true }));
      dispatch(catalogApi.util.prefetch('cities', undefined, { force: true }));
      return;
    }
    await forgetSession();
    await followLink(link);
    if (!getState().session.token) dispatch(sessionEnded());
  })();

  const links = Linking.addEventListener('url', ({ url }) => void followLink(url));
  const stops = [
    () => links.remove(),
    keepCopy(store),
    cleanUpAfterSessions(store),
    watchConnection(store),
    finishSignOuts(),
    watchReleases(),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Wipes what a session left behind, however it ends. */
function cleanUpAfterSessions(store: Store) {
  let { token } = store.getState().session;
  return store.subscribe(() => {
    const ended = token && !store.getState().session.token;
    ({ token } = store.getState().session);
    if (!ended) return;
    void forgetSession();
    void pushGateway.unregister();
    store.dispatch(api.util.resetApiState());
  });
}
