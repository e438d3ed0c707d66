import { id as idRule, type SuspensionTarget } from '@nightlife/contract';
import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { transactAlone, type Db } from '@/database/database';
import { isUnended, nights, reports, suspensions, users } from '@/database/schema';
import { unlistArtistsBy } from '@/features/artists/lineup';
import { lockNights } from '@/features/nights/find-night';
import { personFields, requirePerson } from '@/features/people/circle';
import type { Call, Viewer } from '@/features/routing';
import { cursorInstant, decodeCursor, pageOf } from '@/foundation/paging';
import { found, Problem } from '@/foundation/problem';
import { record, wasPublished } from './decisions';
import { changeHiding } from './hiding';
import { hideIfReported, REPORTS_THAT_HIDE, reportsAgainst } from './reports';

async function findTarget(tx: Db, { userId, nightId, reportId }: SuspensionTarget) {
  if (userId) return { userId };
  if (nightId)
    return found(
      (await tx.select({ userId: nights.organizerId }).from(nights).where(wasPublished(nightId)))[0],
      'night',
    );
  const { reporterId, reason } = found((await tx.select().from(reports).where(eq(reports.id, reportId!)))[0], 'report');
  return { userId: found(reporterId ?? undefined, 'person'), reportId, reason };
}

/** A person's own nights that a suspension concerns, and those of others that they have an open report of. */
async function lockNightsOf(tx: Db, userId: string) {
  const unended = or(isUnended(), sql`'suspension' = any(${nights.hiddenBy})`);
  const reported = tx
    .select({ id: reports.nightId })
    .from(reports)
    .where(and(eq(reports.reporterId, userId), eq(reports.status, 'open')));
  const all = await lockNights(
    tx,
    and(
      inArray(nights.status, ['published', 'hidden']),
      or(and(eq(nights.organizerId, userId), unended), inArray(nights.id, reported)),
    ),
  );
  return {
    own: all.filter(({ organizerId }) => organizerId === userId),
    reported: all.filter(({ organizerId }) => organizerId !== userId),
  };
}

/** A report's author stays nameless in the record too. */
const aboutPerson = ({ id, displayName }: typeof users.$inferSelect, reportId?: string | null) =>
  reportId ? {} : { userId: id, subject: displayName };

export const suspend = (db: Db, moderator: Viewer, asked: SuspensionTarget) =>
  transactAlone(db, async (tx) => {
    const target = await findTarget(tx, asked);
    const person = await requirePerson(tx, target.userId);
    if (person.role === 'moderator') throw new Problem('not_allowed', 'A moderator cannot be suspended.');
    const standing = await tx.select().from(suspensions).where(eq(suspensions.userId, person.id));
    const same = standing.find(({ reportId }) => reportId === (asked.reportId ?? null));
    if (same) return { id: same.id };

    if (!person.suspended) await takeEffect(tx, person.id);
    const [made] = await tx.insert(suspensions).values(target).returning();
    await record(tx, moderator, 'suspend', aboutPerson(person, asked.reportId));
    return { id: made!.id };
  });

async function takeEffect(tx: Db, userId: string) {
  await tx.update(users).set({ suspended: true }).where(eq(users.id, userId));
  const { own, reported } = await lockNightsOf(tx, userId);
  await changeHiding(tx, own, { add: ['suspension'] });
  await unlistArtistsBy(tx, userId);

  for (const night of reported) {
    if (!night.hiddenBy.includes('reports') || (await reportsAgainst(tx, night.id)).length >= REPORTS_THAT_HIDE)
      continue;
    await changeHiding(tx, [night], { remove: ['reports'] });
    await tx.update(nights).set({ released: true }).where(eq(nights.id, night.id));
  }
}

export const lift = (db: Db, moderator: Viewer, id: string, scale: number) =>
  transactAlone(db, async (tx) => {
    const thisOne = eq(suspensions.id, id);
    const person = await requirePerson(
      tx,
      found((await tx.select().from(suspensions).where(thisOne))[0], 'suspension').userId,
    );
    const { reportId } = found((await tx.delete(suspensions).where(thisOne).returning())[0], 'suspension');
    await record(tx, moderator, 'lift', aboutPerson(person, reportId));
    if ((await tx.$count(suspensions, eq(suspensions.userId, person.id))) > 0) return;

    await tx.update(users).set({ suspended: false }).where(eq(users.id, person.id));
    const { own, reported } = await lockNightsOf(tx, person.id);
    await changeHiding(tx, own, { remove: ['suspension'] });
    // Hiding a night again is not a new hiding, so the daily limit has no say.
    for (const night of reported) await hideIfReported(tx, night, night.released ? undefined : scale);
  });

export async function listSuspensions(db: Db, { cursor, limit }: Call<'listSuspensions'>['query']) {
  const after = decodeCursor(cursor, z.tuple([cursorInstant, idRule]));
  const { id, createdAt, reason, reportId } = suspensions;
  const rows = await db
    .select({ id, createdAt, reason, reportId, person: personFields })
    .from(suspensions)
    .innerJoin(users, eq(users.id, suspensions.userId))
    .where(after && sql`(${createdAt}, ${id}) < (${after[0]}, ${after[1]})`)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const listed = rows.map((row) => ({
    ...row,
    person: row.reportId ? null : row.person,
    createdAt: row.createdAt.toISOString(),
  }));
  return pageOf(listed, limit, (row) => [row.createdAt, row.id]);
}
