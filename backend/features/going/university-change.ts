import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { isAnyOf, type Db } from '@/database/database';
import { attendances, nights, occurrences } from '@/database/schema';
import { describeCard } from '@/features/nights/describe';
import { findNights, lockNights, type Night } from '@/features/nights/find-night';
import { occurrenceAt } from '@/features/nights/series';
import { admits, type Onlooker } from '@/features/nights/visibility';
import { countPerson, lockMarkedOccurrences, unendedNightIds } from './tally';

const unendedMarks = (db: Db, userId: string) =>
  db
    .select({ id: occurrences.id, nightId: occurrences.nightId, sequence: occurrences.sequence })
    .from(attendances)
    .innerJoin(occurrences, eq(occurrences.id, attendances.occurrenceId))
    .where(and(eq(attendances.userId, userId), gt(attendances.endAt, new Date())))
    .orderBy(attendances.endAt);

function markedNights(db: Db, userId: string) {
  const marks = unendedMarks(db, userId).as('marks');
  return inArray(nights.id, sql`(select ${marks.nightId} from ${marks})`);
}

async function marksLostBy(db: Db, person: Onlooker, marked: Night[]) {
  return (await unendedMarks(db, person.id)).flatMap((mark) => {
    const night = marked.find(({ id }) => id === mark.nightId);
    return night && !admits(person, night) ? [{ ...mark, night }] : [];
  });
}

/** The unended marks that someone would lose at this university. */
export async function listLostMarks(db: Db, person: Onlooker) {
  const lost = await marksLostBy(db, person, await findNights(db, markedNights(db, person.id)));
  return lost.map(({ night, sequence }) => describeCard(night, occurrenceAt(night.series, sequence)));
}

/** Counts a locked person under their new university, without the marks that it costs them. Returns the nights affected. */
export async function moveMarks(tx: Db, before: Onlooker, universityId: string | null): Promise<string[]> {
  const after = { id: before.id, universityId };
  // Keeps an organizer from limiting one of these nights meanwhile.
  const marked = await lockNights(tx, markedNights(tx, before.id), 'key share');
  const occurrenceIds = await lockMarkedOccurrences(tx, before.id);
  const lostIds = (await marksLostBy(tx, after, marked)).map(({ id }) => id);

  const tallies = await countPerson(tx, occurrenceIds, before, -1);
  await tx
    .delete(attendances)
    .where(and(eq(attendances.userId, before.id), isAnyOf(attendances.occurrenceId, lostIds)));
  await countPerson(
    tx,
    occurrenceIds.filter((id) => !lostIds.includes(id)),
    after,
    1,
  );
  return unendedNightIds(tallies);
}
