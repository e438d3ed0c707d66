import type { Card, CardFacts, Page } from '@nightlife/contract';
import { haversine, haversineToKm, type Direction } from '@nightlife/contract/distance';
import { countsFor } from '@/features/going/tally';
import { roundKm } from '@/features/nights/describe';
import { firstFriendIds } from '@/features/people/circle';
import { encodeAscii, encodeList, encodeObject, joinObjects, type EncodedJson } from '@/foundation/encoded-json';
import type { BoardEntry } from './board-entry';
import type { ListViewer } from './list-viewer';

function cardJson(
  viewer: ListViewer,
  { factsJson, tally, direction }: BoardEntry,
  position?: Direction,
): EncodedJson<Card> {
  const friendIds: string[] = [];
  if (tally) for (const [friendId, marks] of viewer.friendMarks) if (marks.includes(tally.id)) friendIds.push(friendId);
  const { goingCount, universityCount } = countsFor(viewer, tally);
  return joinObjects(
    factsJson,
    encodeAscii<Omit<Card, keyof CardFacts>>({
      distanceKm: position ? roundKm(haversineToKm(haversine(position, direction))) : null,
      goingCount,
      universityCount,
      friendCount: friendIds.length,
      friendIds: firstFriendIds(friendIds),
      going: tally !== undefined && viewer.ownMarks.includes(tally.id),
    }),
  );
}

export const cardPageJson = (viewer: ListViewer, { items, nextCursor }: Page<BoardEntry>, position?: Direction) =>
  encodeObject<Page<Card>>({
    items: encodeList(items.map((entry) => cardJson(viewer, entry, position))),
    nextCursor: encodeAscii(nextCursor),
  });
