import { LIMITS } from '@nightlife/contract';
import { foldText, queryWords, searchWords } from '@nightlife/contract/search-text';
import { and, ne, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { users } from '@/database/schema';
import { byName, isReachableBy, personFields } from './circle';

const MOST_PEOPLE = 20;

/** What a person is found by: the words of their name, and their tag as `#ab12`. */
export const wordsOfPerson = (displayName: string, tag: string) => [
  ...searchWords(displayName),
  `#${tag.toLowerCase()}`,
];

export const searchWordsFor = (displayName: string, tag: string) =>
  sql`array_to_tsvector(${sql.param(wordsOfPerson(displayName, tag))}::text[])`;

const quoted = (word: string) => `'${word.replace(/['\\]/g, '\\$&')}'`;

export async function searchPeople(db: Db, viewerId: string, query: string) {
  const words = queryWords(query);
  if (words.join('').length < LIMITS.peopleQuery) return [];
  // Without its #, only a whole tag counts, or "an" would find everyone whose tag begins so.
  const tagged = (word: string) => foldText(query).includes(`#${word}`);
  const term = (word: string, prefix: string) =>
    `(${quoted(word)}${prefix} | ${quoted(`#${word}`)}${tagged(word) ? prefix : ''})`;
  const matching = (prefix: string) =>
    sql`${users.searchWords} @@ ${words.map((word) => term(word, prefix)).join(' & ')}::tsquery`;
  const people = await db
    .select(personFields)
    .from(users)
    .where(and(matching(':*'), isReachableBy(viewerId), ne(users.id, viewerId)))
    // Whole words first, then short names, so that "Ana" is not crowded out by every "Anabela".
    .orderBy(sql`${matching('')} desc`, sql`length(${users.displayName})`, users.id)
    .limit(MOST_PEOPLE);
  return people.sort(byName);
}
