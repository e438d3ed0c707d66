import { id, SECTIONS, type Page, type Pin, type PlaceQuery, type Today, type TodayQuery } from '@nightlife/contract';
import { directionOf, nearestTo, type Direction } from '@nightlife/contract/distance';
import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { findArtist } from '@/features/artists/artist-fields';
import { canSee } from '@/features/nights/visibility';
import type { Handlers, Services } from '@/features/routing';
import { encodeAscii, encodeList, encodeObject } from '@/foundation/encoded-json';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { invalid, Problem } from '@/foundation/problem';
import type { Board } from './board';
import type { BoardEntry, ListedNight } from './board-entry';
import { cardPageJson, createTallyRefresher } from './cards';
import type { ListViewer } from './list-viewer';
import { rank, rankKeyOf } from './ranking';

/** Routes served from the board. Their session query also brings what a list needs. */
export const BOARD_ROUTES = ['readToday', 'listSection', 'listPins', 'listArtistNights'] as const;
export type BoardHandlers = Handlers<(typeof BOARD_ROUTES)[number], ListViewer>;

const rankCursor = z.tuple([z.number().min(0), z.number(), id]);

type Wanted = (entry: BoardEntry) => boolean;
type Place =
  { position: Direction; city?: undefined } | { position?: undefined; city: { id: string; direction: Direction } };

/** "My university": limited to a set that includes it, or open and organized by someone there. */
function isLinkedTo(universityId: string | null, { universityIds, organizerId }: ListedNight, board: Board): boolean {
  if (universityId === null) return false;
  return universityIds.length > 0
    ? universityIds.includes(universityId)
    : board.organizerUniversities.get(organizerId) === universityId;
}

function todayFilter(board: Board, viewer: ListViewer, { type, myUniversity }: TodayQuery, { city }: Place): Wanted {
  return ({ night, facts }) =>
    (!city || facts.venue.cityId === city.id) &&
    (!type || type.includes(facts.type!)) &&
    (!myUniversity || isLinkedTo(viewer.universityId, night, board)) &&
    canSee(viewer, night);
}

function rankedPage(
  entries: BoardEntry[],
  wanted: Wanted,
  origin: Direction | undefined,
  { limit, cursor }: PlaceQuery,
) {
  return pageOf(rank(entries, wanted, origin, limit + 1, decodeCursor(cursor, rankCursor)), limit, rankKeyOf);
}

export function todayRoutes({ db, board }: Services & { board: Board }): BoardHandlers {
  const refreshTallies = createTallyRefresher(db);

  function placeOf(viewer: ListViewer, { lat, lng, cityId = viewer.cityId ?? undefined }: PlaceQuery): Place {
    if (lat !== undefined && lng !== undefined) return { position: directionOf({ lat, lng }) };
    if (!cityId) throw new Problem('invalid', 'Give lat and lng, or cityId, or save a city.', { cityId: 'required' });
    const city = board.cities.get(cityId);
    if (!city) throw invalid({ cityId: 'unknown' });
    return { city };
  }

  return {
    async listSection({ viewer, query }) {
      const place = placeOf(viewer, query);
      const page = rankedPage(
        board.arrange(Date.now())[query.scope],
        todayFilter(board, viewer, query, place),
        place.position,
        query,
      );
      await refreshTallies(viewer, [page]);
      return cardPageJson(viewer, page, !place.city);
    },

    async readToday({ viewer, query }) {
      if (query.cursor)
        throw new Problem('invalid', 'cursor continues one section, at /nights.', { cursor: 'invalid' });
      const place = placeOf(viewer, query);
      const wanted = todayFilter(board, viewer, query, place);
      const lists = board.arrange(Date.now());
      const pages = mapValues(pick(lists, SECTIONS), (list) => rankedPage(list, wanted, place.position, query));
      await refreshTallies(viewer, Object.values(pages));
      const nearestCity = place.city ?? nearestTo(place.position, board.cities.values());
      return encodeObject<Today>({
        ...mapValues(pages, (page) => cardPageJson(viewer, page, !place.city)),
        nearestCityId: encodeAscii(nearestCity?.id ?? null),
      });
    },

    listPins({ viewer }) {
      const pins = board.arrange(Date.now()).next.filter(({ night }) => canSee(viewer, night));
      return encodeObject<Page<Pin>>({
        items: encodeList(pins.map((entry) => entry.pinJson)),
        nextCursor: encodeAscii(null),
      });
    },

    async listArtistNights({ viewer, params, query }) {
      const place = placeOf(viewer, query);
      const dates = board.earliestWith(({ lineup = [] }) => lineup.some(({ id }) => id === params.id));
      const page = rankedPage(
        dates,
        ({ night }) => canSee(viewer, night),
        place.position ?? place.city.direction,
        query,
      );
      if (page.items.length === 0) await findArtist(db, viewer.id, params.id);
      await refreshTallies(viewer, [page]);
      return cardPageJson(viewer, page, !place.city);
    },
  };
}
