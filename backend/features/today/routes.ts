import {
  SECTIONS,
  TIME_ZONES,
  type Page,
  type Pin,
  type PlaceQuery,
  type Section,
  type Today,
  type TodayQuery,
} from '@nightlife/contract';
import { queryWords } from '@nightlife/contract/search-text';
import accepts from 'accepts';
import { flatten, groupBy, zipObject } from 'es-toolkit';
import { findArtist } from '@/features/artists/artist-fields';
import { isOpen } from '@/features/nights/series';
import { canSee } from '@/features/nights/visibility';
import type { Handlers, Services } from '@/features/routing';
import { encodeAscii, encodeList, encodeObject } from '@/foundation/encoded-json';
import { Problem } from '@/foundation/problem';
import { utcOffsetMs } from '@/foundation/time';
import type { Board } from './board';
import type { BoardEntry } from './board-entry';
import { cardPageJson } from './cards';
import type { ListViewer } from './list-viewer';
import { cityOf, placeOf, positionIn, rankedPage, sectionPage, todayFilter, type Place } from './lists';
import { createPinLister } from './pins';
import { byStartThenId } from './ranking';
import { createTallyRefresher, markedEntries } from './tallies';
import { Moment, Timeline } from './timeline';

/** Routes served from the board. Their session query also brings what a list needs. */
export const BOARD_ROUTES = [
  'readToday',
  'listSection',
  'searchNights',
  'listMyGoing',
  'listPins',
  'listCards',
  'listArtistNights',
] as const;
export type BoardHandlers = Handlers<(typeof BOARD_ROUTES)[number], ListViewer>;

const clockAt = (now: number): Today['clock'] => ({
  now: new Date(now).toISOString(),
  utcOffsets: zipObject(
    TIME_ZONES,
    TIME_ZONES.map((zone) => utcOffsetMs(now, zone) / 60_000),
  ),
});

export function todayRoutes({ db, board }: Services & { board: Board }): BoardHandlers {
  const refreshTallies = createTallyRefresher(db);
  const pinsFor = createPinLister(board);

  async function friendsTimeline({ friendsGoing }: ListViewer) {
    const entries = await markedEntries(db, board, [...friendsGoing.keys()]);
    return new Timeline(Object.values(groupBy(entries, (entry) => entry.nightId)));
  }

  async function sectionPages(
    viewer: ListViewer,
    sections: readonly Section[],
    place: Place,
    query: TodayQuery,
    now: number,
  ) {
    const timeline = query.friendsGoing ? await friendsTimeline(viewer) : board.timelineAt(now);
    const [moment, wanted] = [new Moment(now), todayFilter(board, viewer, query, place.city)];
    const pages = sections.map((section) => sectionPage(timeline, moment, section, wanted, place, query));
    // The friends' timeline came with its counts.
    if (!query.friendsGoing) await refreshTallies(viewer, flatten(pages.map((page) => page.items)));
    return pages.map((page) => cardPageJson(board, viewer, page, place.position));
  }

  /** Nationwide, each night's earliest occurrence that passes, measured from the position or the city's centre. */
  async function nearestPage(viewer: ListViewer, query: PlaceQuery, passes: (entry: BoardEntry) => boolean) {
    const { position, city } = placeOf(board, viewer, query);
    const now = Date.now();
    const entries = board.timelineAt(now).earliest(now, passes);
    const page = rankedPage(entries, ({ night }) => canSee(viewer, night), position ?? city.direction, query);
    await refreshTallies(viewer, page.items);
    return { empty: page.items.length === 0, json: cardPageJson(board, viewer, page, position) };
  }

  return {
    listSection: async ({ viewer, query }) =>
      (await sectionPages(viewer, [query.scope], placeOf(board, viewer, query), query, Date.now()))[0]!,

    async readToday({ viewer, query }) {
      if (query.cursor)
        throw new Problem('invalid', 'cursor continues one section, at /nights.', { cursor: 'invalid' });
      const [place, now] = [placeOf(board, viewer, query), Date.now()];
      return encodeObject<Today>({
        ...zipObject(SECTIONS, await sectionPages(viewer, SECTIONS, place, query, now)),
        nearestCityId: encodeAscii(cityOf(board, place, query)?.id ?? null),
        clock: encodeAscii(clockAt(now)),
      });
    },

    async searchNights({ viewer, query }) {
      const starts = queryWords(query.q).map((word) => ` ${word}`);
      const matches = ({ words, facts }: BoardEntry) =>
        starts.every((start) => words.includes(start) || board.cities.get(facts.venue.cityId!)?.words.includes(start));
      return (await nearestPage(viewer, query, matches)).json;
    },

    async listArtistNights({ viewer, params, query }) {
      const { empty, json } = await nearestPage(viewer, query, ({ facts }) =>
        facts.lineup.some(({ id }) => id === params.id),
      );
      if (empty) await findArtist(db, viewer.id, params.id);
      return json;
    },

    async listMyGoing({ viewer, query }) {
      const entries = (await markedEntries(db, board, viewer.ownMarks)).sort(byStartThenId);
      return cardPageJson(
        board,
        viewer,
        rankedPage(entries, ({ night }) => canSee(viewer, night), undefined, query),
        positionIn(query),
      );
    },

    async listPins({ viewer, query, request, reply }) {
      if (Object.values(query).some(Boolean)) {
        const now = Date.now();
        const timeline = query.friendsGoing ? await friendsTimeline(viewer) : board.timelineAt(now);
        const pins = timeline.earliest(now, todayFilter(board, viewer, query));
        return encodeObject<Page<Pin>>({
          items: encodeList(pins.map((entry) => entry.factsJson)),
          nextCursor: encodeAscii(null),
        });
      }
      const { etag, gzipped, plain } = pinsFor(viewer);
      reply.headers({ etag, vary: 'accept-encoding' });
      if (request.headers['if-none-match']?.includes(etag)) {
        reply.status(304);
        return Buffer.alloc(0);
      }
      if (!accepts(request.raw).encoding('gzip')) return plain();
      reply.header('content-encoding', 'gzip');
      return gzipped();
    },

    async listCards({ viewer, query }) {
      const now = Date.now();
      const items = query.occurrences.flatMap((key) => {
        const [nightId, sequence] = key.split(':');
        const entry = board.entryAt(nightId!, Number(sequence));
        return entry &&
          entry.end > now &&
          isOpen(entry.night.series, entry.occurrence, now) &&
          canSee(viewer, entry.night)
          ? entry
          : [];
      });
      await refreshTallies(viewer, items);
      return cardPageJson(board, viewer, { items, nextCursor: null });
    },
  };
}
