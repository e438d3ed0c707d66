import type { Point } from '@nightlife/contract/distance';
import { readQuery, WAY_KINDS, type QueryWord } from './address-words';
import { loadGazetteer, type Gazetteer } from './gazetteer';

const MOST_MATCHES = 10;
// Rows with the same label are merged afterwards.
const CANDIDATES = 2 * MOST_MATCHES;
const POINTS = { wholeName: 10, wholeWord: 1.5, optionalWord: 1, ownCity: 3, postalArea: 5, postalCode: 2 };
const WAY_KIND_WEIGHT = 0.25;

// Sets of query words are bit masks: the low half for any match, the high half for a match of the whole word.
const WHOLE = 16;
const ANY = (1 << WHOLE) - 1;

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** For each word of the gazetteer, the query words that it answers. */
function matchVocabulary({ vocabulary }: Gazetteer, words: QueryWord[]): Int32Array {
  const masks = new Int32Array(vocabulary.size);
  for (const [at, { text, standsFor, asPrefix }] of words.entries()) {
    if (asPrefix) vocabulary.forEach((id, word) => word.startsWith(text) && (masks[id]! |= 1 << at));
    for (const word of [text, ...standsFor]) {
      const id = vocabulary.get(word);
      if (id !== undefined) masks[id]! |= (1 << at) | (1 << (at + WHOLE));
    }
  }
  return masks;
}

/** For each phrase, the query words that it answers and the share of itself that they cover. */
function matchPhrases(gazetteer: Gazetteer, wordMasks: Int32Array) {
  const { phrases, phraseStarts, phraseWords, vocabulary } = gazetteer;
  const weights = new Float32Array(vocabulary.size).fill(1);
  for (const kind of WAY_KINDS) weights[vocabulary.get(kind)!] = WAY_KIND_WEIGHT;

  const masks = new Int32Array(phrases.length);
  const coverage = new Float32Array(phrases.length);
  for (let phrase = 0; phrase < phrases.length; phrase++) {
    let mask = 0;
    let matched = 0;
    let total = 0;
    for (let at = phraseStarts[phrase]!; at < phraseStarts[phrase + 1]!; at++) {
      const word = phraseWords[at]!;
      total += weights[word]!;
      // A query word covers one word of a name, however many begin with it.
      if (wordMasks[word]! & ANY & ~mask) matched += weights[word]!;
      mask |= wordMasks[word]!;
    }
    masks[phrase] = mask;
    if (matched > 0) coverage[phrase] = matched / total;
  }
  return { masks, coverage };
}

interface Candidate {
  row: number;
  score: number;
}

function keep(best: Candidate[], candidate: Candidate) {
  best.splice(best.findLastIndex(({ score }) => score >= candidate.score) + 1, 0, candidate);
  best.length = Math.min(best.length, CANDIDATES);
}

/** Scans every row, which takes a few milliseconds and needs no index. */
export function searchAddresses(query: string, ownMunicipalityCode?: string): (Point & { label: string })[] {
  const gazetteer = loadGazetteer();
  const { words, postalArea, postalCode } = readQuery(query);
  const { masks, coverage } = matchPhrases(gazetteer, matchVocabulary(gazetteer, words));
  const required = words.reduce((mask, word, at) => (word.optional ? mask : mask | (1 << at)), 0);
  const own = Number(ownMunicipalityCode ?? -1);
  const best: Candidate[] = [];

  const { size, name: names, within, municipality } = gazetteer;
  for (let row = 0; row < size; row++) {
    const name = names[row]!;
    const answered = masks[name]! | masks[within[row]!]! | masks[municipality[row]!]!;
    if ((answered & required) !== required) continue;
    const inPostalArea = Math.floor(gazetteer.postalCode[row]! / 1000) === postalArea;
    if (required === 0 && masks[name] === 0 && !inPostalArea) continue;

    const score =
      POINTS.wholeName * coverage[name]! +
      POINTS.wholeWord * countBits((answered >>> WHOLE) & required) +
      POINTS.optionalWord * countBits(masks[name]! & ANY & ~required) +
      (gazetteer.municipalityCode[row] === own ? POINTS.ownCity : 0) +
      (inPostalArea ? POINTS.postalArea : 0) +
      (gazetteer.postalCode[row] === postalCode ? POINTS.postalCode : 0) +
      gazetteer.milliProminence[row]! / 1000;
    if (best.length === CANDIDATES && score <= best[CANDIDATES - 1]!.score) continue;
    keep(best, { row, score });
  }

  const matches = best.map(({ row }) => describeRow(gazetteer, row));
  return matches
    .filter(({ label }, at) => matches.findIndex((other) => other.label === label) === at)
    .slice(0, MOST_MATCHES);
}

function describeRow({ phrases, name, within, municipality, microLat, microLng }: Gazetteer, row: number) {
  const parts = [name, within, municipality].map((column) => phrases[column[row]!]).filter(Boolean);
  return { label: [...new Set(parts)].join(', '), lat: microLat[row]! / 1e6, lng: microLng[row]! / 1e6 };
}
