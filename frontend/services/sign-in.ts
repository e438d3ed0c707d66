import type { SignInRequest } from '@nightlife/contract';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { getRandomBytes } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { i18n } from '@/locales/i18n';
import { sessionBegan } from '@/store/session';
import type { Thunk } from '@/store/store';
import { accountApi } from './api/account';
import { storeToken } from './device-storage';
import { currentPath, leaveFor, showPath } from './page-address';
import { readSecret, removeSecret, writeSecret } from './secrets';
import { apiUrl } from './server-address';

const ATTEMPT = 'sign-in-attempt';

/** Kept on the device, because the system may end the app while the person is on the hosted page. */
interface Attempt {
  state: string;
  verifier: string;
  path: string;
}

const randomText = () => bytesToHex(getRandomBytes(32));
const challengeFor = (verifier: string) =>
  fromByteArray(sha256(utf8ToBytes(verifier)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');

export const isSignInLink = (url: string) => /\/auth\/?\?/.test(url);

/** Opens the hosted page. Rejects if the server cannot be reached. */
export const beginSignIn = (): Thunk<Promise<void>> => async (dispatch) => {
  await dispatch(accountApi.endpoints.checkHealth.initiate()).unwrap();
  const attempt: Attempt = { state: randomText(), verifier: randomText(), path: currentPath() };
  await writeSecret(ATTEMPT, JSON.stringify(attempt));

  const returnTo = createURL('auth');
  const request: SignInRequest = {
    redirect_uri: returnTo,
    state: attempt.state,
    code_challenge: challengeFor(attempt.verifier),
    lang: i18n.language,
  };
  const page = `${apiUrl('GET /auth/sign-in')}?${new URLSearchParams(request)}`;
  // Where pop-ups are blocked, the page opens in place and the app starts again at the link that it sends back.
  const result = await openAuthSessionAsync(page, returnTo).catch(() => leaveFor(page));
  if (result?.type === 'success') await dispatch(finishSignIn(result.url));
};

let finished: string | undefined;

/** Android may deliver the link as an event, as the browser's result, or both. It is used once. */
export const finishSignIn =
  (link: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const params = new URL(link).searchParams;
    const attempt = JSON.parse((await readSecret(ATTEMPT)) ?? 'null') as Attempt | null;
    if (!attempt || params.get('state') !== attempt.state || finished === attempt.state) return;
    finished = attempt.state;
    await removeSecret(ATTEMPT);
    showPath(attempt.path);

    const grant = { code: params.get('code') ?? '', codeVerifier: attempt.verifier };
    const { token } = await dispatch(
      accountApi.endpoints.openSession.initiate({ body: grant }, { track: false }),
    ).unwrap();
    await storeToken(token);
    dispatch(sessionBegan(token));
  };
