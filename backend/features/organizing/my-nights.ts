import { id, type NightSummary, type Page } from '@nightlife/contract';
import { and, desc, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '@/database/database';
import { isUnended, nights, occurrences } from '@/database/schema';
import { describeNight, shownOccurrence } from '@/features/nights/describe';
import { findNights, selectNights, toNight, type Night } from '@/features/nights/find-night';
import { occurrencesBefore } from '@/features/nights/series';
import type { Call } from '@/features/routing';
import { cursorInstant, decodeCursor, pageOf } from '@/foundation/paging';

type Query = Call<'listMyNights'>['query'];

const instantCursor = z.tuple([cursorInstant, id]);
const startCursor = z.tuple([z.number(), id]);

async function latestFirst(db: Db, which: SQL | undefined, by: 'createdAt' | 'lastEndAt', { cursor, limit }: Query) {
  const after = decodeCursor(cursor, instantCursor);
  const rows = await selectNights(
    db,
    and(which, after && sql`(${nights[by]}, ${nights.id}) < (${after[0]}, ${after[1]})`),
  )
    .orderBy(desc(nights[by]), desc(nights.id))
    .limit(limit + 1);
  return pageOf(rows.map(toNight), limit, (night) => [night[by], night.id]);
}

// A weekly night's next start is not stored, so these are sorted here. Drafts without a start come last.
async function soonestFirst(db: Db, which: SQL | undefined, { cursor, limit }: Query) {
  const after = decodeCursor(cursor, startCursor);
  const compare = (a: readonly [number, string], b: readonly [number, string]) =>
    a[0] - b[0] || a[1].localeCompare(b[1]);
  const sorted = (await findNights(db, which))
    .map((night) => ({ ...night, key: [shownOccurrence(night)?.start ?? Number.MAX_SAFE_INTEGER, night.id] as const }))
    .filter(({ key }) => !after || compare(key, after) > 0)
    .sort((a, b) => compare(a.key, b.key));
  return pageOf(sorted, limit, ({ key }) => key);
}

function pageOfGroup(db: Db, organizerId: string, query: Query): Promise<Page<Night>> {
  const own = eq(nights.organizerId, organizerId);
  const published = and(own, ne(nights.status, 'draft'));
  switch (query.group) {
    case 'drafts':
      return soonestFirst(db, and(own, eq(nights.status, 'draft')), query);
    case 'upcoming':
      return soonestFirst(db, and(published, isUnended()), query);
    case 'past':
      return latestFirst(db, and(published, lte(nights.lastEndAt, new Date())), 'lastEndAt', query);
    default:
      return latestFirst(db, own, 'createdAt', query);
  }
}

export async function listMyNights(db: Db, organizerId: string, query: Query): Promise<Page<NightSummary>> {
  const { items, nextCursor } = await pageOfGroup(db, organizerId, query);
  const shown = items.map((night) => ({ night, described: describeNight(night, shownOccurrence(night)) }));
  const places = sql`select * from unnest(
    ${sql.param(items.map((night) => night.id))}::uuid[], ${sql.param(shown.map(({ described }) => described.sequence))}::int[])`;
  const tallies = await db
    .select()
    .from(occurrences)
    .where(sql`(${occurrences.nightId}, ${occurrences.sequence}) in (${places})`);
  return {
    nextCursor,
    items: shown.map(({ night, described }) => ({
      ...described,
      goingCount: tallies.find(({ nightId }) => nightId === night.id)?.goingCount ?? 0,
      hasPastDates: !occurrencesBefore(night.series, described.sequence).next().done,
    })),
  };
}
