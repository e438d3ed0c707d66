import type { AlertChange, ImpactQuery } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, isEqual, memoize, uniq } from 'es-toolkit';
import { idsOf, isAnyOf, type Db } from '@/database/database';
import { attendances, occurrences, users } from '@/database/schema';
import { forgetAlertsOf, replaceAlerts, storeAlerts } from '@/features/alerts/store';
import type { Night } from '@/features/nights/find-night';
import { isHeld, occurrenceAt, type Occurrence } from '@/features/nights/series';
import { admits } from '@/features/nights/visibility';
import { HOUR_MS } from '@/foundation/time';
import { recount, type Tally } from './tally';

// What a change to a night does to the people who marked it. The nights' rows must be locked.

const WORTH_TELLING = { ms: HOUR_MS, km: 0.25 };

const unendedOf = (nights: Night[]) =>
  and(isAnyOf(occurrences.nightId, idsOf(nights)), gt(occurrences.endAt, new Date()));

const lockTallies = (tx: Db, nights: Night[]) =>
  tx.select().from(occurrences).where(unendedOf(nights)).orderBy(occurrences.id).for('update');

/** The unended marks of these nights, each night's earliest first. */
async function marksOf(db: Db, nights: Night[], which?: SQL) {
  const rows = await db
    .select({
      person: { id: users.id, universityId: users.universityId },
      occurrenceId: occurrences.id,
      nightId: sql<string>`${occurrences.nightId}`,
      sequence: occurrences.sequence,
      date: occurrences.date,
      told: attendances.told,
    })
    .from(occurrences)
    .innerJoin(attendances, eq(attendances.occurrenceId, occurrences.id))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(unendedOf(nights), which))
    .orderBy(occurrences.sequence);
  // Thousands of attendees share a few dates.
  const datesOf = new Map(
    nights.map(({ id, series }) => [id, memoize((sequence: number) => occurrenceAt(series, sequence))]),
  );
  return rows.map((mark) => ({ ...mark, occurrence: () => datesOf.get(mark.nightId)!(mark.sequence) }));
}
type Mark = Awaited<ReturnType<typeof marksOf>>[number];

const theseMarks = (marks: Mark[]) => sql`(${attendances.occurrenceId}, ${attendances.userId}) in (select * from unnest(
  ${sql.param(marks.map((mark) => mark.occurrenceId))}::int[], ${sql.param(marks.map((mark) => mark.person.id))}::uuid[]))`;

/** Each person gets one alert for each night, about the earliest of their dates. */
const oneEach = <Some extends Mark>(marks: Some[]) =>
  Object.values(groupBy(marks, (mark) => mark.nightId + mark.person.id)).map((own) => {
    const { person, nightId, sequence } = own[0]!;
    return { own, alert: { userId: person.id, nightId, sequence, laterDates: own.length - 1 } };
  });

async function tellOfCancellation(tx: Db, marks: Mark[], changes: AlertChange[] = []) {
  const alerts = oneEach(marks).map(({ alert, own }) => {
    const { facts, localStart } = own[0]!.occurrence();
    return { ...alert, changes, cancelled: { title: facts.title, localStart, timeZone: facts.venue.timeZone } };
  });
  await storeAlerts(tx, 'night_cancelled', alerts);
}

async function cancelTallies(tx: Db, nights: Night[], tallies: Tally[]) {
  if (tallies.length === 0) return;
  const these = isAnyOf(occurrences.id, idsOf(tallies));
  await forgetAlertsOf(tx, idsOf(tallies));
  await tellOfCancellation(tx, await marksOf(tx, nights, these));
  await tx.delete(occurrences).where(these);
}

/** Ended occurrences keep their marks, which count towards levels. */
export const cancelAllMarks = async (tx: Db, nights: Night[]) =>
  cancelTallies(tx, nights, await lockTallies(tx, nights));

/** Cancels the marks of those whom the night does not admit. Their alert names it as `known` to them. */
export async function cancelOutsiders(tx: Db, night: Night, known = night) {
  await lockTallies(tx, [night]);
  const lost = (await marksOf(tx, [known])).filter(({ person }) => !admits(person, night));
  if (lost.length === 0) return;
  await tellOfCancellation(tx, lost, ['audience']);
  await tx.delete(attendances).where(theseMarks(lost));
  await recount(tx, uniq(lost.map((mark) => mark.occurrenceId)));
}

const whenAndWhere = ({ start, facts: { venue } }: Occurrence) => ({ start, lat: venue.lat!, lng: venue.lng! });

/** Moves marks with their occurrences, cancels those that the edit leaves no place for, and tells who needs to know. */
export async function followEdit(tx: Db, before: Night, after: Night) {
  const tallies = await lockTallies(tx, [before]);
  const isKept = ({ sequence }: Tally) => isHeld(after.series, sequence);
  await cancelTallies(
    tx,
    [before],
    tallies.filter((tally) => !isKept(tally)),
  );
  if (!isEqual(before.universityIds, after.universityIds)) await cancelOutsiders(tx, after, before);

  for (const { id, sequence } of tallies.filter(isKept)) {
    const [was, is] = [occurrenceAt(before.series, sequence), occurrenceAt(after.series, sequence)];
    if (is.end !== was.end || is.date !== was.date)
      await tx
        .update(occurrences)
        .set({ date: is.date, endAt: new Date(is.end) })
        .where(eq(occurrences.id, id));
    if (!isEqual(whenAndWhere(was), whenAndWhere(is)))
      await tx
        .update(attendances)
        .set({ told: whenAndWhere(was) })
        .where(and(eq(attendances.occurrenceId, id), isNull(attendances.told)));
  }
  if (after.status === 'published') await tellOfChanges(tx, [after]);
}

/** Alerts those whose occurrence is now far from what they marked or were last told. */
export async function tellOfChanges(tx: Db, nights: Night[]) {
  const misled = (await marksOf(tx, nights, isNotNull(attendances.told))).flatMap((mark) => {
    const is = whenAndWhere(mark.occurrence());
    const changes: AlertChange[] = [];
    if (Math.abs(is.start - mark.told!.start) > WORTH_TELLING.ms) changes.push('time');
    if (kmBetween(is, mark.told!) > WORTH_TELLING.km) changes.push('venue');
    return changes.length > 0 ? [{ ...mark, changes }] : [];
  });
  if (misled.length === 0) return;

  const alerts = oneEach(misled).map(({ alert, own }) => ({
    ...alert,
    changes: uniq(own.flatMap((mark) => mark.changes)),
  }));
  await replaceAlerts(tx, 'night_changed', alerts);
  await tx.update(attendances).set({ told: null }).where(theseMarks(misled));
}

/** An alert for each attendee, to be given its kind. */
export const attendeeAlerts = async (tx: Db, nights: Night[]) =>
  oneEach(await marksOf(tx, nights)).map(({ alert }) => alert);

export async function impactOf(db: Db, night: Night, { universityIds = [], lastDate }: ImpactQuery) {
  const marks = await marksOf(db, [night]);
  const lost = marks.filter(
    ({ person, date }) => !admits(person, { ...night, universityIds }) || date > (lastDate ?? date),
  );
  const peopleIn = (some: Mark[]) => new Set(some.map(({ person }) => person.id)).size;
  return { attendees: peopleIn(marks), losing: peopleIn(lost) };
}
