import { haversine, type Direction } from '@nightlife/contract/distance';

export interface Rankable {
  nightId: string;
  start: number;
  direction: Direction;
}

export type RankKey = readonly [remoteness: number, start: number, nightId: string];

export interface Ranked<Item> {
  item: Item;
  /** The haversine to the origin, or 0 without one. */
  remoteness: number;
}

export const rankKeyOf = ({ item, remoteness }: Ranked<Rankable>): RankKey => [remoteness, item.start, item.nightId];

export const byStartThenId = (a: Rankable, b: Rankable) => a.start - b.start || (a.nightId < b.nightId ? -1 : 1);

function comesAfter(remoteness: number, { start, nightId }: Rankable, key: RankKey): boolean {
  if (remoteness !== key[0]) return remoteness > key[0];
  return start !== key[1] ? start > key[1] : nightId > key[2];
}

/**
 * The first `count` wanted items after `after`, by distance, then start, then id. `items` must be sorted by
 * `byStartThenId`: equal distances then keep their order, and only the best so far need sorting.
 */
export function rank<Item extends Rankable>(
  items: readonly Item[],
  wanted: (item: Item) => boolean,
  origin: Direction | undefined,
  count: number,
  after?: RankKey,
): Ranked<Item>[] {
  const best: Ranked<Item>[] = [];
  let worst = Infinity;
  for (const item of items) {
    const remoteness = origin ? haversine(origin, item.direction) : 0;
    if (remoteness >= worst || (after && !comesAfter(remoteness, item, after)) || !wanted(item)) continue;
    let place = Math.min(best.length, count - 1);
    for (; place > 0 && best[place - 1]!.remoteness > remoteness; place--) best[place] = best[place - 1]!;
    best[place] = { item, remoteness };
    if (best.length === count) worst = best[count - 1]!.remoteness;
    if (worst === 0) break;
  }
  return best;
}
