import { cities, universities } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { whole } from '@/foundation/paging';

export function catalogRoutes({ db }: Services) {
  return {
    listCities: async () => whole(await db.select().from(cities).orderBy(cities.searchName)),
    listUniversities: async () => whole(await db.select().from(universities).orderBy(universities.searchName)),
  } satisfies SomeHandlers;
}
