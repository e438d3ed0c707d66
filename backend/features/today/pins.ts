import { hash } from 'node:crypto';
import { groupBy, partition } from 'es-toolkit';
import { canSee, isPublic, type Onlooker } from '@/features/nights/visibility';
import { gzipAfter, pieceOf, type Piece } from '@/foundation/gzip-pieces';
import type { Board } from './board';
import type { BoardEntry } from './board-entry';

// Everyone gets the same open nights, so those are encoded and compressed once, a day at a time. Each answer adds the
// limited nights that its viewer may see.

interface Day extends Piece {
  entries: BoardEntry[];
  digest: string;
}

const latin1 = (text: string) => Buffer.from(text, 'latin1');
const pinsOf = (entries: BoardEntry[]) => entries.map(({ factsJson }) => factsJson).join();
const [OPENING, COMMA] = [pieceOf(latin1('{"items":[')), pieceOf(latin1(','))];

function encodeDay(entries: BoardEntry[], before?: Day): Day {
  if (before?.entries.length === entries.length && entries.every((entry, at) => entry === before.entries[at]))
    return before;
  const bytes = latin1(pinsOf(entries));
  return { ...pieceOf(bytes), entries, digest: hash('sha1', bytes) };
}

function sharedPins(board: Board, now: number, daysBefore?: Map<string, Day>) {
  const timeline = board.timelineAt(now);
  const entries = timeline.earliest(now, () => true);
  const [open, limited] = partition(entries, ({ night }) => isPublic(night));
  const byDate = Object.entries(groupBy(open, ({ occurrence }) => occurrence.date));
  const days = new Map(byDate.map(([date, some]) => [date, encodeDay(some, daysBefore?.get(date))]));
  const pieces = [OPENING, ...[...days.values()].flatMap<Piece>((day) => [COMMA, day]).slice(1)];

  const [revision, firstEnd] = [
    board.knownRevision,
    entries.reduce((first, { end }) => Math.min(first, end), Infinity),
  ];
  return {
    days,
    limited,
    pieces,
    gzipWith: gzipAfter(pieces),
    digest: hash('sha1', [...days.values()].map(({ digest }) => digest).join()),
    holdsAt: (time: number) =>
      time >= now && time < firstEnd && revision === board.knownRevision && timeline === board.timelineAt(time),
  };
}

/** Returns the function that gives all of a viewer's pins. The tag depends on their bytes alone, so servers agree on it. */
export function createPinLister(board: Board) {
  let shared: ReturnType<typeof sharedPins> | undefined;
  return (viewer: Onlooker) => {
    const now = Date.now();
    if (!shared?.holdsAt(now)) shared = sharedPins(board, now, shared?.days);
    const { days, limited, pieces, gzipWith, digest } = shared;
    const own = pinsOf(limited.filter(({ night }) => canSee(viewer, night)));
    const ending = latin1(`${own && days.size > 0 ? ',' : ''}${own}],"nextCursor":null}`);
    return {
      etag: `W/"${hash('sha1', digest + own, 'base64url')}"`,
      gzipped: () => gzipWith(ending),
      plain: () => Buffer.concat([...pieces.map(({ bytes }) => bytes), ending]),
    };
  };
}
