import { levelFor, nightsToReach } from '@nightlife/contract/level';
import { and, eq, inArray, lte, not, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { attendances, nights, occurrences } from '@/database/schema';

// A night deleted before it ended has lost its marks. A hidden one keeps them, in case it is restored.
const earnsNoLevel = sql`coalesce(${nights.hiddenAt} < ${occurrences.endAt}, false)`;

export async function readLevel(db: Db, userId: string) {
  const [attended] = await db
    .select({ count: sql<number>`count(*)::int` })
    .from(attendances)
    .innerJoin(occurrences, eq(occurrences.id, attendances.occurrenceId))
    .leftJoin(nights, eq(nights.id, occurrences.nightId))
    .where(and(eq(attendances.userId, userId), lte(attendances.endAt, new Date()), not(earnsNoLevel)));
  const level = levelFor(attended!.count);
  return { goingCount: attended!.count, level, nextLevelAt: nightsToReach(level + 1) };
}

/** Call it before removing an organizer's nights: an occurrence that remains without its night always counts. */
export async function removeUncreditedOccurrences(tx: Db, organizerId: string) {
  const uncredited = tx
    .select({ id: occurrences.id })
    .from(occurrences)
    .innerJoin(nights, eq(nights.id, occurrences.nightId))
    .where(and(eq(nights.organizerId, organizerId), earnsNoLevel));
  await tx.delete(occurrences).where(inArray(occurrences.id, uncredited));
}
