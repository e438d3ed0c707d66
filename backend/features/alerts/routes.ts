import type { Alert } from '@nightlife/contract';
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { notifications } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { updateAlerts } from './store';
import { readAlerts } from './true-alerts';

const serialCursor = z.tuple([z.int()]);

export function alertRoutes({ db }: Services) {
  return {
    async listAlerts({ viewer, query: { cursor, limit } }) {
      let [before] = decodeCursor(cursor, serialCursor) ?? [];
      const listed: (Alert & { serial: number })[] = [];
      // Alerts that are no longer true do not shorten the page.
      while (listed.length <= limit) {
        const own = and(
          eq(notifications.userId, viewer.id),
          before === undefined ? undefined : lt(notifications.serial, before),
        );
        const batch = await readAlerts(db, own, 2 * limit);
        for (const { stored, says } of batch) if (says) listed.push({ ...says, serial: stored.serial });
        if (batch.length < 2 * limit) break;
        before = batch.at(-1)!.stored.serial;
      }
      return pageOf(listed, limit, ({ serial }) => [serial]);
    },

    async readAlerts({ viewer }) {
      const unread = await db
        .select({ id: notifications.id })
        .from(notifications)
        .where(and(eq(notifications.userId, viewer.id), eq(notifications.read, false)));
      await updateAlerts(
        db,
        unread.map(({ id }) => id),
        { read: true },
      );
    },
  } satisfies SomeHandlers;
}
