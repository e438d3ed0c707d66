import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import type { Call, Services, SomeHandlers } from '@/features/routing';
import { whole } from '@/foundation/paging';
import { setMark } from './marks';
import { listLostMarks } from './university-change';

export function goingRoutes({ db, events, alerts }: Services & { alerts: AlertDispatcher }) {
  const mark =
    (going: boolean) =>
    async ({ viewer, params, query }: Call<'markGoing' | 'unmarkGoing'>) => {
      const { state, change } = await setMark(db, { userId: viewer.id, nightId: params.id, going, ...query });
      if (change) {
        events.countsChanged([params.id]);
        events.tell(change.friendIds, 'going:friends', change.occurrence);
        if (going && change.friendIds.length > 0) alerts.deliverSoon();
      }
      return state;
    };

  return {
    markGoing: mark(true),
    unmarkGoing: mark(false),
    listLostMarks: async ({ viewer, query }) =>
      whole(await listLostMarks(db, { id: viewer.id, universityId: query.universityId ?? null })),
  } satisfies SomeHandlers;
}
