import { id } from '@nightlife/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { nights, occurrences, type NightRow } from '@/database/schema';
import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { createDetailReader, shownOccurrence } from '@/features/detail/detail';
import { describeNight } from '@/features/nights/describe';
import type { Viewer, Services, SomeHandlers } from '@/features/routing';
import { cursorInstant, decodeCursor, pageOf } from '@/foundation/paging';
import { createNight, deleteNight, updateNight } from './save-night';

const newestCursor = z.tuple([cursorInstant, id]);

export function organizingRoutes({ db, events, alerts }: Services & { alerts: AlertDispatcher }) {
  const readDetail = createDetailReader(db);

  async function afterSaving(viewer: Viewer, night: NightRow) {
    events.countsChanged([night.id]);
    await alerts.announceSoon();
    return readDetail(viewer, night);
  }

  async function summarize(page: NightRow[]) {
    const shown = page.map((night) => ({ night, occurrence: shownOccurrence(night) }));
    const places = sql`select * from unnest(${sql.param(page.map((night) => night.id))}::uuid[], ${sql.param(shown.map(({ occurrence }) => occurrence?.sequence ?? 0))}::int[])`;
    const tallies = await db
      .select()
      .from(occurrences)
      .where(sql`(${occurrences.nightId}, ${occurrences.sequence}) in (${places})`);
    return shown.map(({ night, occurrence }) => ({
      ...describeNight(night, occurrence),
      goingCount: tallies.find(({ nightId }) => nightId === night.id)?.goingCount ?? 0,
    }));
  }

  return {
    createNight: async ({ viewer, body }) => afterSaving(viewer, await createNight(db, viewer.id, body)),
    updateNight: async ({ viewer, params, body }) =>
      afterSaving(viewer, await updateNight(db, viewer, params.id, body)),

    async deleteNight({ viewer, params }) {
      await deleteNight(db, viewer, params.id);
      alerts.deliverSoon();
    },

    async listMyNights({ viewer, query: { cursor, limit } }) {
      const after = decodeCursor(cursor, newestCursor);
      const rows = await db
        .select()
        .from(nights)
        .where(
          and(
            eq(nights.organizerId, viewer.id),
            ne(nights.status, 'deleted'),
            after && sql`(${nights.createdAt}, ${nights.id}) < (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(desc(nights.createdAt), desc(nights.id))
        .limit(limit + 1);
      const page = pageOf(rows, limit, (night) => [night.createdAt, night.id]);
      return { ...page, items: await summarize(page.items) };
    },
  } satisfies SomeHandlers;
}
