import { id, LIMITS, type Filters, type Page, type PlaceQuery, type Section } from '@nightlife/contract';
import { directionOf, haversine, haversineToKm, nearestTo, type Direction } from '@nightlife/contract/distance';
import { z } from 'zod';
import { locate } from '@/features/geo/borders';
import { cityFor } from '@/features/geo/venue-city';
import { canSee } from '@/features/nights/visibility';
import type { Viewer } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { invalid, Problem } from '@/foundation/problem';
import type { Board, BoardCity } from './board';
import type { BoardEntry } from './board-entry';
import { rank, rankKeyOf } from './ranking';
import type { Moment, Timeline } from './timeline';

// Which entries a list holds, and in what order.

const rankCursor = z.tuple([z.number().min(0), z.number(), id]);

type Wanted = (entry: BoardEntry) => boolean;
export type Place = { position: Direction; city?: undefined } | { position?: undefined; city: BoardCity };

export const positionIn = ({ lat, lng }: { lat?: number; lng?: number }) =>
  lat === undefined || lng === undefined ? undefined : directionOf({ lat, lng });

export function placeOf(board: Board, viewer: Viewer, query: PlaceQuery): Place {
  const position = positionIn(query);
  if (position) return { position };
  const cityId = query.cityId ?? viewer.cityId;
  if (!cityId) throw new Problem('invalid', 'Give lat and lng, or cityId, or save a city.', { cityId: 'required' });
  const city = board.cities.get(cityId);
  if (!city) throw invalid({ cityId: 'unknown' });
  return { city };
}

/** A position's city is found as a venue's is. Abroad it is the nearest. */
export function cityOf(board: Board, { city, position }: Place, { lat, lng }: PlaceQuery): BoardCity | undefined {
  if (city) return city;
  const [point, cities] = [{ lat: lat!, lng: lng! }, [...board.cities.values()]];
  const whereabouts = locate(point);
  return (whereabouts && cityFor(point, whereabouts, cities)) ?? nearestTo(position, cities);
}

export function todayFilter(board: Board, viewer: Viewer, { type, myUniversity }: Filters, city?: BoardCity): Wanted {
  return (entry) =>
    (!city || entry.facts.venue.cityId === city.id) &&
    (!type || type.includes(entry.facts.type!)) &&
    (!myUniversity || board.isLinked(entry.night, viewer.universityId)) &&
    canSee(viewer, entry.night);
}

/** `entries` are by start and id, which is the order of the page too unless it has an origin. */
export function rankedPage(
  entries: BoardEntry[],
  wanted: Wanted,
  origin: Direction | undefined,
  { limit, cursor }: Pick<PlaceQuery, 'limit' | 'cursor'>,
): Page<BoardEntry> {
  const { items, nextCursor } = pageOf(
    rank(entries, wanted, origin, limit + 1, decodeCursor(cursor, rankCursor)),
    limit,
    rankKeyOf,
  );
  return { items: items.map(({ item }) => item), nextCursor };
}

export function sectionPage(
  timeline: Timeline,
  moment: Moment,
  section: Section,
  wanted: Wanted,
  { position }: Place,
  query: PlaceQuery,
) {
  const { entries, holds } = timeline.section(section, moment);
  if (section !== 'upcoming') return rankedPage(entries, (entry) => wanted(entry) && holds(entry), position, query);
  const isNear = ({ direction }: BoardEntry) =>
    !position || haversineToKm(haversine(position, direction)) <= LIMITS.nearbyKm;
  return rankedPage(entries, (entry) => isNear(entry) && wanted(entry) && holds(entry), undefined, query);
}
