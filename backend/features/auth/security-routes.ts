import { and, eq, ne } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { accounts, sessions, signInCodes } from '@/database/schema';
import type { Services, SomeHandlers, Viewer } from '@/features/routing';
import { changedMeanwhile, found, invalid, LimitReached } from '@/foundation/problem';
import { isCommonPassword } from './common-passwords';
import { hashPassword, matchesHash } from './hashing';
import { LOCKOUT_MS, withLockout } from './lockout';
import { hashRecoveryCode, newSecret, recoveryCodeFrom } from './secrets';

type Account = typeof accounts.$inferSelect;

/** Changes an account only if its password is still the one that was checked. */
async function update(db: Db, { userId, passwordHash }: Account, values: Partial<Account>) {
  const changed = await db
    .update(accounts)
    .set({ ...values, repeatSeed: null, repeatUntil: null })
    .where(and(eq(accounts.userId, userId), eq(accounts.passwordHash, passwordHash)))
    .returning({ userId: accounts.userId });
  if (changed.length === 0) throw changedMeanwhile();
}

/** What a signed-in person can do with their password. */
export function securityRoutes({ db, events }: Services) {
  const accountOf = async ({ id }: Viewer) =>
    found((await db.select().from(accounts).where(eq(accounts.userId, id)))[0], 'account');

  async function requireAnyOf({ username, passwordHash }: Account, passwords: string[]) {
    const outcome = await withLockout(db, ['password', username, 'profile'], async () => {
      for (const password of passwords) if (await matchesHash(passwordHash, password)) return true;
      return undefined;
    });
    if (outcome === 'wrong') throw invalid({ password: 'wrong_password' });
    if (outcome === 'paused')
      throw new LimitReached(
        'paused',
        'Too many wrong passwords. Try again in 15 minutes.',
        LOCKOUT_MS / 1000,
        'lockout',
      );
  }

  return {
    async changePassword({ viewer, body: { password, newPassword } }) {
      const account = await accountOf(viewer);
      if (isCommonPassword(newPassword, account.username)) throw invalid({ newPassword: 'common_password' });
      // After a lost answer, the new password is already the present one.
      await requireAnyOf(account, [password, newPassword]);
      const passwordHash = await hashPassword(newPassword);
      const ended = await transact(db, async (tx) => {
        await update(tx, account, { passwordHash });
        await tx.delete(signInCodes).where(eq(signInCodes.userId, viewer.id));
        return tx
          .delete(sessions)
          .where(and(eq(sessions.userId, viewer.id), ne(sessions.tokenHash, viewer.sessionHash)))
          .returning();
      });
      for (const { tokenHash } of ended) events.disconnectSession(tokenHash);
    },

    async renewRecoveryCode({ viewer, body }) {
      const account = await accountOf(viewer);
      await requireAnyOf(account, [body.password]);
      const recoveryCode = recoveryCodeFrom(newSecret());
      await update(db, account, { recoveryHash: hashRecoveryCode(recoveryCode) });
      return { recoveryCode };
    },
  } satisfies SomeHandlers;
}
