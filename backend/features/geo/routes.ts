import { cities } from '@/database/schema';
import type { Context } from '@/server/context';
import type { SomeHandlers } from '@/server/handlers';
import { whole } from '@/server/paging';
import { searchAddresses } from './address-search';
import { locate } from './borders';
import { cityFor, venueCity } from './venue-city';

export function geoRoutes({ db }: Context) {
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
