import type { ReachedLimit } from '@nightlife/contract';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from '@/database/database';
import { lockNamed, lockUser } from '@/database/locks';
import { usage } from '@/database/schema';
import type { Services, Viewer } from '@/features/routing';
import { LimitReached } from '@/foundation/problem';
import { DAY_MS } from '@/foundation/time';

type LimitName = ReachedLimit['name'];

const NEW_ACCOUNT_MS = 7 * DAY_MS;
const NIGHTS_OF_NEW_ACCOUNT = 20;
const HIDINGS_BY_NEW_ACCOUNTS = 5;
const DAILY_LIMITS: Record<LimitName, [allowed: number, what: string]> = {
  nights: [60, 'published nights'],
  nights_at_address: [60, 'nights published by new accounts at this address'],
  drafts: [60, 'drafts'],
  artists: [200, 'new artists'],
  posters: [60, 'posters'],
  reports: [10, 'reports'],
  university_changes: [5, 'changes of university'],
};

export const isNewAccount = ({ createdAt, role }: { createdAt: Date; role: string }) =>
  role !== 'moderator' && Date.now() - createdAt.getTime() < NEW_ACCOUNT_MS;

/** Counts `amount` uses if the last 24 hours have room for them. Otherwise returns when they will. */
async function use(tx: Db, name: string, who: string, allowed: number, amount: number): Promise<Date | undefined> {
  await lockNamed(tx, `${name} ${who}`);
  const [inTheWay] = await tx
    .select()
    .from(usage)
    .where(and(eq(usage.who, who), eq(usage.name, name), gt(usage.createdAt, new Date(Date.now() - DAY_MS))))
    .orderBy(desc(usage.createdAt))
    .offset(Math.max(0, allowed - amount))
    .limit(1);
  if (inTheWay) return new Date(inTheWay.createdAt.getTime() + DAY_MS);
  await tx.insert(usage).values(Array.from({ length: amount }, () => ({ name, who })));
  return undefined;
}

/** Counts a person's action in its own transaction, so that one which fails costs nothing. Throws past the limit. */
export type Spend = (tx: Db, name: Exclude<LimitName, 'nights_at_address'>, amount?: number) => Promise<void>;

export function spenderFor(
  { settings, addressOf }: Services,
  { viewer, request }: { viewer: Viewer; request: FastifyRequest },
): Spend {
  async function spend(tx: Db, name: LimitName, who: string, amount: number, usual = DAILY_LIMITS[name][0]) {
    const allowed = Math.ceil(usual * settings.rateLimitScale);
    const lifts = await use(tx, name, who, allowed, amount);
    if (!lifts) return;
    const liftsAt = lifts.toISOString();
    const message = `The limit is ${allowed} ${DAILY_LIMITS[name][1]} a day. It lifts at ${liftsAt}.`;
    const seconds = Math.ceil((lifts.getTime() - Date.now()) / 1000);
    throw new LimitReached('daily_limit', message, seconds, name, { name, allowed, liftsAt });
  }

  return async (tx, name, amount = 1) => {
    if (amount === 0 || viewer.role === 'moderator') return;
    const byNewAccount = name === 'nights' && isNewAccount(await lockUser(tx, viewer.id));
    await spend(tx, name, viewer.id, amount, byNewAccount ? NIGHTS_OF_NEW_ACCOUNT : undefined);
    if (byNewAccount) await spend(tx, 'nights_at_address', addressOf(request), amount);
  };
}

/** Whether new accounts' reports may help to hide one more night today, which is then counted. */
export const takeHiding = async (tx: Db, scale: number) =>
  !(await use(tx, 'hidings', 'site', Math.ceil(HIDINGS_BY_NEW_ACCOUNTS * scale), 1));

export async function forgetOldUsage(db: Db) {
  await db.delete(usage).where(lte(usage.createdAt, new Date(Date.now() - DAY_MS)));
}
