import type { Card, CardFacts, Page } from '@nightlife/contract';
import { haversineToKm } from '@nightlife/contract/distance';
import DataLoader from 'dataloader';
import type { Db } from '@/database/database';
import { countsFor, prepareUnendedTallies } from '@/features/going/tally';
import { roundKm } from '@/features/nights/describe';
import { encodeAscii, encodeList, encodeObject, joinObjects, type EncodedJson } from '@/foundation/encoded-json';
import type { BoardEntry } from './board-entry';
import type { ListViewer } from './list-viewer';
import type { Ranked } from './ranking';

export type CardPage = Page<Ranked<BoardEntry>>;

// Other people's marks may take a second to reach a list.
const TALLY_KEPT_MS = 900;

/** Returns the function that brings the counts of a viewer's pages up to date, in at most one query. */
export function createTallyRefresher(db: Db) {
  const readTallies = prepareUnendedTallies(db);
  const loader = new DataLoader<BoardEntry[], undefined>(
    async (requests) => {
      const entries = new Set(requests.flat());
      const readAt = performance.now();
      const tallies = await readTallies([...entries].map((entry) => entry.nightId));
      const byPlace = new Map(tallies.map((tally) => [`${tally.nightId} ${tally.sequence}`, tally]));
      for (const entry of entries) {
        if (entry.tallyReadAt > readAt) continue;
        entry.tally = byPlace.get(`${entry.nightId} ${entry.sequence}`);
        entry.tallyReadAt = readAt;
      }
      return requests.map(() => undefined);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (viewer: ListViewer, pages: CardPage[]) => {
    const now = performance.now();
    const olderThan = (ms: number) => (entry: BoardEntry) =>
      entry.tallyReadAt <= Math.max(now - ms, entry.tallyChangedAt);
    const isStale = olderThan(viewer.justCounted ? 0 : TALLY_KEPT_MS);
    if (!pages.some(({ items }) => items.some(({ item }) => isStale(item)))) return;
    // Those about to go stale come along, or each would soon need a query of its own.
    const entries = pages.flatMap(({ items }) => items.map(({ item }) => item));
    await loader.load(entries.filter(olderThan(viewer.justCounted ? 0 : TALLY_KEPT_MS / 2)));
  };
}

function cardJson(
  viewer: ListViewer,
  { item: { factsJson, tally }, remoteness }: Ranked<BoardEntry>,
  showDistance: boolean,
): EncodedJson<Card> {
  let friendCount = 0;
  if (tally) for (const marked of viewer.friendMarks) if (marked === tally.id) friendCount++;
  return joinObjects(
    factsJson,
    encodeAscii<Omit<Card, keyof CardFacts>>({
      distanceKm: showDistance ? roundKm(haversineToKm(remoteness)) : null,
      ...countsFor(viewer, tally),
      friendCount,
      going: tally !== undefined && viewer.ownMarks.includes(tally.id),
    }),
  );
}

export const cardPageJson = (viewer: ListViewer, { items, nextCursor }: CardPage, showDistance: boolean) =>
  encodeObject<Page<Card>>({
    items: encodeList(items.map((ranked) => cardJson(viewer, ranked, showDistance))),
    nextCursor: encodeAscii(nextCursor),
  });
