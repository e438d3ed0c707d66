import { and, eq } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { blocks, friendships, users } from '@/database/schema';
import { byName, requirePerson, personFields } from '@/features/people/circle';
import { invalid } from '@/foundation/problem';
import { lockPair } from './requests';

/** Ends whatever stood between the two, which takes their alerts with it. Returns whether there was anything. */
export async function block(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  if (blockerId === blockedId) throw invalid({ userId: 'invalid' });
  return transact(db, async (tx) => {
    await requirePerson(tx, blockerId);
    await requirePerson(tx, blockedId);
    const existing = await lockPair(tx, blockerId, blockedId);
    await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    if (existing) await tx.delete(friendships).where(eq(friendships.id, existing.id));
    return existing !== undefined;
  });
}

export async function unblock(db: Db, blockerId: string, blockedId: string) {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function listBlocked(db: Db, blockerId: string) {
  const blocked = await db
    .select(personFields)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId));
  return blocked.sort(byName);
}
