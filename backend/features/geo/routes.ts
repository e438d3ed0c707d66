import { cities } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { whole } from '@/foundation/paging';
import { searchAddresses } from './address-search';
import { locate } from './borders';
import { cityFor, venueCity } from './venue-city';

export function geoRoutes({ db }: Services) {
  return {
    async searchAddresses({ viewer, query }) {
      const catalog = await db.select().from(cities);
      const ownCity = catalog.find(({ id }) => id === viewer.cityId);
      const matches = searchAddresses(query.q, ownCity?.municipalityCode).flatMap((match) => {
        const whereabouts = locate(match);
        const city = whereabouts && cityFor(match, whereabouts, catalog);
        return city ? [{ ...match, cityId: city.id }] : [];
      });
      return whole(matches);
    },

    describePoint: async ({ query }) => ({ ...query, cityId: venueCity(query, await db.select().from(cities)).id }),
  } satisfies SomeHandlers;
}
