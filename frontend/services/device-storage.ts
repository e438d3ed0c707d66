import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedState } from '@/store/saved';
import { readSecret, removeSecret, writeSecret } from './secrets';

const TOKEN = 'session-token';
const PARTS = ['me', 'cities', 'pins', 'lastToday'] as const satisfies (keyof SavedState)[];
const PREFIX = 'saved:';

// Named after the session, so that one account can never read another's, even if clearing them failed.
const keyOf = (token: string, part: string) =>
  `${PREFIX}${bytesToHex(sha256(utf8ToBytes(token))).slice(0, 16)}:${part}`;

export const storeToken = (token: string) => writeSecret(TOKEN, token);

/** A token that cannot be read is no token, and a copy that cannot be read is no copy. */
export async function restoreSession(): Promise<{ token: string; saved: SavedState } | undefined> {
  const token = await readSecret(TOKEN).catch(() => null);
  if (!token) return undefined;
  const read = (part: string) =>
    AsyncStorage.getItem(keyOf(token, part))
      .then((json) => [part, JSON.parse(json ?? 'null') ?? undefined])
      .catch(() => [part]);
  return { token, saved: Object.fromEntries(await Promise.all(PARTS.map(read))) };
}

export function storeChangedParts(token: string, saved: SavedState, before: SavedState) {
  const changed = PARTS.filter((part) => saved[part] && saved[part] !== before[part]);
  return Promise.allSettled(
    changed.map((part) => AsyncStorage.setItem(keyOf(token, part), JSON.stringify(saved[part]))),
  );
}

export async function forgetSession() {
  const clearSaved = async () =>
    AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
  await Promise.allSettled([removeSecret(TOKEN), clearSaved()]);
}
