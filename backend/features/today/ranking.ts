import { haversine, type Direction } from '@nightlife/contract/distance';
import FlatQueue from 'flatqueue';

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

// Side by side in memory, where a scan reads them far faster than through each item.
const knownDirections = new WeakMap<readonly Rankable[], Float64Array>();

function directionsOf(items: readonly Rankable[]): Float64Array {
  let directions = knownDirections.get(items);
  if (directions) return directions;
  knownDirections.set(items, (directions = new Float64Array(3 * items.length)));
  let at = 0;
  for (const { direction } of items) {
    directions[at++] = direction.x;
    directions[at++] = direction.y;
    directions[at++] = direction.z;
  }
  return directions;
}

const nearest = new FlatQueue<number>();
// The haversines of about 13, 60 and 130 km. A page seldom needs the far nights, and a scan costs less than queueing them.
const RINGS = [1e-6, 2e-5, 1e-4, Infinity];

/** The first `count` wanted items after `after`, by distance, then start, then id. `items` are by start and id. */
export function rank<Item extends Rankable>(
  items: readonly Item[],
  wanted: (item: Item) => boolean,
  origin: Direction | undefined,
  count: number,
  after?: RankKey,
): Ranked<Item>[] {
  const best: Ranked<Item>[] = [];
  function consider(item: Item, remoteness: number) {
    if ((!after || comesAfter(remoteness, item, after)) && wanted(item)) best.push({ item, remoteness });
  }
  if (!origin) {
    for (let at = 0; at < items.length && best.length < count; at++) consider(items[at]!, 0);
    return best;
  }

  const directions = directionsOf(items);
  let inner = -1;
  for (const outer of RINGS) {
    if (best.length >= count) break;
    nearest.clear();
    for (let at = 0; at < items.length; at++) {
      const remoteness = haversine(origin, {
        x: directions[3 * at]!,
        y: directions[3 * at + 1]!,
        z: directions[3 * at + 2]!,
      });
      if (remoteness <= outer && remoteness > inner) nearest.push(at, remoteness);
    }
    // The queue does not order equal distances, so all that tie with the last one are taken, and sorted.
    while (nearest.length > 0 && (best.length < count || nearest.peekValue() === best.at(-1)!.remoteness)) {
      const remoteness = nearest.peekValue()!;
      consider(items[nearest.pop()!]!, remoteness);
    }
    inner = outer;
  }
  return best.sort((a, b) => a.remoteness - b.remoteness || byStartThenId(a.item, b.item)).slice(0, count);
}
