import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { lockActiveUser } from '@/database/locks';
import { reports } from '@/database/schema';
import { isNewAccount, takeHiding, type Spend } from '@/features/limits/daily-limits';
import { lockNight, type Night } from '@/features/nights/find-night';
import { canSee } from '@/features/nights/visibility';
import { requirePerson } from '@/features/people/circle';
import type { Viewer } from '@/features/routing';
import { invalid, notFound } from '@/foundation/problem';
import { changeHiding } from './hiding';

export const REPORTS_THAT_HIDE = 3;

/** A report is open until a decision covers it, and does not count while its author is suspended. */
export const isOpen = sql<boolean>`(${reports.status} = 'open' and not exists (
  select from users reporter where reporter.id = ${reports.reporterId} and reporter.suspended))`;

/** The reports that count towards hiding a night. */
export const reportsAgainst = (tx: Db, nightId: string) =>
  tx
    .select()
    .from(reports)
    .where(and(eq(reports.nightId, nightId), isOpen, isNotNull(reports.reporterId)));

/** Hides a locked night that has enough reports. `scale` multiplies the daily limit for new accounts; without it there is none. */
export async function hideIfReported(
  tx: Db,
  night: Night,
  scale?: number,
): Promise<'hidden' | 'over_limit' | undefined> {
  if (night.hiddenBy.some((cause) => cause !== 'suspension')) return;
  const counted = await reportsAgainst(tx, night.id);
  if (counted.length < REPORTS_THAT_HIDE) return;
  const needsNewAccounts = counted.filter(({ byNewAccount }) => !byNewAccount).length < REPORTS_THAT_HIDE;
  if (needsNewAccounts && night.approvedVersion === night.version) return;
  if (needsNewAccounts && scale && !(await takeHiding(tx, scale))) return 'over_limit';
  await changeHiding(tx, [night], { add: ['reports'] });
  return 'hidden';
}

async function lockReporter(tx: Db, { id }: Viewer) {
  return { reporterId: id, byNewAccount: isNewAccount(await lockActiveUser(tx, id)) };
}

async function storeReport(tx: Db, report: typeof reports.$inferInsert, spend: Spend) {
  const repeated = (await tx.insert(reports).values(report).onConflictDoNothing().returning()).length === 0;
  if (!repeated) await spend(tx, 'reports');
  return { repeated };
}

interface NewReport {
  viewer: Viewer;
  id: string;
  reason: string;
  spend: Spend;
}

export const reportNight = (db: Db, { viewer, id, reason, spend }: NewReport, scale: number) =>
  transact(db, async (tx) => {
    const author = await lockReporter(tx, viewer);
    const night = await lockNight(tx, viewer, id);
    if (!canSee(viewer, night)) throw notFound('night');
    const outcome = await storeReport(tx, { ...author, nightId: id, reason }, spend);
    return { ...outcome, effect: outcome.repeated ? undefined : await hideIfReported(tx, night, scale) };
  });

export const reportPerson = (db: Db, { viewer, id, reason, spend }: NewReport) =>
  transact(db, async (tx) => {
    if (id === viewer.id) throw invalid({ id: 'invalid' });
    const author = await lockReporter(tx, viewer);
    await requirePerson(tx, id);
    return storeReport(tx, { ...author, userId: id, reason }, spend);
  });
