import editDistance from 'damerau-levenshtein';
import { KIND_WORDS, MOST_WORDS, type QueryWord } from './address-words';
import type { Gazetteer } from './gazetteer';

// A set of query words is a bit mask. A match is three of them side by side: the words that something answers in any
// way, those that it answers without a slip, and those that it answers whole.
export const ANY = (1 << MOST_WORDS) - 1;
export const FIRM = MOST_WORDS;
export const WHOLE = 2 * MOST_WORDS;

export const asWhole = (words: number) => words | (words << FIRM) | (words << WHOLE);

// In a shorter word, one slip is too often another word.
const SLIP_FROM_LENGTH = 5;

/** Returns the test for one letter changed, added, dropped or swapped with the next. */
function slipTestFor(typed: string) {
  // A slip leaves one end of the word as it was, which rules out nearly every word cheaply.
  const kept = (typed.length - 1) >> 1;
  const [head, tail] = [typed.slice(0, kept), typed.slice(-kept)];
  return (word: string) =>
    Math.abs(word.length - typed.length) <= 1 &&
    (word.startsWith(head) || word.endsWith(tail)) &&
    editDistance(typed, word).steps === 1;
}

function matchVocabulary({ vocabulary, words: known }: Gazetteer, words: QueryWord[]): Int32Array {
  const matches = new Int32Array(vocabulary.size);
  function matchWhole(word: string, typed: number) {
    if (vocabulary.has(word)) matches[vocabulary.get(word)!]! |= asWhole(typed);
  }

  for (const [at, { text, standsFor, asPrefix, optional }] of words.entries()) {
    const typed = 1 << at;
    const isSlip =
      !optional && !KIND_WORDS.has(text) && text.length >= SLIP_FROM_LENGTH ? slipTestFor(text) : undefined;
    const [first, last] = [text.charCodeAt(0), text.charCodeAt(text.length - 1)];
    for (let id = 0; id < known.length && (asPrefix || isSlip); id++) {
      const word = known[id]!;
      if (word.charCodeAt(0) !== first && word.charCodeAt(word.length - 1) !== last) continue;
      if (asPrefix && word.startsWith(text)) matches[id]! |= typed | (typed << FIRM);
      else if (isSlip?.(word)) matches[id]! |= typed;
    }
    for (const word of [text, ...standsFor]) matchWhole(word, typed);
    if (at > 0 && !optional && !words[at - 1]!.optional) matchWhole(words[at - 1]!.text + text, typed | (typed >> 1));
  }
  return matches;
}

/** For each phrase, the query words that it answers and the share of its weight that they cover. */
export function matchPhrases(gazetteer: Gazetteer, words: QueryWord[]) {
  const { phraseWeights, usedWord, usedIn, wordWeights } = gazetteer;
  const wordMatches = matchVocabulary(gazetteer, words);
  const matches = new Int32Array(phraseWeights.length);
  const coverage = new Float32Array(phraseWeights.length);
  for (let use = 0; use < usedWord.length; use++) {
    const match = wordMatches[usedWord[use]!]!;
    if (match === 0) continue;
    const phrase = usedIn[use]!;
    // A query word covers one word of a name, however many begin with it.
    if (match & ANY & ~matches[phrase]!) coverage[phrase]! += wordWeights[usedWord[use]!]! / phraseWeights[phrase]!;
    matches[phrase]! |= match;
  }
  return { matches, coverage };
}
