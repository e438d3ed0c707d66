import { and, eq, gt } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { signInAttempts } from '@/database/schema';
import { hashSecret } from './secrets';

export const LOCKOUT_MS = 15 * 60_000;
const ALLOWED_FAILURES = 10;

/** Runs `guess` unless ten at the same thing from the same place have failed lately. A guess that returns nothing is a failure. */
export async function withLockout<Result>(
  db: Db,
  attempt: [secret: 'password' | 'recovery code', username: string, from: string],
  guess: () => Promise<Result | undefined>,
): Promise<Result | 'paused' | 'wrong'> {
  const source = hashSecret(attempt.join(' '));
  // Counted before it is checked, so that guesses sent together cannot outrun the limit.
  const counted = await transact(db, async (tx) => {
    await lockNamed(tx, source);
    const recent = and(
      eq(signInAttempts.source, source),
      gt(signInAttempts.createdAt, new Date(Date.now() - LOCKOUT_MS)),
    );
    if ((await tx.$count(signInAttempts, recent)) >= ALLOWED_FAILURES) return undefined;
    return only(await tx.insert(signInAttempts).values({ source }).returning());
  });
  if (!counted) return 'paused';

  const result = await guess().catch(async (error: unknown) => {
    // It was never checked, so it is no failure.
    await db.delete(signInAttempts).where(eq(signInAttempts.id, counted.id));
    throw error;
  });
  if (result === undefined) return 'wrong';
  await db.delete(signInAttempts).where(eq(signInAttempts.source, source));
  return result;
}
