import { kmBetween, type Point } from '@nightlife/contract/distance';
import { readQuery, wordsOfPlace } from './address-words';
import { KINDS, loadGazetteer, readRow, roughKmFrom, type Gazetteer } from './gazetteer';
import { POINTS, scoreRows } from './scoring';

// Duplicates are merged afterwards.
const CANDIDATES = 30;

/** More rows to search, besides the bundled ones. */
export interface MoreRows {
  gazetteer: Gazetteer;
  /** `own` rows come first. A row that gives nothing is not offered. */
  standingOf: (row: number) => 'own' | 'shared' | undefined;
}

/** `fromOthers` is a venue that only other people's nights have. */
export type Match = ReturnType<typeof readRow> & { fromOthers: boolean };

/** Keeps each place once, at its best rank. One wrong pin must not move a known venue for everyone. */
export function mergeRepeats<Found extends { fromOthers: boolean }>(
  ranked: Found[],
  isSame: (a: Found, b: Found) => boolean,
): Found[] {
  const kept: Found[] = [];
  for (const found of ranked) {
    const at = kept.findIndex((other) => isSame(other, found));
    if (at === -1) kept.push(found);
    else if (kept[at]!.fromOthers && !found.fromOthers) kept[at] = found;
  }
  return kept;
}

/** Scans every row, which takes a few milliseconds and needs no index. Exact matches come before guesses. */
export function searchAddresses(text: string, origin?: Point, more?: MoreRows): Match[] {
  const query = readQuery(text);
  const best: { gazetteer: Gazetteer; row: number; score: number; fromOthers: boolean }[] = [];

  function search(gazetteer: Gazetteer, standingOf?: MoreRows['standingOf']) {
    scoreRows(gazetteer, query, origin, (row, points) => {
      const standing = standingOf ? standingOf(row) : 'bundled';
      const score = standing === 'own' ? points + POINTS.own : points;
      if (!standing || (best.length === CANDIDATES && score <= best[CANDIDATES - 1]!.score)) return;
      const candidate = { gazetteer, row, score, fromOthers: standing === 'shared' };
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, candidate);
      if (best.length > CANDIDATES) best.pop();
    });
  }

  search(loadGazetteer());
  if (more) search(more.gazetteer, more.standingOf);
  const matches = best.map(({ gazetteer, row, fromOthers }) => ({ ...readRow(gazetteer, row), fromOthers }));
  return mergeRepeats(
    matches.map((match) => ({ ...match, words: wordsOfPlace(match.name.replace(/\(.*\)/, '')) })),
    isSamePlace,
  );
}

/** The sources name one place in several ways: "Tivoli", "Teatro Tivoli" and "Teatro Tivoli BBVA". */
function isSamePlace(...pair: [Match & { words: string[] }, Match & { words: string[] }]): boolean {
  const [shorter, longer] = pair.sort((a, b) => a.words.length - b.words.length);
  if (!shorter.words.every((word) => longer.words.includes(word))) return false;
  const km = kmBetween(shorter, longer);
  return shorter.words.length === longer.words.length ? km < 0.5 : shorter.isVenue && longer.isVenue && km < 0.05;
}

/** The nearest street, landmark or village. */
export function nearestNamed(point: Point): { name: string; meters: number } {
  const gazetteer = loadGazetteer();
  const { kind } = gazetteer.rows;
  const kmTo = roughKmFrom(gazetteer, point);
  let [nearest, leastKm] = [0, Infinity];
  for (let row = 0; row < kind.length; row++) {
    const km = kmTo(row);
    if (km < leastKm && kind[row] !== KINDS.eatery) [nearest, leastKm] = [row, km];
  }
  return { name: readRow(gazetteer, nearest).name, meters: Math.round(leastKm * 1000) };
}
