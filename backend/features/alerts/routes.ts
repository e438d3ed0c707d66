import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { nights, notifications, occurrences } from '@/database/schema';
import { audienceFields } from '@/features/nights/find-night';
import type { Services, SomeHandlers } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { mayReach } from './store';

const serialCursor = z.tuple([z.int()]);

export function alertRoutes({ db }: Services) {
  return {
    async listAlerts({ viewer, query: { cursor, limit } }) {
      const after = decodeCursor(cursor, serialCursor);
      const rows = await db
        .select({
          alert: notifications,
          night: { ...audienceFields, title: nights.title },
          occurrenceDate: occurrences.date,
        })
        .from(notifications)
        .leftJoin(nights, eq(nights.id, notifications.nightId))
        .leftJoin(occurrences, eq(occurrences.id, notifications.occurrenceId))
        .where(and(eq(notifications.userId, viewer.id), after && lt(notifications.serial, after[0])))
        .orderBy(desc(notifications.serial))
        .limit(limit + 1);
      const { items, nextCursor } = pageOf(rows, limit, ({ alert }) => [alert.serial]);
      return {
        nextCursor,
        items: items
          .filter(({ alert, night }) => mayReach(viewer, alert.kind, night))
          .map(({ alert, night, occurrenceDate }) => ({
            ...alert,
            occurrenceDate,
            nightTitle: night?.title ?? null,
            sentAt: alert.sentAt.toISOString(),
          })),
      };
    },
  } satisfies SomeHandlers;
}
