import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { spenderFor } from '@/features/limits/daily-limits';
import type { Call, Services, SomeHandlers } from '@/features/routing';
import { dismissPersonReports, hideNight, listDecisions, restoreNight } from './decisions';
import { listHidden, listQueue, listReports, readCase } from './queue';
import { reportNight, reportPerson } from './reports';
import { lift, listSuspensions, suspend } from './suspensions';

export function moderationRoutes(services: Services & { alerts: AlertDispatcher }) {
  const { db, alerts, monitor, settings } = services;
  const reportIn = (call: Call<'reportNight' | 'reportPerson'>) => ({
    viewer: call.viewer,
    ...call.params,
    ...call.body,
    spend: spenderFor(services, call),
  });
  const pushing = <Result>(change: Promise<Result>) => change.finally(alerts.deliverSoon);
  const deciding =
    (decide: typeof hideNight) =>
    ({ viewer, params, body }: Call<'hideNight' | 'restoreNight' | 'dismissPersonReports'>) =>
      pushing(decide(db, viewer, params.id, body?.reportIds));

  return {
    async reportNight(call) {
      const { repeated, effect } = await pushing(reportNight(db, reportIn(call), settings.rateLimitScale));
      if (effect === 'hidden') monitor.hiddenByReports();
      if (effect === 'over_limit') monitor.limitHit('hidings by new accounts');
      return { repeated };
    },
    reportPerson: (call) => reportPerson(db, reportIn(call)),
    listReports: ({ query }) => listReports(db, query),
    listQueue: ({ query }) => listQueue(db, query),
    listHidden: ({ query }) => listHidden(db, query),
    readCase: ({ params }) => readCase(db, params.id),
    hideNight: deciding(hideNight),
    restoreNight: deciding(restoreNight),
    dismissPersonReports: deciding(dismissPersonReports),
    listSuspensions: ({ query }) => listSuspensions(db, query),
    suspend: ({ viewer, body }) => pushing(suspend(db, viewer, body)),
    liftSuspension: ({ viewer, params }) => pushing(lift(db, viewer, params.id, settings.rateLimitScale)),
    listDecisions: ({ query }) => listDecisions(db, query),
  } satisfies SomeHandlers;
}
