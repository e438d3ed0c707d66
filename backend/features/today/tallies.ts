import DataLoader from 'dataloader';
import { isAnyOf, type Db } from '@/database/database';
import { occurrences } from '@/database/schema';
import { prepareUnendedTallies } from '@/features/going/tally';
import type { Board } from './board';
import type { BoardEntry } from './board-entry';
import type { ListViewer } from './list-viewer';

// Other people's marks may take a second to reach a list.
const TALLY_KEPT_MS = 900;

/** Returns the function that brings the counts of these entries up to date, in at most one query. */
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
        entry.tally = byPlace.get(`${entry.nightId} ${entry.occurrence.sequence}`);
        entry.tallyReadAt = readAt;
      }
      return requests.map(() => undefined);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (viewer: ListViewer, entries: BoardEntry[]) => {
    const now = performance.now();
    const olderThan = (ms: number) => (entry: BoardEntry) =>
      entry.tallyReadAt <= Math.max(now - ms, entry.tallyChangedAt);
    if (!entries.some(olderThan(viewer.justCounted ? 0 : TALLY_KEPT_MS))) return;
    // Those about to go stale come along, or each would soon need a query of its own.
    await loader.load(entries.filter(olderThan(viewer.justCounted ? 0 : TALLY_KEPT_MS / 2)));
  };
}

/** The entries of marked occurrences, with their present counts, in each night's order. */
export async function markedEntries(db: Db, board: Board, occurrenceIds: number[]): Promise<BoardEntry[]> {
  const tallyReadAt = performance.now();
  const tallies = await db
    .select()
    .from(occurrences)
    .where(isAnyOf(occurrences.id, occurrenceIds))
    .orderBy(occurrences.sequence);
  return tallies.flatMap((tally) => {
    const entry = board.entryAt(tally.nightId!, tally.sequence);
    if (entry && entry.tallyReadAt < tallyReadAt) Object.assign(entry, { tally, tallyReadAt });
    return entry ?? [];
  });
}
