import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Store } from '@/store/store';
import { accountApi } from './api/account';
import { api, TOPICS } from './api/base';
import { asRefusal } from './refusals';

const RECHECK_MS = 3000;

export const checkServer = () => accountApi.endpoints.checkHealth.initiate(undefined, { track: false });

export const refreshEverything = () => api.util.invalidateTags([...TOPICS]);

export function onReturnToApp(handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && handler());
  return () => subscription.remove();
}

/** While offline, keeps asking the server. When it answers, or the person returns to the app, reloads what is shown. */
export function watchConnection({ dispatch, getState, subscribe }: Store): () => void {
  let offline = false;
  let checking = false;
  const check = async () => {
    if (checking) return;
    checking = true;
    await dispatch(checkServer());
    checking = false;
  };

  const timer = setInterval(() => offline && AppState.currentState !== 'background' && void check(), RECHECK_MS);
  let lastNetwork: NetworkState | undefined;
  const network = addNetworkStateListener((state) => {
    // Android reports every change of signal strength.
    if (!shallowEqual(state, lastNetwork)) void dispatch(checkServer());
    lastNetwork = state;
  });
  const stopReturns = onReturnToApp(() => dispatch(refreshEverything()));
  const unsubscribe = subscribe(() => {
    const backOnline = offline && !getState().notices.offline;
    offline = getState().notices.offline;
    if (backOnline) dispatch(refreshEverything());
  });

  return () => {
    clearInterval(timer);
    network.remove();
    stopReturns();
    unsubscribe();
  };
}

const MOST_ATTEMPTS = 3;

/** Sends a change that is safe to repeat until the server answers it, since no answer does not mean that it failed. */
export async function untilAnswered<Outcome extends { error?: unknown }>(
  store: Pick<Store, 'getState' | 'subscribe'>,
  send: () => Promise<Outcome>,
  stillWanted: () => boolean,
): Promise<Outcome> {
  for (let attempt = 1; ; attempt++) {
    const outcome = await send();
    if (attempt === MOST_ATTEMPTS || asRefusal(outcome.error).code !== 'offline') return outcome;
    await new Promise<void>((resume) => {
      const check = () => void (store.getState().notices.offline || (stop(), resume()));
      const stop = store.subscribe(check);
      check();
    });
    if (!stillWanted()) return outcome;
  }
}
