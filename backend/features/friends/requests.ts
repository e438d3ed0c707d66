import type { FriendCircle } from '@nightlife/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { friendships, users } from '@/database/schema';
import { alertOfRequest } from '@/features/alerts/store';
import { byName, friendsOf, requirePerson, requireReachablePerson, personFields } from '@/features/people/circle';
import { found, invalid, Problem } from '@/foundation/problem';

const { requesterId, addresseeId, status, withdrawn } = friendships;

/** Finds what stands between two people, and keeps anyone else from changing it until the transaction ends. */
export async function lockPair(tx: Db, one: string, other: string) {
  await lockNamed(tx, [one, other].sort().join());
  const [friendship] = await tx
    .select()
    .from(friendships)
    .where(or(and(eq(requesterId, one), eq(addresseeId, other)), and(eq(requesterId, other), eq(addresseeId, one))))
    .for('update');
  return friendship;
}

const change = (tx: Db, id: string, values: Partial<typeof friendships.$inferInsert>) =>
  tx.update(friendships).set(values).where(eq(friendships.id, id));

/** `news` is what the other person is to hear of, if anything. */
export async function requestFriendship(db: Db, senderId: string, targetId: string) {
  if (senderId === targetId) throw invalid({ userId: 'invalid' });
  return transact(db, async (tx) => {
    await requirePerson(tx, senderId);
    await requirePerson(tx, targetId);
    const existing = await lockPair(tx, senderId, targetId);
    // Someone who blocked the sender gets the same answer as someone who left.
    await requireReachablePerson(tx, senderId, targetId);
    if (existing?.status === 'accepted') return { requestId: existing.id, status: 'accepted' } as const;
    if (existing?.requesterId === senderId) {
      await change(tx, existing.id, { withdrawn: false });
      return { requestId: existing.id, status: 'pending' } as const;
    }
    if (existing && !existing.withdrawn) {
      await change(tx, existing.id, { status: 'accepted' });
      return { requestId: existing.id, status: 'accepted', news: 'friendship' } as const;
    }

    if (existing) await tx.delete(friendships).where(eq(friendships.id, existing.id));
    const { id } = only(
      await tx
        .insert(friendships)
        .values({ requesterId: senderId, addresseeId: targetId, status: 'pending' })
        .returning(),
    );
    await alertOfRequest(tx, targetId, senderId);
    return { requestId: id, status: 'pending', news: 'request' } as const;
  });
}

/** Returns who sent the request. Giving the same answer again changes nothing. */
export function answerRequest(db: Db, viewerId: string, requestId: string, answer: 'accepted' | 'declined') {
  return transact(db, async (tx) => {
    const [row] = await tx
      .select()
      .from(friendships)
      .where(and(eq(friendships.id, requestId), eq(addresseeId, viewerId)))
      .for('update');
    const request = found(row, 'request');
    if (request.status === 'pending') await change(tx, requestId, { status: answer });
    else if (request.status !== answer) throw new Problem('wrong_state', 'This request is already answered.');
    return request.requesterId;
  });
}

/** Unfriends, withdraws your own request or declines theirs. Returns whether the other person can tell. */
export function endFriendship(db: Db, viewerId: string, otherId: string): Promise<boolean> {
  return transact(db, async (tx) => {
    const existing = await lockPair(tx, viewerId, otherId);
    if (!existing) return false;
    const own = existing.requesterId === viewerId;
    if (existing.status === 'accepted' || (own && existing.status === 'pending')) {
      await tx.delete(friendships).where(eq(friendships.id, existing.id));
      return true;
    }
    await change(tx, existing.id, own ? { withdrawn: true } : { status: 'declined' });
    return false;
  });
}

export async function readCircle(db: Db, viewerId: string): Promise<FriendCircle> {
  const requestsFrom = (other: typeof requesterId | typeof addresseeId) =>
    db
      .select({ requestId: friendships.id, user: personFields })
      .from(friendships)
      .innerJoin(users, eq(users.id, other))
      .orderBy(friendships.createdAt);
  const [friends, incoming, outgoing] = await Promise.all([
    friendsOf(db, viewerId),
    requestsFrom(requesterId).where(and(eq(addresseeId, viewerId), eq(status, 'pending'), eq(users.suspended, false))),
    // A declined request still looks pending to its sender.
    requestsFrom(addresseeId).where(and(eq(requesterId, viewerId), ne(status, 'accepted'), eq(withdrawn, false))),
  ]);
  return { friends: friends.sort(byName), incoming, outgoing };
}
