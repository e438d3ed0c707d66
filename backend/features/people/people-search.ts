import { foldText } from '@nightlife/contract/search-text';
import { and, ne, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { isOnboarded, users } from '@/database/schema';
import { byName, personFields } from './circle';

const MOST_PEOPLE = 20;

const wordsOf = (text: string) =>
  foldText(text)
    .split(/[ .'’-]+/)
    .filter(Boolean);

/** What a person is found by: the words of their name, and their tag as `#ab12`. */
export const searchWordsFor = (displayName: string, tag: string) =>
  sql`array_to_tsvector(${sql.param(wordsOf(`${displayName} #${tag}`))}::text[])`;

export async function searchPeople(db: Db, viewerId: string, query: string) {
  const words = wordsOf(query).map((word) => `'${word.replaceAll('\\', '\\\\')}'`);
  if (words.length === 0) return [];
  const matching = (suffix: string) =>
    sql`${users.searchWords} @@ ${words.map((word) => word + suffix).join(' & ')}::tsquery`;
  const people = await db
    .select(personFields)
    .from(users)
    .where(and(matching(':*'), isOnboarded, ne(users.id, viewerId)))
    // Whole words first, then short names, so that "Ana" is not crowded out by every "Anabela".
    .orderBy(sql`${matching('')} desc`, sql`length(${users.displayName})`, users.id)
    .limit(MOST_PEOPLE);
  return people.sort(byName);
}
