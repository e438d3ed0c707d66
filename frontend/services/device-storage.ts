import { SESSION_KEY } from '@nightlife/contract/vocabulary';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSecret, removeSecret, writeSecret } from './secrets';

const PREFIX = 'saved:';

// Named after the session, so that one account can never read another's, even if clearing them failed.
const keyOf = (token: string, part: string) =>
  `${PREFIX}${bytesToHex(sha256(utf8ToBytes(token))).slice(0, 16)}:${part}`;

export const storeToken = (token: string) => writeSecret(SESSION_KEY, token);

/** A token that cannot be read is no token. */
export const restoreToken = () => readSecret(SESSION_KEY).catch(() => null);

/** A copy that cannot be read is no copy. */
export const readPart = (token: string, part: string): Promise<unknown> =>
  AsyncStorage.getItem(keyOf(token, part))
    .then((json) => JSON.parse(json ?? 'null') as unknown)
    .catch(() => null);

/** A device that is full keeps its older copy. */
export const writePart = (token: string, part: string, json: string) =>
  AsyncStorage.setItem(keyOf(token, part), json).catch(() => {});

export async function forgetSession() {
  const clearSaved = async () =>
    AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
  await Promise.allSettled([removeSecret(SESSION_KEY), clearSaved()]);
}
