import { prepareNightFinder } from '@/features/nights/find-night';
import type { Services, SomeHandlers } from '@/features/routing';
import { listDates } from './dates';
import { createDetailReader } from './detail';

export function detailRoutes({ db }: Services) {
  const findNight = prepareNightFinder(db);
  const readDetail = createDetailReader(db);

  return {
    readNight: async ({ viewer, params, query }) => readDetail(viewer, await findNight(viewer, params.id), query),
    listDates: async ({ viewer, params, query }) => listDates(db, viewer, await findNight(viewer, params.id), query),
  } satisfies SomeHandlers;
}
