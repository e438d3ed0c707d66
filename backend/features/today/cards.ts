import type { Card, CardFacts, Page } from '@nightlife/contract';
import { haversine, haversineToKm, type Direction } from '@nightlife/contract/distance';
import { mapValues } from 'es-toolkit';
import { countsFor } from '@/features/going/tally';
import { roundKm } from '@/features/nights/describe';
import { firstFriendIds } from '@/features/people/circle';
import { encodeAscii, encodeList, encodeObject, type EncodedJson } from '@/foundation/encoded-json';
import type { Board } from './board';
import type { BoardEntry } from './board-entry';
import type { ListViewer } from './list-viewer';

// A card's own fields are written by hand, which is faster than encoding an object. Their names are the contract's.
const KEYS = mapValues(
  {
    distanceKm: 0,
    goingCount: 0,
    universityCount: 0,
    friendCount: 0,
    friendIds: 0,
    going: 0,
    myUniversity: 0,
  } satisfies Record<keyof Omit<Card, keyof CardFacts>, 0>,
  (_, name) => `,"${name}":`,
);

const friendsJson = (ids: string[]) =>
  [KEYS.friendCount, ids.length, KEYS.friendIds, encodeAscii(firstFriendIds(ids))].join('');
const NO_FRIENDS = friendsJson([]);
const ENDINGS = [false, true].map((going) =>
  [false, true].map((linked) => [KEYS.going, going, KEYS.myUniversity, linked, '}'].join('')),
);

function cardJson(
  board: Board,
  viewer: ListViewer,
  { night, factsJson, tally, direction }: BoardEntry,
  position?: Direction,
): EncodedJson<Card> {
  const friendIds = tally && viewer.friendsGoing.get(tally.id);
  const { goingCount, universityCount } = countsFor(viewer, tally);
  const distanceKm = position ? roundKm(haversineToKm(haversine(position, direction))) : null;
  const going = tally !== undefined && viewer.ownMarks.includes(tally.id);
  const ending = ENDINGS[Number(going)]![Number(board.isLinked(night, viewer.universityId))];
  return `${factsJson.slice(0, -1)}${KEYS.distanceKm}${distanceKm}${KEYS.goingCount}${goingCount}${KEYS.universityCount}${universityCount}${friendIds ? friendsJson(friendIds) : NO_FRIENDS}${ending}` as EncodedJson<Card>;
}

export const cardPageJson = (
  board: Board,
  viewer: ListViewer,
  { items, nextCursor }: Page<BoardEntry>,
  position?: Direction,
) =>
  encodeObject<Page<Card>>({
    items: encodeList(items.map((entry) => cardJson(board, viewer, entry, position))),
    nextCursor: encodeAscii(nextCursor),
  });
