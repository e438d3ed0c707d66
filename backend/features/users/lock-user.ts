import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { users } from '@/database/schema';
import { noSession } from '@/server/problem';

export const isMember = and(
  isNotNull(users.birthDate),
  isNotNull(users.displayName),
  isNull(users.deletionRequestedAt),
);

/** Makes one person's changes take turns. Take it before any lock on a night or an occurrence. */
export async function lockUser(tx: Db, userId: string) {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .for('no key update');
  if (!user) throw noSession();
  return user;
}
