import { and, eq } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { lockUser } from '@/database/locks';
import { attendances, nights, occurrences } from '@/database/schema';
import { storeAlerts } from '@/features/alerts/store';
import { lockNights } from '@/features/nights/find-night';
import { defaultOccurrence, isOpen, occurrenceOn, type Occurrence } from '@/features/nights/series';
import { canSee } from '@/features/nights/visibility';
import { friendsOf } from '@/features/people/circle';
import { found, notFound, Problem } from '@/foundation/problem';
import { countPerson, countsFor, findTally, type Tally } from './tally';

export interface MarkRequest {
  userId: string;
  nightId: string;
  occurrenceDate?: string;
  going: boolean;
}

/** Sets or removes a mark. When that changed anything, `change` says which occurrence and which friends may know. */
export function setMark(db: Db, { userId, nightId, occurrenceDate, going }: MarkRequest) {
  return transact(db, async (tx) => {
    const user = await lockUser(tx, userId);
    // Keeps an edit from moving or cancelling the occurrence meanwhile.
    const [night] = await lockNights(tx, eq(nights.id, nightId), 'key share');
    if (!night || night.status === 'draft') throw notFound('night');
    const now = Date.now();
    const { series } = night;
    const occurrence = found(
      occurrenceDate ? occurrenceOn(series, occurrenceDate) : defaultOccurrence(series, now),
      'night',
    );

    let tally = await findTally(tx, nightId, occurrence.sequence);
    const ownMark = and(eq(attendances.occurrenceId, tally?.id ?? -1), eq(attendances.userId, userId));
    const marked = tally !== undefined && (await tx.$count(attendances, ownMark)) > 0;
    const visible = canSee(user, night);
    const ended = occurrence.end <= now;
    const leavingOwnMark = marked && !going && !ended;
    if (!leavingOwnMark && !(visible && (tally || isOpen(series, occurrence, now)))) throw notFound('night');
    if (ended) throw new Problem('night_ended', 'This night has ended, so its marks are locked.');
    if (marked === going) return { state: { going, ...countsFor(user, tally) } };

    const { id: occurrenceId, endAt } = tally ?? (await createTally(tx, nightId, occurrence));
    const friends = (await friendsOf(tx, userId)).filter((friend) => canSee(friend, night));
    if (going) {
      await tx.insert(attendances).values({ occurrenceId, userId, endAt });
      const alert = { nightId, sequence: occurrence.sequence, actorId: userId };
      if (!user.suspended)
        await storeAlerts(
          tx,
          'friend_going',
          friends.map(({ id }) => ({ userId: id, ...alert })),
        );
    } else {
      await tx.delete(attendances).where(ownMark);
    }
    // Last, because everyone who marks this occurrence queues for its row.
    [tally] = await countPerson(tx, [occurrenceId], user, going ? 1 : -1);

    return {
      state: { going, ...countsFor(user, visible ? tally : undefined) },
      change: { occurrence: { nightId, occurrenceDate: occurrence.date }, friendIds: friends.map(({ id }) => id) },
    };
  });
}

async function createTally(tx: Db, nightId: string, { sequence, date, end }: Occurrence): Promise<Tally> {
  const [created] = await tx
    .insert(occurrences)
    .values({ nightId, sequence, date, endAt: new Date(end) })
    .onConflictDoNothing()
    .returning();
  return created ?? (await findTally(tx, nightId, sequence))!;
}
