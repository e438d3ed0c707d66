import { foldText } from '@nightlife/contract/search-text';
import { arrayContains, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { only, transactAlone, type Db } from '@/database/database';
import { artists, cities, nightFacts, nights, universities } from '@/database/schema';
import { mergeArtist, removeArtist } from '@/features/artists/merge';
import { reassignCities } from '@/features/catalog/reassign-cities';
import { requireCatalogRows } from '@/features/catalog/references';
import { artistRow, cityRow, withSearchName } from '@/features/catalog/rows';
import type { Services, SomeHandlers } from '@/features/routing';
import { isBrokenReference, isDuplicate } from '@/foundation/failures';
import { changedMeanwhile, found, invalid, Problem } from '@/foundation/problem';
import { record } from './decisions';

type Fields = Record<string, unknown>;

const taken = (field: string) => invalid({ [field]: 'taken' }, 'name_taken');
const inUse = () => new Problem('in_use', 'This is in use by people or nights.');

/** A field that already holds what is asked for is no conflict, so that an edit can be sent twice. */
function requireUnchanged(stored: Fields, was: Fields = {}, changes: Fields) {
  const differs = (field: string) => ![was[field], changes[field]].some((value) => isEqual(value, stored[field]));
  if (Object.keys(was).some(differs)) throw changedMeanwhile();
}

async function requireFreeShortName(tx: Db, shortName: string) {
  const all = await tx.select({ shortName: universities.shortName }).from(universities);
  if (all.some((other) => foldText(other.shortName) === foldText(shortName))) throw taken('shortName');
}

const findArtist = async (tx: Db, id: string) =>
  found((await tx.select().from(artists).where(eq(artists.id, id)))[0], 'artist');

export function catalogEditingRoutes({ db }: Services) {
  /** Runs one change of a catalog at a time, with the database's refusals put into the API's words. */
  async function edit<Result>(work: (tx: Db) => Promise<Result>) {
    try {
      return await transactAlone(db, work);
    } catch (error) {
      if (isDuplicate(error)) throw taken('name');
      throw isBrokenReference(error) ? inUse() : error;
    }
  }

  async function remove(tx: Db, table: typeof cities | typeof universities, id: string) {
    found((await tx.delete(table).where(eq(table.id, id)).returning({ id: table.id }))[0], 'catalog row');
  }

  return {
    createCity: ({ body }) =>
      edit(async (tx) => {
        const city = only(await tx.insert(cities).values(cityRow(body)).returning());
        await reassignCities(tx);
        return city;
      }),
    updateCity: ({ params: { id }, body: { was, ...changes } }) =>
      edit(async (tx) => {
        const before = found((await tx.select().from(cities).where(eq(cities.id, id)))[0], 'city');
        requireUnchanged(before, was, changes);
        const after = cityRow({ ...before, ...changes });
        // Its nights keep the zone that they were published in.
        if (after.timeZone !== before.timeZone && (await tx.$count(nightFacts, eq(nightFacts.cityId, id))) > 0)
          throw inUse();
        const city = only(await tx.update(cities).set(after).where(eq(cities.id, id)).returning());
        if (after.lat !== before.lat || after.lng !== before.lng) await reassignCities(tx);
        return city;
      }),
    deleteCity: ({ params }) => edit((tx) => remove(tx, cities, params.id)),

    createUniversity: ({ body }) =>
      edit(async (tx) => {
        await requireCatalogRows(tx, cities, 'cityId', [body.cityId]);
        await requireFreeShortName(tx, body.shortName);
        return only(await tx.insert(universities).values(withSearchName(body)).returning());
      }),
    updateUniversity: ({ params: { id }, body: { was, ...changes } }) =>
      edit(async (tx) => {
        const before = found((await tx.select().from(universities).where(eq(universities.id, id)))[0], 'university');
        requireUnchanged(before, was, changes);
        const { cityId, shortName = before.shortName } = changes;
        await requireCatalogRows(tx, cities, 'cityId', cityId ? [cityId] : []);
        if (foldText(shortName) !== foldText(before.shortName)) await requireFreeShortName(tx, shortName);
        return only(
          await tx
            .update(universities)
            .set({ id, ...withSearchName(changes) })
            .where(eq(universities.id, id))
            .returning(),
        );
      }),
    deleteUniversity: ({ params }) =>
      edit(async (tx) => {
        await remove(tx, universities, params.id);
        // No foreign key reaches into a night's list of universities.
        if ((await tx.$count(nights, arrayContains(nights.universityIds, [params.id]))) > 0) throw inUse();
      }),

    createArtist: ({ viewer, body }) =>
      edit(async (tx) => {
        const row = { ...artistRow(body.name), createdBy: viewer.id, listed: true };
        const [artist] = await tx
          .insert(artists)
          .values(row)
          // A name that is only in a draft is not in the catalog yet.
          .onConflictDoUpdate({ target: artists.searchName, set: row, setWhere: eq(artists.listed, false) })
          .returning();
        if (!artist) throw taken('name');
        return artist;
      }),
    updateArtist: ({ params: { id }, body: { was, name } }) =>
      edit(async (tx) => {
        requireUnchanged(await findArtist(tx, id), was, { name });
        return only(await tx.update(artists).set(artistRow(name)).where(eq(artists.id, id)).returning());
      }),
    mergeArtist: ({ viewer, params: { id }, body: { intoId } }) =>
      edit(async (tx) => {
        if (id === intoId) throw invalid({ intoId: 'invalid' });
        const [merged, kept] = [await findArtist(tx, id), await findArtist(tx, intoId)];
        await mergeArtist(tx, id, intoId);
        if (merged.listed) await tx.update(artists).set({ listed: true }).where(eq(artists.id, intoId));
        await record(tx, viewer, 'merge_artist', { subject: `${merged.name} → ${kept.name}` });
      }),
    deleteArtist: ({ viewer, params: { id } }) =>
      edit(async (tx) => {
        const { name } = await findArtist(tx, id);
        await removeArtist(tx, id);
        await record(tx, viewer, 'remove_artist', { subject: name });
      }),
  } satisfies SomeHandlers;
}
