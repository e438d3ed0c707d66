import { missingToPublish, type DateChanges, type NewNight, type NightChanges } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import { pickBy, uniq } from 'es-toolkit';
import { only, transact, type Db } from '@/database/database';
import { lockActiveUser } from '@/database/locks';
import { nights, universities } from '@/database/schema';
import { announceArtists } from '@/features/alerts/artist-alerts';
import { listArtistsOf } from '@/features/artists/lineup';
import { requireCatalogRows } from '@/features/catalog/references';
import { followEdit } from '@/features/going/attendees';
import type { Spend } from '@/features/limits/daily-limits';
import { lockNight, lockNights, type Night } from '@/features/nights/find-night';
import {
  isOpen,
  isWeekly,
  lastOccurrence,
  occurrenceAt,
  occurrenceOn,
  regularFacts,
  type Occurrence,
  type Series,
} from '@/features/nights/series';
import { writeSeries } from '@/features/nights/series-store';
import type { Viewer } from '@/features/routing';
import { invalid, notFound, Problem } from '@/foundation/problem';
import { cancelNights } from './cancel';
import { cancelDate, editDate, editDraft, editSeries } from './edit-series';
import { NO_POINT, readEdit } from './read-edit';

/** A night after an edit, and the number of the date to show for it if the request named one. */
export interface Saved {
  night: Night;
  sequence?: number;
}

/** `now` lets sample data hold nights that were published before they began. */
export function createNight(
  db: Db,
  organizerId: string,
  { requestKey, ...changes }: NewNight,
  spend: Spend,
  now = Date.now(),
): Promise<Saved> {
  return transact(db, async (tx) => {
    await lockActiveUser(tx, organizerId);
    const [retried] = requestKey
      ? await lockNights(tx, and(eq(nights.organizerId, organizerId), eq(nights.requestKey, requestKey)))
      : [];
    const saved = await applyChanges(
      tx,
      retried ?? (await insertBlankDraft(tx, organizerId, requestKey)),
      changes,
      spend,
      now,
    );
    if (!retried && saved.night.status === 'draft') await spend(tx, 'drafts');
    return saved;
  });
}

async function insertBlankDraft(tx: Db, organizerId: string, requestKey?: string): Promise<Night> {
  const row = only(await tx.insert(nights).values({ organizerId, requestKey, status: 'draft' }).returning());
  const facts = {
    title: '',
    type: null,
    description: null,
    posterId: null,
    lineup: [],
    venue: { name: null, address: null, ...NO_POINT },
    times: { start: null, lengthMs: null },
  };
  return { ...row, series: { runs: [{ sequence: 0, facts }], exceptions: [], count: 1 } };
}

export function requireOrganizer(viewer: Viewer, night: Night): Night {
  if (night.organizerId !== viewer.id) throw new Problem('not_allowed', 'Only its organizer may do this to a night.');
  return night;
}

function withOwnNight<Result>(
  db: Db,
  viewer: Viewer,
  id: string,
  version: number | undefined,
  work: (tx: Db, night: Night) => Promise<Result>,
) {
  return transact(db, async (tx) => {
    await lockActiveUser(tx, viewer.id);
    const night = requireOrganizer(viewer, await lockNight(tx, viewer, id));
    if (version !== undefined && version !== night.version)
      throw new Problem('night_edited', 'This night was edited since that version.');
    return work(tx, night);
  });
}

export const updateNight = (db: Db, viewer: Viewer, id: string, changes: NightChanges, spend: Spend) =>
  withOwnNight(db, viewer, id, changes.version, (tx, night) => applyChanges(tx, night, changes, spend, Date.now()));

export const deleteNight = (db: Db, viewer: Viewer, id: string) =>
  withOwnNight(db, viewer, id, undefined, (tx, night) => cancelNights(tx, [night]));

export const updateDate = (
  db: Db,
  viewer: Viewer,
  { id, date }: { id: string; date: string },
  changes: DateChanges,
  spend: Spend,
) =>
  withOwnNight(db, viewer, id, changes.version, async (tx, night): Promise<Saved> => {
    const target = openDate(night, date);
    requireNothingCleared(changes);
    const series = editDate(night.series, target, await readEdit(tx, viewer.id, changes, spend), Date.now());
    return { night: await store(tx, night, { series }), sequence: target.sequence };
  });

export const deleteDate = (db: Db, viewer: Viewer, { id, date }: { id: string; date: string }) =>
  withOwnNight(db, viewer, id, undefined, async (tx, night) => {
    const series = cancelDate(night.series, openDate(night, date), Date.now());
    if (isWeekly(series) || lastOccurrence(series)) await store(tx, night, { series });
    else await cancelNights(tx, [night]);
  });

function requireOpen({ series }: Night, occurrence: Occurrence | undefined): Occurrence {
  if (!occurrence || !isOpen(series, occurrence, Date.now())) throw notFound('date');
  return occurrence;
}

const openDate = (night: Night, date: string) =>
  requireOpen(night, night.status === 'draft' ? undefined : occurrenceOn(night.series, date));

function nextStatus(before: Night['status'], asked: NightChanges['status']) {
  if (!asked || asked === before || before === 'draft') return asked ?? before;
  if (before === 'hidden') throw new Problem('night_hidden', 'This night is hidden until a moderator restores it.');
  throw new Problem('wrong_state', 'A published night cannot become a draft again. Delete it instead.');
}

function requireNothingCleared(changes: DateChanges) {
  const cleared = pickBy(missingToPublish(changes), (_fault, field) => field in changes);
  if (Object.keys(cleared).length > 0) throw invalid(cleared as ReturnType<typeof missingToPublish>);
}

function requirePublishable(series: Series, now: number) {
  const { posterId, type, venue, times } = regularFacts(series, 0);
  const missing = missingToPublish({
    posterUrl: posterId,
    type,
    venueName: venue.name,
    lat: venue.lat,
    startAt: times.start,
  });
  if (Object.keys(missing).length > 0) throw invalid(missing);
  if (occurrenceAt(series, 0).start <= now) throw invalid({ startAt: 'in_the_past' });
}

async function applyChanges(tx: Db, before: Night, changes: NightChanges, spend: Spend, now: number): Promise<Saved> {
  const status = nextStatus(before.status, changes.status);
  const universityIds = uniq(changes.universityIds ?? before.universityIds);
  await requireCatalogRows(tx, universities, 'universityIds', universityIds);
  const edit = await readEdit(tx, before.organizerId, changes, spend);

  if (before.status === 'draft') {
    const endAt = edit.endAt === undefined ? (before.draftEnd ?? undefined) : edit.endAt;
    const series = editDraft(before.series, { ...edit, endAt }, changes.weekly);
    if (status === 'published') {
      requirePublishable(series, now);
      await spend(tx, 'nights');
    }
    const draftEnd = regularFacts(series, 0).times.start ? null : (endAt ?? null);
    return { night: await store(tx, before, { series, status, universityIds, draftEnd }) };
  }

  requireNothingCleared(changes);
  const { series, target } = editSeries(before.series, edit, changes, now);
  const sequence = changes.fromDate ? requireOpen(before, target).sequence : undefined;
  return { night: await store(tx, before, { series, universityIds }), sequence };
}

/** Writes an edit, with all that follows from it for attendees and followers. */
async function store(
  tx: Db,
  before: Night,
  { series, ...values }: Pick<Night, 'series'> & Partial<Pick<Night, 'status' | 'universityIds' | 'draftEnd'>>,
) {
  const last = regularFacts(series, 0).times.start ? lastOccurrence(series) : undefined;
  const row = only(
    await tx
      .update(nights)
      .set({
        ...values,
        dateCount: series.count,
        lastEndAt: last ? new Date(last.end) : null,
        version: before.version + 1,
        updatedAt: new Date(),
      })
      .where(eq(nights.id, before.id))
      .returning(),
  );
  const after: Night = { ...row, series };
  await writeSeries(tx, after.id, before.series, series);
  if (before.status !== 'draft') await followEdit(tx, before, after);
  if (after.status !== 'draft') await announceArtists(tx, before, after);
  if (after.status === 'published') await listArtistsOf(tx, [after.id]);
  return after;
}
