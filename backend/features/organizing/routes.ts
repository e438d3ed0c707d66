import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { createDetailReader } from '@/features/detail/detail';
import { impactOf } from '@/features/going/attendees';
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

export function organizingRoutes({ db, events, alerts }: Services & { alerts: AlertDispatcher }) {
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
    createNight: async ({ viewer, body }) => afterSaving(viewer, await createNight(db, viewer.id, body)),
    updateNight: async ({ viewer, params, body }) =>
      afterSaving(viewer, await updateNight(db, viewer, params.id, body)),
    updateDate: async ({ viewer, params, body }) => afterSaving(viewer, await updateDate(db, viewer, params, body)),
    deleteNight: ({ viewer, params }) => deleteNight(db, viewer, params.id).then(alerts.deliverSoon),
    cancelDate: ({ viewer, params }) => deleteDate(db, viewer, params).then(alerts.deliverSoon),
    readImpact: async ({ viewer, params, query }) =>
      impactOf(db, requireOrganizer(viewer, await findNight(viewer, params.id)), query),
    listMyNights: ({ viewer, query }) => listMyNights(db, viewer.id, query),
  } satisfies SomeHandlers;
}
