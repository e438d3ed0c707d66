import { eq, lte } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { accounts, sessions, signInAttempts, signInCodes } from '@/database/schema';
import { LOCKOUT_MS } from './lockout';
import { hashSecret, newSecret } from './secrets';

export const SESSION_MS = 90 * 24 * 60 * 60_000;
// Long enough to write the recovery code down before pressing Continue.
const CODE_MS = 10 * 60_000;

export async function issueSignInCode(db: Db, userId: string, challenge: string): Promise<string> {
  const code = newSecret();
  await db
    .insert(signInCodes)
    .values({ codeHash: hashSecret(code), userId, challenge, expiresAt: new Date(Date.now() + CODE_MS) });
  return code;
}

/** Returns a session token. A wrong verifier uses the code up too. */
export function redeemSignInCode(db: Db, code: string, verifier: string): Promise<string | undefined> {
  return transact(db, async (tx) => {
    const [issued] = await tx
      .delete(signInCodes)
      .where(eq(signInCodes.codeHash, hashSecret(code)))
      .returning();
    if (!issued || issued.expiresAt.getTime() <= Date.now() || issued.challenge !== hashSecret(verifier))
      return undefined;
    return openSession(tx, issued.userId);
  });
}

export async function openSession(db: Db, userId: string): Promise<string> {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId });
  return token;
}

export async function endAllSessions(tx: Db, userId: string) {
  await tx.delete(signInCodes).where(eq(signInCodes.userId, userId));
  await tx.delete(sessions).where(eq(sessions.userId, userId));
}

export async function forgetExpiredSignIns(db: Db) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
  await db.delete(signInAttempts).where(lte(signInAttempts.createdAt, new Date(Date.now() - LOCKOUT_MS)));
  await db.update(accounts).set({ repeatSeed: null, repeatUntil: null }).where(lte(accounts.repeatUntil, new Date()));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, new Date(Date.now() - SESSION_MS)));
}
