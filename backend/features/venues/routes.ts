import { foldText } from '@nightlife/contract/search-text';
import { uniqBy } from 'es-toolkit';
import { cities, type CityRow } from '@/database/schema';
import { mergeRepeats, nearestNamed, searchAddresses, type Match } from '@/features/geo/address-search';
import { locate } from '@/features/geo/borders';
import { cityFor, requirePortugal, venueCity } from '@/features/geo/venue-city';
import type { Services, SomeHandlers } from '@/features/routing';
import { whole } from '@/foundation/paging';
import { invalid } from '@/foundation/problem';
import { createKnownVenues } from './known-venues';

const MOST_MATCHES = 10;

function describeMatch({ name, within, isVenue, lat, lng, fromOthers }: Match, catalog: CityRow[]) {
  const whereabouts = locate({ lat, lng });
  const city = whereabouts && cityFor({ lat, lng }, whereabouts, catalog);
  if (!city) return [];
  // An organizer's address often ends with the town already.
  const parts = (...texts: string[]) =>
    uniqBy(texts.flatMap((text) => text.split(', ')).filter(Boolean), foldText).join(', ');
  const { municipality } = whereabouts;
  const venue = isVenue ? { name, address: parts(within, municipality) } : null;
  return [{ label: parts(name, within, municipality), venue, lat, lng, cityId: city.id, fromOthers }];
}

export function venueRoutes({ db }: Services) {
  const venuesKnownTo = createKnownVenues(db);
  return {
    async searchAddresses({ viewer, query: { q, lat, lng, cityId } }) {
      const catalog = await db.select().from(cities);
      const city = catalog.find(({ id }) => id === (cityId ?? viewer.cityId));
      if (cityId && !city) throw invalid({ cityId: 'unknown' });
      const origin = lat === undefined || lng === undefined ? city : { lat, lng };
      const matches = searchAddresses(q, origin, await venuesKnownTo(viewer.id));
      const described = matches.flatMap((match) => describeMatch(match, catalog));
      return whole(mergeRepeats(described, (a, b) => a.label === b.label).slice(0, MOST_MATCHES));
    },

    describePoint: async ({ query }) => ({
      ...query,
      cityId: venueCity(query, await db.select().from(cities)).id,
      municipality: requirePortugal(query).municipality,
      nearby: nearestNamed(query),
    }),
  } satisfies SomeHandlers;
}
