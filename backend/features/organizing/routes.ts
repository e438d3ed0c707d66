import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { createDetailReader } from '@/features/detail/detail';
import { impactOf } from '@/features/going/attendees';
import { spenderFor } from '@/features/limits/daily-limits';
import { prepareNightFinder } from '@/features/nights/find-night';
import { isOpen, occurrenceAt } from '@/features/nights/series';
import type { Services, SomeHandlers, Viewer } from '@/features/routing';
import { listMyNights } from './my-nights';
import {
  createNight,
  deleteDate,
  deleteNight,
  requireOrganizer,
  updateDate,
  updateNight,
  type Saved,
} from './save-night';

export function organizingRoutes(services: Services & { alerts: AlertDispatcher }) {
  const { db, events, alerts } = services;
  const findNight = prepareNightFinder(db);
  const readDetail = createDetailReader(db);

  async function afterSaving(viewer: Viewer, { night, sequence }: Saved) {
    events.countsChanged([night.id]);
    await alerts.announceSoon();
    // An edit may have moved its date past the 60 days that are open.
    const open = sequence !== undefined && isOpen(night.series, occurrenceAt(night.series, sequence), Date.now());
    return readDetail(viewer, night, open ? { sequence } : {});
  }

  return {
    createNight: async ({ body, ...call }) =>
      afterSaving(call.viewer, await createNight(db, call.viewer.id, body, spenderFor(services, call))),
    updateNight: async ({ params, body, ...call }) =>
      afterSaving(call.viewer, await updateNight(db, call.viewer, params.id, body, spenderFor(services, call))),
    updateDate: async ({ params, body, ...call }) =>
      afterSaving(call.viewer, await updateDate(db, call.viewer, params, body, spenderFor(services, call))),
    deleteNight: ({ viewer, params }) => deleteNight(db, viewer, params.id).then(alerts.deliverSoon),
    cancelDate: ({ viewer, params }) => deleteDate(db, viewer, params).then(alerts.deliverSoon),
    readImpact: async ({ viewer, params, query }) =>
      impactOf(db, requireOrganizer(viewer, await findNight(viewer, params.id)), query),
    listMyNights: ({ viewer, query }) => listMyNights(db, viewer.id, query),
  } satisfies SomeHandlers;
}
