import { id as idRule, LIMITS, type ModerationCase } from '@nightlife/contract';
import { and, desc, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { compact, groupBy, keyBy } from 'es-toolkit';
import { z } from 'zod';
import { isAnyOf, type Db } from '@/database/database';
import { nights, reports, users } from '@/database/schema';
import { describeNight, shownOccurrence } from '@/features/nights/describe';
import { findNights, type Night } from '@/features/nights/find-night';
import { personFields } from '@/features/people/circle';
import type { Call } from '@/features/routing';
import { cursorInstant, decodeCursor, pageOf } from '@/foundation/paging';
import { found } from '@/foundation/problem';
import { wasPublished } from './decisions';
import { isOpen, REPORTS_THAT_HIDE } from './reports';

type PageQuery = Call<'listQueue'>['query'];

const caseId = sql<string>`coalesce(${reports.nightId}, ${reports.userId})`;
const rankedCursor = z.tuple([z.int().min(0).max(9), cursorInstant, idRule]);
const nightStands = or(isNull(nights.status), ne(nights.status, 'deleted'));

/** First come the nights that are still listed with enough reports to hide them, then the hidden ones, then the rest. */
const openCases = (db: Db) =>
  db
    .select({
      id: caseId.as('case_id'),
      urgency: sql<number>`case when bool_or(${nights.status} = 'hidden') then 1
        when count(${nights.id}) >= ${REPORTS_THAT_HIDE} then 0 else 2 end`.as('urgency'),
      since: sql`min(${reports.createdAt})`.mapWith(reports.createdAt).as('since'),
    })
    .from(reports)
    .leftJoin(nights, eq(nights.id, reports.nightId))
    .leftJoin(users, eq(users.id, reports.userId))
    // What a suspension has dealt with waits until it is lifted.
    .where(and(isOpen, nightStands, sql`coalesce(not 'suspension' = any(${nights.hiddenBy}), not ${users.suspended})`))
    .groupBy(caseId)
    .as('cases');

const describe = (night: Night) => ({ ...describeNight(night, shownOccurrence(night)), hiddenBy: night.hiddenBy });

const nightsById = async (db: Db, ids: string[]) =>
  keyBy(await findNights(db, isAnyOf(nights.id, ids)), ({ id }) => id);

/** The cases of these nights and people, in the same order. */
async function readCases(db: Db, ids: string[]): Promise<ModerationCase[]> {
  const named = await nightsById(db, ids);
  const personIdOf = (id: string) => named[id]?.organizerId ?? id;
  const people = keyBy(
    await db
      .select(personFields)
      .from(users)
      .where(isAnyOf(users.id, ids.map(personIdOf))),
    ({ id }) => id,
  );
  const open = await db
    .select({ id: reports.id, reason: reports.reason, caseId })
    .from(reports)
    .where(and(isOpen, or(isAnyOf(reports.nightId, ids), isAnyOf(reports.userId, ids))))
    .orderBy(reports.createdAt, reports.id);
  const reportsOf = groupBy(open, (report) => report.caseId);
  return ids.flatMap((id) => {
    const person = people[personIdOf(id)];
    const night = named[id] ? describe(named[id]) : null;
    // Without a person, it was deleted a moment ago.
    return person ? [{ id, night, person, reports: reportsOf[id]?.slice(0, LIMITS.reportsOnCase) ?? [] }] : [];
  });
}

export async function readCase(db: Db, nightId: string) {
  const ids = await db.select({ id: nights.id }).from(nights).where(wasPublished(nightId));
  return found(
    (
      await readCases(
        db,
        ids.map(({ id }) => id),
      )
    )[0],
    'night',
  );
}

export async function listQueue(db: Db, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, rankedCursor);
  const cases = openCases(db);
  const rows = await db
    .select()
    .from(cases)
    .where(after && sql`(${cases.urgency}, ${cases.since}, ${cases.id}) > (${after[0]}, ${after[1]}, ${after[2]})`)
    .orderBy(sql`${cases.urgency}, ${cases.since}, ${cases.id}`)
    .limit(limit + 1);
  const { items, nextCursor } = pageOf(rows, limit, ({ urgency, since, id }) => [urgency, since, id]);
  return {
    items: await readCases(
      db,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}

export async function listHidden(db: Db, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, z.tuple([cursorInstant, idRule]));
  const { id, hiddenAt } = nights;
  const rows = await db
    .select({ id, hiddenAt })
    .from(nights)
    .where(and(eq(nights.status, 'hidden'), after && sql`(${hiddenAt}, ${id}) < (${after[0]}, ${after[1]})`))
    .orderBy(desc(hiddenAt), desc(id))
    .limit(limit + 1);
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.hiddenAt, row.id]);
  return {
    items: await readCases(
      db,
      items.map((row) => row.id),
    ),
    nextCursor,
  };
}

/** The open reports one by one, as urgent as their cases and then newest first, and after them those that hid a night. */
export async function listReports(db: Db, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, rankedCursor);
  const cases = openCases(db);
  const rank: SQL<number> = sql`case when ${isOpen} then 3 - coalesce(${cases.urgency}, 2) else 0 end`;
  const rows = await db
    .select({ report: reports, nightStatus: nights.status, rank })
    .from(reports)
    .leftJoin(nights, eq(nights.id, reports.nightId))
    .leftJoin(cases, eq(cases.id, caseId))
    .where(
      and(
        nightStands,
        or(isOpen, and(eq(reports.status, 'resolved'), eq(nights.status, 'hidden'))),
        after && sql`(${rank}, ${reports.createdAt}, ${reports.id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(desc(rank), desc(reports.createdAt), desc(reports.id))
    .limit(limit + 1);
  const { items, nextCursor } = pageOf(rows, limit, ({ report, rank }) => [rank, report.createdAt, report.id]);
  const named = await nightsById(db, compact(items.map(({ report }) => report.nightId)));
  return {
    items: items.map(({ report, nightStatus }) => {
      const night = named[report.nightId ?? ''];
      return { ...report, nightStatus, nightTitle: night ? describe(night).title : null };
    }),
    nextCursor,
  };
}
