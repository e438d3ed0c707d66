import { eq, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { transact, type Db } from '@/database/database';
import { cities, siteState, universities } from '@/database/schema';
import { readCsv } from '@/foundation/read-csv';
import { cityRow, withSearchName } from './rows';

/** Fills the catalogs of a new database. Afterwards they are the moderators', and a restart changes nothing. */
export function loadCatalogs(db: Db): Promise<void> {
  return transact(db, async (tx) => {
    const [isNew] = await tx.insert(siteState).values({}).onConflictDoNothing().returning();
    if (!isNew) return;

    const cityRows = readCsv<'name' | 'lat' | 'lng'>('cities.csv').map(({ name, lat, lng }) =>
      cityRow({ name, lat: Number(lat), lng: Number(lng) }),
    );
    const cityIds = new Map((await tx.insert(cities).values(cityRows).returning()).map(({ name, id }) => [name, id]));
    const universityRows = readCsv<'name' | 'shortName' | 'city'>('universities.csv').map(({ name, shortName, city }) =>
      withSearchName({ name, shortName, cityId: cityIds.get(city)! }),
    );
    await tx.insert(universities).values(universityRows);
  });
}

/** Gives the bundled universities their aliases, going by the name or the short name that they were loaded with. */
export async function loadUniversityAliases(tx: Db) {
  const aliases = groupBy(readCsv<'shortName' | 'alias'>('university-aliases.csv'), (row) => row.shortName);
  for (const { name, shortName } of readCsv<'name' | 'shortName'>('universities.csv'))
    await tx
      .update(universities)
      .set({ aliases: aliases[shortName]?.map(({ alias }) => alias) ?? [] })
      .where(or(eq(universities.name, name), eq(universities.shortName, shortName)));
}
