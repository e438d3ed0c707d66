import { foldText } from '@nightlife/contract/search-text';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import { only, transactAlone, type Db } from '@/database/database';
import { artists, cities, isUnended, nights, siteState, universities, users } from '@/database/schema';
import { mergeArtist } from '@/features/artists/merge';
import { loadUniversityAliases } from '@/features/catalog/load-catalogs';
import { reassignCities } from '@/features/catalog/reassign-cities';
import { artistRow } from '@/features/catalog/rows';
import { cancelOutsiders } from '@/features/going/attendees';
import { lockNights } from '@/features/nights/find-night';
import { wordsOfPerson } from '@/features/people/people-search';

/** Release 0.1.0 let a mark outlive the right to its night. */
async function cancelOutsidersEverywhere(tx: Db) {
  const limited = and(sql`${nights.universityIds} <> '{}'`, isUnended());
  for (const night of await lockNights(tx, limited)) await cancelOutsiders(tx, night);
}

async function refoldPeople(tx: Db) {
  const people = await tx
    .select({ id: users.id, name: users.displayName, tag: users.tag })
    .from(users)
    .where(isNotNull(users.searchWords));
  for (const some of chunk(people, 5000)) {
    const rows = JSON.stringify(some.map(({ id, name, tag }) => ({ id, words: wordsOfPerson(name!, tag) })));
    await tx.execute(sql`
      update users set search_words = array_to_tsvector(words)
      from json_to_recordset(${rows}::text::json) as folded (id uuid, words text[])
      where users.id = folded.id and search_words <> array_to_tsvector(words)`);
  }
}

/** Artists whose names have become the same are merged into the one with the most followers. */
async function refoldArtists(tx: Db) {
  const all = await tx
    .select()
    .from(artists)
    .orderBy(
      desc(artists.listed),
      sql`(select count(*) from artist_follows where artist_id = artists.id) desc`,
      artists.name,
    );
  const namesakes = Object.values(groupBy(all, ({ name }) => ` ${foldText(name)}`));
  for (const [kept, ...others] of namesakes) for (const { id } of others) await mergeArtist(tx, id, kept!.id);
  for (const [kept] of namesakes) {
    const { searchName, searchLine } = artistRow(kept!.name);
    await tx.update(artists).set({ searchName, searchLine }).where(eq(artists.id, kept!.id));
  }
}

/** Cities and universities are not merged: of two whose names have become the same, one keeps its old search name. */
async function refoldPlaces(tx: Db) {
  for (const table of [cities, universities])
    for (const { id, name } of await tx.select({ id: table.id, name: table.name }).from(table)) {
      const searchName = foldText(name);
      if ((await tx.$count(table, eq(table.searchName, searchName))) === 0)
        await tx.update(table).set({ searchName }).where(eq(table.id, id));
    }
}

/** Changes to stored data that need this program's rules, and so cannot be written in a migration. Only add to it. */
const CONVERSIONS = [
  cancelOutsidersEverywhere,
  refoldPeople,
  refoldArtists,
  refoldPlaces,
  loadUniversityAliases,
  reassignCities,
];

/** Runs the conversions that the data has not been through, in one transaction. */
export function convertData(db: Db): Promise<void> {
  return transactAlone(db, async (tx) => {
    const pending = CONVERSIONS.slice(only(await tx.select().from(siteState)).conversions);
    for (const convert of pending) await convert(tx);
    if (pending.length > 0) await tx.update(siteState).set({ conversions: CONVERSIONS.length });
  });
}
