import { arrayContains, eq } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { artists, cities, nightFacts, nights, universities } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { isBrokenReference, isDuplicate } from '@/foundation/failures';
import { whole } from '@/foundation/paging';
import { found, Problem } from '@/foundation/problem';
import { requireCatalogRows } from './references';
import { artistRow, cityRow, withSearchName } from './rows';

const nameTaken = () => new Problem('name_taken', 'name is already in the catalog.', { name: 'invalid' });
const inUse = () => new Problem('in_use', 'This is in use by people or nights.');

export function catalogRoutes({ db }: Services) {
  /** Runs a change, with the database's refusals put into the API's words. */
  async function edit<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    try {
      return await transact(db, work);
    } catch (error) {
      if (isDuplicate(error)) throw nameTaken();
      throw isBrokenReference(error) ? inUse() : error;
    }
  }

  async function remove(tx: Db, table: typeof cities | typeof universities | typeof artists, id: string) {
    found((await tx.delete(table).where(eq(table.id, id)).returning({ id: table.id }))[0], 'catalog row');
  }

  return {
    listCities: async () => whole(await db.select().from(cities).orderBy(cities.searchName)),
    listUniversities: async () => whole(await db.select().from(universities).orderBy(universities.searchName)),

    createCity: ({ body }) => edit(async (tx) => only(await tx.insert(cities).values(cityRow(body)).returning())),
    updateCity: ({ params, body }) =>
      edit(async (tx) => {
        const before = found((await tx.select().from(cities).where(eq(cities.id, params.id)).for('update'))[0], 'city');
        const after = cityRow({ ...before, ...body });
        // Its nights keep the zone that they were published in.
        if (after.timeZone !== before.timeZone && (await tx.$count(nightFacts, eq(nightFacts.cityId, params.id))) > 0)
          throw inUse();
        return only(await tx.update(cities).set(after).where(eq(cities.id, params.id)).returning());
      }),
    deleteCity: ({ params }) => edit((tx) => remove(tx, cities, params.id)),

    createUniversity: ({ body }) =>
      edit(async (tx) => {
        await requireCatalogRows(tx, cities, 'cityId', [body.cityId]);
        return only(await tx.insert(universities).values(withSearchName(body)).returning());
      }),
    updateUniversity: ({ params: { id }, body }) =>
      edit(async (tx) => {
        await requireCatalogRows(tx, cities, 'cityId', body.cityId ? [body.cityId] : []);
        const [university] = await tx
          .update(universities)
          .set({ id, ...withSearchName(body) })
          .where(eq(universities.id, id))
          .returning();
        return found(university, 'university');
      }),
    deleteUniversity: ({ params }) =>
      edit(async (tx) => {
        await remove(tx, universities, params.id);
        // No foreign key reaches into a night's list of universities.
        if ((await tx.$count(nights, arrayContains(nights.universityIds, [params.id]))) > 0) throw inUse();
      }),

    createArtist: ({ viewer, body }) =>
      edit(async (tx) => {
        const [artist] = await tx
          .insert(artists)
          .values({ ...artistRow(body.name), createdBy: viewer.id })
          // A name that is only in a draft is not in the catalog yet.
          .onConflictDoUpdate({
            target: artists.searchName,
            set: { ...artistRow(body.name), listed: true },
            setWhere: eq(artists.listed, false),
          })
          .returning();
        if (!artist) throw nameTaken();
        return artist;
      }),
    updateArtist: ({ params, body }) =>
      edit(async (tx) =>
        found(
          (await tx.update(artists).set(artistRow(body.name)).where(eq(artists.id, params.id)).returning())[0],
          'artist',
        ),
      ),
    deleteArtist: ({ params }) => edit((tx) => remove(tx, artists, params.id)),
  } satisfies SomeHandlers;
}
