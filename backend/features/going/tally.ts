import { and, eq, gt, sql } from 'drizzle-orm';
import { isAnyOf, type Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { occurrences, users, type OccurrenceRow } from '@/database/schema';

/** The stored counts of an occurrence. One that nobody ever marked has none. */
export type Tally = OccurrenceRow;

export function countsFor({ universityId }: { universityId: string | null }, tally: Tally | undefined) {
  return {
    goingCount: tally?.goingCount ?? 0,
    universityCount: universityId === null ? null : (tally?.universityCounts[universityId] ?? 0),
  };
}

export async function findTally(db: Db, nightId: string, sequence: number): Promise<Tally | undefined> {
  const [tally] = await db
    .select()
    .from(occurrences)
    .where(and(eq(occurrences.nightId, nightId), eq(occurrences.sequence, sequence)));
  return tally;
}

export function prepareUnendedTallies(db: Db): (nightIds: readonly string[]) => Promise<Tally[]> {
  const query = db
    .select()
    .from(occurrences)
    .where(
      and(
        sql`${occurrences.nightId} = any(${parameter('nightIds', 'uuid[]')})`,
        gt(occurrences.endAt, parameter('now', 'timestamptz')),
      ),
    )
    .prepare('unended_tallies');
  return (nightIds) => query.execute({ nightIds, now: new Date().toISOString() });
}

/** Counts one person in or out. Their user row must be locked, and `universityId` read under that lock. */
export async function countPerson(
  tx: Db,
  occurrenceIds: number[],
  { id, universityId }: { id: string; universityId: string | null },
  step: 1 | -1,
): Promise<Tally[]> {
  const counts = occurrences.universityCounts;
  await tx.update(users).set({ countedAt: new Date() }).where(eq(users.id, id));
  return tx
    .update(occurrences)
    .set({
      goingCount: sql`${occurrences.goingCount} + ${step}`,
      universityCounts: universityId
        ? sql`${counts} || jsonb_build_object(${universityId}::text, coalesce((${counts} ->> ${universityId}::text)::int, 0) + ${step})`
        : undefined,
      revision: sql`${occurrences.revision} + 1`,
    })
    .where(isAnyOf(occurrences.id, occurrenceIds))
    .returning();
}

/** Locks every occurrence that a person marked, in one order for everyone. */
export async function lockMarkedOccurrences(tx: Db, userId: string): Promise<number[]> {
  const marked = await tx
    .select({ id: occurrences.id })
    .from(occurrences)
    .where(sql`${occurrences.id} in (select occurrence_id from attendances where user_id = ${userId})`)
    .orderBy(occurrences.id)
    .for('no key update');
  return marked.map(({ id }) => id);
}

export const unendedNightIds = (tallies: Tally[]) =>
  tallies.flatMap(({ nightId, endAt }) => (nightId && endAt.getTime() > Date.now() ? [nightId] : []));
