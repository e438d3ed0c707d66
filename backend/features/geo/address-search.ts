import { kmBetween, type Point } from '@nightlife/contract/distance';
import { uniqWith } from 'es-toolkit';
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

export type Match = ReturnType<typeof readRow>;

/** Scans every row, which takes a few milliseconds and needs no index. Exact matches come before guesses. */
export function searchAddresses(text: string, origin?: Point, more?: MoreRows): Match[] {
  const query = readQuery(text);
  const best: { gazetteer: Gazetteer; row: number; score: number }[] = [];

  function search(gazetteer: Gazetteer, standingOf?: MoreRows['standingOf']) {
    scoreRows(gazetteer, query, origin, (row, points) => {
      const standing = standingOf ? standingOf(row) : 'shared';
      const score = standing === 'own' ? points + POINTS.own : points;
      if (!standing || (best.length === CANDIDATES && score <= best[CANDIDATES - 1]!.score)) return;
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { gazetteer, row, score });
      if (best.length > CANDIDATES) best.pop();
    });
  }

  search(loadGazetteer());
  if (more) search(more.gazetteer, more.standingOf);
  const matches = best.map(({ gazetteer, row }) => readRow(gazetteer, row));
  return uniqWith(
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
