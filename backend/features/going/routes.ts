import type { Context } from '@/server/context';
import type { Call, SomeHandlers } from '@/server/handlers';
import { setMark } from './marks';

export function goingRoutes({ db, live, alerts }: Context) {
  const mark =
    (going: boolean) =>
    async ({ viewer, params, query }: Call<'markGoing' | 'unmarkGoing'>) => {
      const { state, change } = await setMark(db, { userId: viewer.id, nightId: params.id, going, ...query });
      if (change) {
        live.countsChanged([params.id]);
        live.tell(change.friendIds, 'going:friends', change.occurrence);
        if (going && change.friendIds.length > 0) alerts.deliverSoon();
      }
      return state;
    };

  return { markGoing: mark(true), unmarkGoing: mark(false) } satisfies SomeHandlers;
}
