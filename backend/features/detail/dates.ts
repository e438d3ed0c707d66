import type { NightDate, Page } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf, type Db } from '@/database/database';
import { occurrences } from '@/database/schema';
import { countsFor, isMarkedBy } from '@/features/going/tally';
import { describeCard } from '@/features/nights/describe';
import type { Night } from '@/features/nights/find-night';
import {
  firstUnended,
  occurrencesBefore,
  openOccurrences,
  type Occurrence,
  type Series,
} from '@/features/nights/series';
import type { Call, Viewer } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { Problem } from '@/foundation/problem';

const sequenceCursor = z.tuple([z.int().min(0)]);

function endedOccurrences(series: Series, before: number, count: number): Occurrence[] {
  const ended: Occurrence[] = [];
  const next = firstUnended(series, Date.now())?.sequence ?? series.count!;
  for (const occurrence of occurrencesBefore(series, Math.min(next, before)))
    if (ended.push(occurrence) === count) break;
  return ended;
}

export async function listDates(
  db: Db,
  viewer: Viewer,
  night: Night,
  { past, cursor, limit }: Call<'listDates'>['query'],
): Promise<Page<NightDate>> {
  if (past && night.organizerId !== viewer.id)
    throw new Problem('not_allowed', "Only its organizer may list a night's past dates.");
  const [last] = decodeCursor(cursor, sequenceCursor) ?? [];
  if (night.status === 'draft') return { items: [], nextCursor: null };

  const dates = past
    ? endedOccurrences(night.series, last ?? Infinity, limit + 1)
    : openOccurrences(night.series, Date.now()).filter(({ sequence }) => sequence > (last ?? -1));
  const { items, nextCursor } = pageOf(dates, limit, ({ sequence }) => [sequence]);
  const counted = await db
    .select({ tally: occurrences, going: isMarkedBy(viewer.id) })
    .from(occurrences)
    .where(
      and(
        eq(occurrences.nightId, night.id),
        isAnyOf(
          occurrences.sequence,
          items.map(({ sequence }) => sequence),
        ),
      ),
    );

  return {
    nextCursor,
    items: items.map((occurrence) => {
      const { tally, going = false } = counted.find((row) => row.tally.sequence === occurrence.sequence) ?? {};
      return { ...describeCard(night, occurrence), ...countsFor(viewer, tally), going };
    }),
  };
}
