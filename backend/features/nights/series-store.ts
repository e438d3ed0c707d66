import type { DateField } from '@nightlife/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import { difference, pick } from 'es-toolkit';
import type { Db } from '@/database/database';
import { columnsOf, jsonList, jsonObject } from '@/database/json';
import { artists, nightArtists, nightFacts, nights } from '@/database/schema';
import type { Exception, Facts, Run, Series, Venue } from './series';

const lineup = jsonList(
  jsonObject({ id: artists.id, name: artists.name }),
  sql`${nightArtists} join ${artists} on ${artists.id} = ${nightArtists.artistId}
    where (${nightArtists.nightId}, ${nightArtists.sequence}, ${nightArtists.alone})
      = (${nightFacts.nightId}, ${nightFacts.sequence}, ${nightFacts.alone})
    order by ${nightArtists.position}`,
);

const storedFacts = jsonObject({
  ...columnsOf(nightFacts, ['sequence', 'alone', 'ownFields', 'cancelled']),
  facts: jsonObject({
    ...columnsOf(nightFacts, ['type', 'description', 'posterId']),
    title: sql<string>`${nightFacts.title}`,
    lineup,
    venue: jsonObject({
      name: nightFacts.venueName,
      ...columnsOf(nightFacts, ['address', 'lat', 'lng', 'cityId', 'timeZone']),
    }),
    times: jsonObject(columnsOf(nightFacts, ['start', 'lengthMs'])),
  }),
});

/** The series of the row of `nights` that is in scope, for `readSeries`. */
export const storedSeries = jsonObject({
  count: nights.dateCount,
  rows: jsonList(
    storedFacts,
    sql`${nightFacts} where ${nightFacts.nightId} = ${nights.id} order by ${nightFacts.sequence}`,
  ),
});
export type StoredSeries = (typeof storedSeries)['_']['type'];

export function readSeries({ count, rows }: StoredSeries): Series {
  return {
    count,
    runs: rows.filter((row) => !row.alone).map(({ sequence, facts }) => ({ sequence, facts })),
    exceptions: rows
      .filter((row) => row.alone)
      .map(({ sequence, cancelled, facts, ownFields }) => ({ sequence, cancelled, facts: pick(facts, ownFields) })),
  };
}

const partsOf = ({ runs, exceptions }: Series): (Run | Exception)[] => [...runs, ...exceptions];
const keyOf = (part: Run | Exception) => ({ sequence: part.sequence, alone: 'cancelled' in part });

function rowOf(nightId: string, part: Run | Exception): typeof nightFacts.$inferInsert {
  const { lineup: _lineup, venue, times, ...plain }: Partial<Facts> = part.facts;
  const { name: venueName, ...place }: Partial<Venue> = venue ?? {};
  const own = 'cancelled' in part && { cancelled: part.cancelled, ownFields: Object.keys(part.facts) as DateField[] };
  return { nightId, ...keyOf(part), ...own, ...plain, venueName, ...place, ...times };
}

/** Writes the runs and exceptions that an edit replaced. The night's own row holds the count. */
export async function writeSeries(tx: Db, nightId: string, before: Series, after: Series) {
  const stored = partsOf(before);
  const removed = difference(stored, partsOf(after))
    .map(keyOf)
    .map(({ sequence, alone }) => and(eq(nightFacts.sequence, sequence), eq(nightFacts.alone, alone)));
  if (removed.length > 0) await tx.delete(nightFacts).where(and(eq(nightFacts.nightId, nightId), or(...removed)));

  const added = difference(partsOf(after), stored);
  if (added.length > 0) await tx.insert(nightFacts).values(added.map((part) => rowOf(nightId, part)));
  const billed = added.flatMap((part) =>
    (part.facts.lineup ?? []).map(({ id }, position) => ({ nightId, ...keyOf(part), artistId: id, position })),
  );
  if (billed.length > 0) await tx.insert(nightArtists).values(billed);
}
