import { deburr } from 'es-toolkit/string';

// The one way in which text is compared, by every search and every catalog, on the server and in the app.

/** Two names are the same when this is: no case, accents, invisible characters, extra spaces or kinds of apostrophe. */
export function foldText(text: string): string {
  const plain = text.replace(/[‘’‛ʼʻ`´′]/g, "'").replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return deburr(plain.normalize('NFKD')).toLowerCase().replace(/\s+/g, ' ').trim();
}

const wordsIn = (folded: string) => folded.replaceAll("'", '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];

/** The words of a query, without the punctuation and emoji around them, unless those are all that it has. */
export function queryWords(query: string): string[] {
  const folded = foldText(query);
  const words = wordsIn(folded);
  return words.length > 0 ? words : folded.split(' ').filter(Boolean);
}

/** The words that a text is found by. "d'Ávila" has "davila" and "avila", and "M.I.A." has "mia" too. */
export function searchWords(text: string): string[] {
  const folded = foldText(text);
  return [
    ...new Set([...queryWords(text), ...wordsIn(folded.replaceAll("'", ' ')), ...wordsIn(folded.replaceAll('.', ''))]),
  ];
}

/** A text's words, each after a space, so that finding the start of one is finding a substring. */
export const searchLine = (text: string) => ` ${searchWords(text).join(' ')}`;

/** Whether each word of the query starts a word of the text, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const line = searchLine(text);
  return queryWords(query).every((word) => line.includes(` ${word}`));
}
