import { LIMITS, type DecisionKind } from '@nightlife/contract';
import { and, desc, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { xor, isSubset } from 'es-toolkit';
import { z } from 'zod';
import { isAnyOf, transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { decisions, nights, reports, users } from '@/database/schema';
import { lockNight, lockNights, type Night } from '@/features/nights/find-night';
import { defaultOccurrence } from '@/features/nights/series';
import { requirePerson } from '@/features/people/circle';
import type { Call, Viewer } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { changedMeanwhile, found, Problem } from '@/foundation/problem';
import { changeHiding } from './hiding';
import { isOpen } from './reports';

export async function record(
  tx: Db,
  moderator: Viewer,
  kind: DecisionKind,
  about: { subject?: string | null; userId?: string },
) {
  await tx.insert(decisions).values({ kind, moderatorId: moderator.id, ...about });
}

const aboutNight = ({ series, organizerId }: Night) => ({
  subject: defaultOccurrence(series, Date.now()).facts.title,
  userId: organizerId,
});

/** Holds for any night that was published, whoever it is for. */
export const wasPublished = (id: string) => and(eq(nights.id, id), inArray(nights.status, ['published', 'hidden']));

/**
 * Resolves the open reports, which must be those that the moderator saw. `settled` says that things already stand as
 * the decision would leave them. Returns false when that makes it a repeat.
 */
async function resolveReports(tx: Db, of: SQL, seen: string[] | undefined, settled: boolean): Promise<boolean> {
  const open = (await tx.select({ id: reports.id }).from(reports).where(and(of, isOpen))).map(({ id }) => id);
  if (settled && open.length === 0) return false;
  // A case shows only so many reports at a time.
  const asSeen = !seen || (seen.length === LIMITS.reportsOnCase ? isSubset(open, seen) : xor(open, seen).length === 0);
  if (!asSeen) throw changedMeanwhile();
  await tx
    .update(reports)
    .set({ status: 'resolved' })
    .where(isAnyOf(reports.id, seen ?? open));
  return true;
}

export const hideNight = (db: Db, moderator: Viewer, id: string, seen?: string[]) =>
  transact(db, async (tx) => {
    const night = found((await lockNights(tx, wasPublished(id)))[0], 'night');
    if (!(await resolveReports(tx, eq(reports.nightId, id), seen, night.hiddenBy.includes('moderator')))) return;
    await changeHiding(tx, [night], { add: ['moderator'], remove: ['reports'] });
    await record(tx, moderator, 'hide', aboutNight(night));
  });

export const restoreNight = (db: Db, moderator: Viewer, id: string, seen?: string[]) =>
  transact(db, async (tx) => {
    const night = await lockNight(tx, moderator, id);
    if (night.status === 'draft') throw new Problem('wrong_state', 'A draft is not published.');
    if (night.hiddenBy.includes('suspension'))
      throw new Problem('organizer_suspended', 'Its organizer is suspended. Lift the suspension first.');
    const listed = night.status === 'published';
    if (!(await resolveReports(tx, eq(reports.nightId, id), seen, listed))) return;
    await changeHiding(tx, [night], { remove: ['moderator', 'reports'] });
    await tx.update(nights).set({ approvedVersion: night.version }).where(eq(nights.id, id));
    await record(tx, moderator, listed ? 'dismiss' : 'restore', aboutNight(night));
  });

export const dismissPersonReports = (db: Db, moderator: Viewer, userId: string, seen?: string[]) =>
  transact(db, async (tx) => {
    const { displayName } = await requirePerson(tx, userId);
    await lockNamed(tx, `reports of ${userId}`);
    if (await resolveReports(tx, eq(reports.userId, userId), seen, true))
      await record(tx, moderator, 'dismiss', { subject: displayName, userId });
  });

export async function listDecisions(db: Db, { cursor, limit }: Call<'listDecisions'>['query']) {
  const after = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await db
    .select({ decision: decisions, moderatorName: users.displayName })
    .from(decisions)
    .leftJoin(users, and(eq(users.id, decisions.moderatorId), isNull(users.deletionRequestedAt)))
    .where(after && lt(decisions.id, after[0]))
    .orderBy(desc(decisions.id))
    .limit(limit + 1);
  const listed = rows.map(({ decision, moderatorName }) => ({
    ...decision,
    id: String(decision.id),
    createdAt: decision.createdAt.toISOString(),
    moderatorName,
  }));
  return pageOf(listed, limit, ({ id }) => [Number(id)]);
}
