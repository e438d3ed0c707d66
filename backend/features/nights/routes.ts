import type { Context } from '@/server/context';
import type { SomeHandlers } from '@/server/handlers';
import { nightDetail } from './detail';
import { findNight } from './find-night';

export function nightRoutes({ db }: Context) {
  return {
    readNight: async ({ viewer, params, query }) =>
      nightDetail(db, viewer, await findNight(db, viewer, params.id), query),
  } satisfies SomeHandlers;
}
