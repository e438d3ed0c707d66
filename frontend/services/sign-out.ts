import { sessionEnded } from '@/store/session';
import type { Thunk } from '@/store/store';
import { onReturnToApp } from './connection';
import { showPath } from './page-address';
import { readSecret, removeSecret, writeSecret } from './secrets';
import { apiUrl } from './server-address';

// The tokens of sessions that are over on this device and that the server may still honour.
const UNENDED = 'unended-sessions';
const RETRY_MS = 5000;
const TIMEOUT_MS = 10_000;

const readUnended = async () => (await readSecret(UNENDED).catch(() => null))?.split(' ') ?? [];
const storeUnended = (tokens: string[]) =>
  tokens.length > 0 ? writeSecret(UNENDED, tokens.join(' ')) : removeSecret(UNENDED);

/** Whether the server itself said that the session is over. A network's sign-in portal answers 200. */
async function endOnServer(token: string): Promise<boolean> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(apiUrl('DELETE /auth/session'), {
    method: 'DELETE',
    headers,
    signal: timeout.signal,
  }).catch(() => undefined);
  clearTimeout(timer);
  return response?.status === 204 || response?.status === 401;
}

let retry: ReturnType<typeof setTimeout> | undefined;

async function endUnended() {
  for (const token of await readUnended())
    if (await endOnServer(token)) await storeUnended((await readUnended()).filter((other) => other !== token));
  const left = await readUnended();
  clearTimeout(retry);
  if (left.length > 0) retry = setTimeout(endUnended, RETRY_MS);
}

/** Signs out here at once, and on the server at the next chance. */
export const signOut = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const token = getState().session.token!;
  // A device that cannot store it must still be able to sign out.
  await storeUnended([...(await readUnended()), token]).catch(() => void endOnServer(token));
  dispatch(sessionEnded());
  showPath('/');
  await endUnended();
};

/** Finishes the sign-outs of earlier runs of the app. Returns the function that stops it. */
export function finishSignOuts(): () => void {
  void endUnended();
  const stop = onReturnToApp(endUnended);
  return () => {
    stop();
    clearTimeout(retry);
  };
}
