import type { Context } from '@/server/context';
import type { SomeHandlers } from '@/server/handlers';
import { createDetailReader } from './detail';
import { prepareNightFinder } from './find-night';

export function nightRoutes({ db }: Context) {
  const findNight = prepareNightFinder(db);
  const readDetail = createDetailReader(db);

  return {
    readNight: async ({ viewer, params, query }) => readDetail(viewer, await findNight(viewer, params.id), query),
  } satisfies SomeHandlers;
}
