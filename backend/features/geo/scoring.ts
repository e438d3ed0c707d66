import type { Point } from '@nightlife/contract/distance';
import { KIND_WORDS, WAY_KINDS, type AddressQuery } from './address-words';
import { isVenue, roughKmFrom, weightOf, type Gazetteer } from './gazetteer';
import { ANY, asWhole, FIRM, matchPhrases, WHOLE } from './word-matches';

/** `exact` outweighs all the others together, and so does `own` within the exact matches and within the guesses. */
export const POINTS = {
  exact: 200,
  own: 100,
  wholeName: 10,
  wholeQuery: 15,
  wholeWord: 1.5,
  optionalWord: 1,
  inTown: 3,
  inRegion: 1.5,
  postalArea: 5,
  postalCode: 2,
};
// Initials may be those of several places, so a name that spells them out comes first.
const INITIALS_COVERAGE = 0.8;

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

const nearness = (km: number) => POINTS.inTown / (1 + (km / 8) ** 2) + POINTS.inRegion / (1 + km / 60);

/** Calls `found` with each row that matches, and its score. */
export function scoreRows(
  gazetteer: Gazetteer,
  { words, postalArea, postalCode }: AddressQuery,
  origin: Point | undefined,
  found: (row: number, score: number) => void,
) {
  const { rows } = gazetteer;
  const { matches, coverage } = matchPhrases(gazetteer, words);
  const kmTo = origin && roughKmFrom(gazetteer, origin);
  const maskOf = (passes: (word: (typeof words)[number]) => boolean) =>
    words.reduce((mask, word, at) => (passes(word) ? mask | (1 << at) : mask), 0);
  const required = maskOf(({ optional }) => !optional);
  const amongKinds = (isKind: (word: string) => boolean) =>
    maskOf(({ text, standsFor }) => [text, ...standsFor].some(isKind));
  const telling = required & ~amongKinds((word) => KIND_WORDS.has(word));
  const namesAWay = amongKinds((word) => WAY_KINDS.includes(word)) !== 0;
  const weights = words.map(({ text, standsFor }) => weightOf(standsFor[0] ?? text));
  const weigh = (mask: number) => weights.reduce((sum, weight, at) => (mask & (1 << at) ? sum + weight : sum), 0);
  const queryWeight = weigh(required);

  /** Whether a row that lacks some of the query's words is still likely to be what was meant. */
  function isLikely(row: number, match: number, nameMatch: number, covered: number): boolean {
    // A town's name alone does not pick out a place in that town.
    const named = nameMatch & telling & ~matches[rows.municipality[row]!]!;
    if (named === 0) return false;
    // Streets share their names with everything, so a kind may be added to one but only a kind of way swapped.
    if (!isVenue(rows.kind[row]!))
      return covered > (namesAWay ? 0.7 : 0.99) && ((match >>> WHOLE) & telling) === telling;
    if (covered < 0.5) return false;
    if ((match & telling) === telling || (covered > 0.99 && countBits(named) > 1)) return true;
    return weigh(match & required) > queryWeight / 2 && ((nameMatch >>> WHOLE) & named) !== 0;
  }

  const { name: names, shortNames, within, municipality } = rows;
  for (let row = 0; row < names.length; row++) {
    const name = names[row]!;
    const byShortName = asWhole(matches[shortNames[row]!]! >>> WHOLE);
    const nameMatch = matches[name]! | byShortName;
    const match = nameMatch | matches[within[row]!]! | matches[municipality[row]!]!;
    const answersAll = (match & required) === required;
    if (!answersAll && (nameMatch & telling) === 0) continue;

    const spelledOut = (byShortName & matches[name]!) >>> WHOLE !== 0;
    const covered = spelledOut ? 1 : Math.max(coverage[name]!, byShortName ? INITIALS_COVERAGE : 0);
    if (!answersAll && !isLikely(row, match, nameMatch, covered)) continue;
    const inPostalArea = Math.floor(rows.postalCode[row]! / 1000) === postalArea;
    const exact = ((match >>> FIRM) & required) === required;
    if ((required === 0 || !exact) && nameMatch === 0 && !inPostalArea) continue;

    const score =
      (exact ? POINTS.exact : 0) +
      POINTS.wholeQuery * (answersAll ? 1 : weigh(match & required) / queryWeight) +
      POINTS.wholeName * covered +
      POINTS.wholeWord * countBits((match >>> WHOLE) & required) +
      POINTS.optionalWord * countBits(nameMatch & ANY & ~required) +
      (kmTo ? nearness(kmTo(row)) : 0) +
      (inPostalArea ? POINTS.postalArea : 0) +
      (rows.postalCode[row] === postalCode ? POINTS.postalCode : 0) +
      rows.milliProminence[row]! / 1000;
    found(row, score);
  }
}
