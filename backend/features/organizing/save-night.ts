import { missingToPublish, type NewNight, type NightChanges } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { lockUser } from '@/database/locks';
import { cities, nights, universities, type NightRow } from '@/database/schema';
import { announceArtists } from '@/features/alerts/artist-alerts';
import { requireCatalogRows } from '@/features/catalog/references';
import { venueCity } from '@/features/geo/venue-city';
import { followSchedule } from '@/features/going/attendees';
import { lockNight } from '@/features/nights/find-night';
import { lastOccurrence, occurrenceAt } from '@/features/nights/recurrence';
import { requireOwnPoster } from '@/features/posters/store';
import type { Viewer } from '@/features/routing';
import { reviseNights } from '@/features/today/revisions';
import { invalid, Problem } from '@/foundation/problem';
import { cancelNight } from './cancel';
import { lineupOf, setLineup } from './lineup';
import { draftSchedule, reschedule } from './reschedule';

/** `now` lets sample data hold nights that were published before they began. */
export function createNight(
  db: Db,
  organizerId: string,
  { requestKey, ...changes }: NewNight,
  now = Date.now(),
): Promise<NightRow> {
  return transact(db, async (tx) => {
    await lockUser(tx, organizerId);
    const [retried] = requestKey
      ? await tx
          .select()
          .from(nights)
          .where(and(eq(nights.organizerId, organizerId), eq(nights.requestKey, requestKey)))
          .for('update')
      : [];
    const night =
      retried ??
      only(
        await tx.insert(nights).values({ organizerId, requestKey, title: changes.title, status: 'draft' }).returning(),
      );
    return applyChanges(tx, night, changes, now);
  });
}

export function updateNight(db: Db, viewer: Viewer, id: string, changes: NightChanges): Promise<NightRow> {
  return transact(db, async (tx) => applyChanges(tx, await lockOwnNight(tx, viewer, id), changes, Date.now()));
}

export function deleteNight(db: Db, viewer: Viewer, id: string): Promise<void> {
  return transact(db, async (tx) => {
    await cancelNight(tx, await lockOwnNight(tx, viewer, id));
    await reviseNights(tx, eq(nights.id, id));
  });
}

async function lockOwnNight(tx: Db, viewer: Viewer, id: string): Promise<NightRow> {
  await lockUser(tx, viewer.id);
  const night = await lockNight(tx, viewer, id);
  if (night.organizerId !== viewer.id) throw new Problem('not_allowed', 'Only its organizer may change a night.');
  return night;
}

function nextStatus(before: NightRow['status'], asked: NightChanges['status']) {
  if (!asked || asked === before || before === 'draft') return asked ?? before;
  if (before === 'hidden') throw new Problem('night_hidden', 'This night is hidden until a moderator restores it.');
  throw new Problem('wrong_state', 'A published night cannot become a draft again. Delete it instead.');
}

async function applyChanges(tx: Db, before: NightRow, changes: NightChanges, now: number): Promise<NightRow> {
  const { posterUrl, startAt, endAt, lineup, status: askedStatus, ...plain } = changes;
  const status = nextStatus(before.status, askedStatus);
  const merged = {
    ...before,
    ...plain,
    posterUrl: posterUrl === undefined ? before.posterId : posterUrl,
    startAt: startAt === undefined ? before.schedule : startAt,
  };
  const missing = status === 'draft' ? {} : missingToPublish(merged);
  if (Object.keys(missing).length > 0) throw invalid(missing);

  const posterId =
    posterUrl === undefined
      ? before.posterId
      : posterUrl === null
        ? null
        : await requireOwnPoster(tx, before.organizerId, posterUrl);
  const universityIds = [...new Set(merged.universityIds)];
  await requireCatalogRows(tx, universities, 'universityIds', universityIds);
  const { lat, lng, weekly } = merged;
  const city = lat === null || lng === null ? undefined : venueCity({ lat, lng }, await tx.select().from(cities));

  const times = { startAt, endAt, weekly, timeZone: city?.timeZone ?? 'Europe/Lisbon' };
  const wasDraft = before.status === 'draft';
  const schedule = wasDraft ? draftSchedule(before.schedule, times) : reschedule(before.schedule!, times, now);
  if (wasDraft && status === 'published' && occurrenceAt(schedule!, 0).start <= now)
    throw invalid({ startAt: 'in_the_past' });
  const lastEndAt = schedule && !weekly ? new Date(lastOccurrence(schedule).end) : null;

  const values = {
    ...plain,
    status,
    posterId,
    universityIds,
    cityId: city?.id ?? null,
    schedule,
    lastEndAt,
    updatedAt: new Date(),
  };
  const night = only(await tx.update(nights).set(values).where(eq(nights.id, before.id)).returning());
  const billedBefore = await lineupOf(tx, night.id);
  const billed = lineup ? await setLineup(tx, night.id, night.organizerId, lineup) : billedBefore;
  if (status === 'draft') return night;

  if (!wasDraft) await followSchedule(tx, night, before.schedule!, schedule!);
  await announceArtists(
    tx,
    night.id,
    wasDraft ? billed : billed.filter((artistId) => !billedBefore.includes(artistId)),
  );
  await reviseNights(tx, eq(nights.id, night.id));
  return night;
}
