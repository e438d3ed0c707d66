import { and, eq, gt } from 'drizzle-orm';
import { isAnyOf, type Db } from '@/database/database';
import { attendances, occurrences, users, type NightRow } from '@/database/schema';
import { storeAlerts } from '@/features/alerts/store';
import { occurrenceAt, type Schedule } from '@/features/nights/recurrence';
import { canSee } from '@/features/nights/visibility';
import { HOUR_MS } from '@/foundation/time';

// What an edit does to the people who marked a night. The night's row must be locked.

export function unendedOccurrences(tx: Db, nightId: string) {
  return tx
    .select()
    .from(occurrences)
    .where(and(eq(occurrences.nightId, nightId), gt(occurrences.endAt, new Date())))
    .orderBy(occurrences.id)
    .for('update');
}

/** Each attendee once, with the earliest of these occurrences that they marked. */
function attendeesOf(tx: Db, occurrenceIds: number[]) {
  return tx
    .selectDistinctOn([users.id], {
      id: users.id,
      universityId: users.universityId,
      alerts: users.alerts,
      occurrenceId: attendances.occurrenceId,
    })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(isAnyOf(attendances.occurrenceId, occurrenceIds))
    .orderBy(users.id, attendances.endAt);
}

export async function cancelOccurrences(tx: Db, nightId: string, occurrenceIds: number[]) {
  if (occurrenceIds.length === 0) return;
  await storeAlerts(tx, await attendeesOf(tx, occurrenceIds), { kind: 'night_cancelled', nightId });
  await tx.delete(occurrences).where(isAnyOf(occurrences.id, occurrenceIds));
}

/** Moves marks with their occurrences, and cancels those that the series no longer has. */
export async function followSchedule(tx: Db, night: NightRow, before: Schedule, after: Schedule) {
  const cancelled: number[] = [];
  const movedFar: number[] = [];
  for (const { id, sequence } of await unendedOccurrences(tx, night.id)) {
    if (sequence >= (after.count ?? Infinity)) {
      cancelled.push(id);
      continue;
    }
    const [was, is] = [occurrenceAt(before, sequence), occurrenceAt(after, sequence)];
    if (is.end !== was.end || is.date !== was.date)
      await tx
        .update(occurrences)
        .set({ date: is.date, endAt: new Date(is.end) })
        .where(eq(occurrences.id, id));
    if (Math.abs(is.start - was.start) > HOUR_MS) movedFar.push(id);
  }
  await cancelOccurrences(tx, night.id, cancelled);
  if (movedFar.length === 0) return;

  const told = (await attendeesOf(tx, movedFar)).filter((attendee) => canSee(attendee, night));
  for (const occurrenceId of movedFar) {
    const attendees = told.filter((attendee) => attendee.occurrenceId === occurrenceId);
    await storeAlerts(tx, attendees, { kind: 'night_changed', nightId: night.id, occurrenceId });
  }
}
