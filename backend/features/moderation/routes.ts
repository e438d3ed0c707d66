import { id } from '@nightlife/contract';
import { and, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf, transact } from '@/database/database';
import { lockUser } from '@/database/locks';
import { nights, reports } from '@/database/schema';
import { findNights, lockNight } from '@/features/nights/find-night';
import { defaultOccurrence } from '@/features/nights/series';
import { canSee } from '@/features/nights/visibility';
import type { Call, Services, SomeHandlers } from '@/features/routing';
import { cursorInstant, decodeCursor, pageOf } from '@/foundation/paging';
import { notFound, Problem } from '@/foundation/problem';
import { setStatus } from './hiding';

const REPORTS_THAT_HIDE = 3;
const queueCursor = z.tuple([z.boolean(), cursorInstant, id]);
const isOpen = eq(reports.status, 'open');

export function moderationRoutes({ db }: Services) {
  const decide =
    (status: 'published' | 'hidden') =>
    ({ viewer, params }: Call<'hideNight' | 'restoreNight'>) =>
      transact(db, async (tx) => {
        const night = await lockNight(tx, viewer, params.id);
        if (night.status === 'draft') throw new Problem('wrong_state', 'A draft is not published.');
        await tx.update(reports).set({ status: 'resolved' }).where(eq(reports.nightId, night.id));
        await setStatus(tx, night, status);
      });

  return {
    hideNight: decide('hidden'),
    restoreNight: decide('published'),

    reportNight: ({ viewer, params, body }) =>
      transact(db, async (tx) => {
        await lockUser(tx, viewer.id);
        const night = await lockNight(tx, viewer, params.id);
        if (!canSee(viewer, night)) throw notFound('night');
        await tx
          .insert(reports)
          .values({ nightId: night.id, reporterId: viewer.id, ...body })
          .onConflictDoNothing();
        const open = await tx.$count(
          reports,
          and(eq(reports.nightId, night.id), isOpen, isNotNull(reports.reporterId)),
        );
        if (open >= REPORTS_THAT_HIDE) await setStatus(tx, night, 'hidden');
      }),

    async listReports({ query: { cursor, limit } }) {
      const after = decodeCursor(cursor, queueCursor);
      const rows = await db
        .select({ report: reports, nightStatus: nights.status })
        .from(reports)
        .innerJoin(nights, eq(nights.id, reports.nightId))
        .where(
          and(
            ne(nights.status, 'deleted'),
            or(isOpen, eq(nights.status, 'hidden')),
            after && sql`(${isOpen}, ${reports.createdAt}, ${reports.id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
          ),
        )
        .orderBy(desc(isOpen), desc(reports.createdAt), desc(reports.id))
        .limit(limit + 1);
      const { items, nextCursor } = pageOf(rows, limit, ({ report }) => [
        report.status === 'open',
        report.createdAt,
        report.id,
      ]);
      const reported = await findNights(
        db,
        isAnyOf(
          nights.id,
          items.map(({ report }) => report.nightId),
        ),
      );
      const titles = new Map(reported.map(({ id, series }) => [id, defaultOccurrence(series, Date.now()).facts.title]));
      return {
        items: items.map(({ report, nightStatus }) => ({
          ...report,
          nightStatus,
          nightTitle: titles.get(report.nightId) ?? '',
        })),
        nextCursor,
      };
    },
  } satisfies SomeHandlers;
}
