import { setImmediate as letOthersIn } from 'node:timers/promises';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Db } from '@/database/database';
import { cities, isUnended, nightFacts, nights } from '@/database/schema';
import { locate } from '@/features/geo/borders';
import { cityFor } from '@/features/geo/venue-city';

const VENUES_AT_A_STRETCH = 100;

/** Puts every unended night in the city that the present catalog gives its venue. */
export async function reassignCities(tx: Db) {
  const catalog = await tx.select().from(cities);
  const unended = isUnended();
  const venues = await tx
    .selectDistinct({
      lat: sql<number>`${nightFacts.lat}`,
      lng: sql<number>`${nightFacts.lng}`,
      cityId: nightFacts.cityId,
    })
    .from(nightFacts)
    .innerJoin(nights, eq(nights.id, nightFacts.nightId))
    .where(and(unended, isNotNull(nightFacts.cityId)));
  const moved = [];
  for (const some of chunk(venues, VENUES_AT_A_STRETCH)) {
    await letOthersIn();
    for (const venue of some) {
      const whereabouts = locate(venue);
      const city = whereabouts && cityFor(venue, whereabouts, catalog);
      if (city && city.id !== venue.cityId) moved.push({ ...venue, cityId: city.id });
    }
  }
  await tx.execute(sql`
    update night_facts set city_id = moved."cityId"
    from nights, json_to_recordset(${JSON.stringify(moved)}::text::json) as moved (lat float8, lng float8, "cityId" uuid)
    where nights.id = night_facts.night_id and ${unended} and (night_facts.lat, night_facts.lng) = (moved.lat, moved.lng)`);
}
