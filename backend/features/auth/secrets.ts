import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { chunk } from 'es-toolkit';

// No 0, 1, I or O, which people mistake for one another.
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const newSecret = () => randomBytes(32).toString('base64url');

/** For random secrets only, which need no slow hash. It is also PKCE's S256. */
export const hashSecret = (secret: string) => hash('sha256', secret, 'base64url');

export const readableCode = (length: number) =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

/** The same seed and form give the same code. */
export function recoveryCodeFrom(seed: string, form = ''): string {
  const bytes = createHmac('sha256', seed).update(form).digest().subarray(0, 20);
  const letters = [...bytes].map((byte) => READABLE[byte % READABLE.length]);
  return chunk(letters, 4)
    .map((group) => group.join(''))
    .join('-');
}

export const hashRecoveryCode = (typed: string) => hashSecret(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));
