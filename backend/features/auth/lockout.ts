import { and, eq, gt } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { signInAttempts } from '@/database/schema';
import { hashSecret } from './secrets';

export const LOCKOUT_MS = 15 * 60_000;
const ALLOWED_FAILURES = 10;

/** Runs `guess` unless this username is paused at this address. A guess that returns nothing is a failure. */
export async function withLockout<Result>(
  db: Db,
  username: string,
  address: string,
  guess: () => Promise<Result | undefined>,
): Promise<Result | 'paused' | 'wrong'> {
  const source = hashSecret(`${username} ${address}`);
  // Counted before it is checked, so that guesses sent together cannot outrun the limit.
  const allowed = await transact(db, async (tx) => {
    await lockNamed(tx, source);
    const recent = and(
      eq(signInAttempts.source, source),
      gt(signInAttempts.createdAt, new Date(Date.now() - LOCKOUT_MS)),
    );
    if ((await tx.$count(signInAttempts, recent)) >= ALLOWED_FAILURES) return false;
    await tx.insert(signInAttempts).values({ source });
    return true;
  });
  if (!allowed) return 'paused';

  const result = await guess();
  if (result === undefined) return 'wrong';
  await db.delete(signInAttempts).where(eq(signInAttempts.source, source));
  return result;
}
