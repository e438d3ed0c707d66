import { hash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, I or O, which people mistake for one another.
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const newSecret = () => randomBytes(32).toString('base64url');

/** For random secrets only, which need no slow hash. It is also PKCE's S256. */
export const hashSecret = (secret: string) => hash('sha256', secret, 'base64url');

export const readableCode = (length: number) =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

export const newRecoveryCode = () => Array.from({ length: 5 }, () => readableCode(4)).join('-');

export const hashRecoveryCode = (typed: string) => hashSecret(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));
