import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { noSession, suspended } from '@/foundation/problem';
import type { Db } from './database';
import { isOnboarded, users } from './schema';

/** Holds a named lock, across servers, until the transaction ends. */
export async function lockNamed(tx: Db, name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Makes one person's changes take turns. Take it before any lock on a night or an occurrence. */
export async function lockUser(tx: Db, userId: string) {
  const [user] = await tx
    .select({ ...getTableColumns(users), onboarded: isOnboarded })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .for('no key update');
  if (!user) throw noSession();
  return user;
}

/** The gate refuses a suspended person too, but a suspension may have come since. */
export async function lockActiveUser(tx: Db, userId: string) {
  const user = await lockUser(tx, userId);
  if (user.suspended) throw suspended();
  return user;
}
