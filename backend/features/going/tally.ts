import { and, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';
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

/** For the row of `occurrences` that is in scope. */
export const isMarkedBy = (userId: string | SQLWrapper) =>
  sql<boolean>`exists (select from attendances mark where mark.occurrence_id = occurrences.id and mark.user_id = ${userId})`;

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

/** Counts locked occurrences afresh, after many marks were removed at once. */
export async function recount(tx: Db, occurrenceIds: number[]) {
  const marks = sql`attendances mark join users on users.id = mark.user_id where mark.occurrence_id = occurrences.id`;
  await tx
    .update(occurrences)
    .set({
      goingCount: sql`(select count(*) from ${marks})`,
      universityCounts: sql`(select coalesce(jsonb_object_agg(university_id, going), '{}') from (
        select university_id, count(*) as going from ${marks} and university_id is not null group by 1) counted)`,
      revision: sql`${occurrences.revision} + 1`,
    })
    .where(isAnyOf(occurrences.id, occurrenceIds));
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
