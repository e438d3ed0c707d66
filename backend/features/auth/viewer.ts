import { setImmediate as nextTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { and, between, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { isOnboarded, sessions, users } from '@/database/schema';
import type { Viewer } from '@/features/routing';
import { within } from '@/foundation/within';
import { SESSION_MS } from './sessions';

export type ViewerLookup<Found extends Viewer = Viewer> = (sessionHash: string) => Promise<Found | undefined>;

const TOUCH_AFTER_MS = 60 * 60_000;
// A batch waits this long at most for the query before it. Fuller batches cost both sides less for each request,
// and a large change to the board is then loaded by one of them and not by each.
const GATHER_MS = 500;

const viewerFields = {
  id: users.id,
  sessionHash: sessions.tokenHash,
  onboarded: isOnboarded,
  role: users.role,
  suspended: users.suspended,
  universityId: users.universityId,
  cityId: users.cityId,
};

/** One statement that finds the viewers of many sessions, with any `extra` fields, and records the sessions' use. */
export function prepareViewerQuery<Extra extends Record<string, SQL>>(db: Db, name: string, extra: Extra) {
  const asked = sql`${sessions.tokenHash} = any(${parameter('hashes', 'text[]')})`;
  const expiry = parameter('expiry', 'timestamptz');
  const touch = db
    .update(sessions)
    .set({ lastUsedAt: parameter('now', 'timestamptz') })
    .where(and(asked, between(sessions.lastUsedAt, expiry, parameter('touchBefore', 'timestamptz'))))
    .returning({ tokenHash: sessions.tokenHash });
  const query = db
    .with(db.$with('touched').as(touch))
    .select({ ...viewerFields, ...(extra as Record<string, SQL>) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(asked, gt(sessions.lastUsedAt, expiry)))
    .prepare(name);

  return (hashes: readonly string[], values?: object) => {
    const ago = (ms: number) => new Date(Date.now() - ms).toISOString();
    const times = { now: ago(0), expiry: ago(SESSION_MS), touchBefore: ago(TOUCH_AFTER_MS) };
    return query.execute({ hashes, ...times, ...values }) as Promise<
      (Viewer & { [Name in keyof Extra]: Extra[Name]['_']['type'] })[]
    >;
  };
}

/** Requests that arrive together share a query. It starts after they all arrived, so no answer is stale. */
export function batchLookups<Found extends Viewer>(
  find: (hashes: readonly string[]) => Promise<Found[]>,
  maxBatchSize: number,
): ViewerLookup<Found> {
  let latest: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<string, Found | undefined>(
    async (hashes) => {
      const finding = find(hashes);
      latest = finding.catch(() => {});
      const viewers = new Map((await finding).map((viewer) => [viewer.sessionHash, viewer]));
      // Lets the next query leave first, so that the database works on it while these requests are answered.
      await nextTurn();
      return hashes.map((hash) => viewers.get(hash));
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (dispatch) => setImmediate(() => within(latest, GATHER_MS).then(dispatch)),
    },
  );
  return (sessionHash) => loader.load(sessionHash);
}

export function createViewerLookup(db: Db): ViewerLookup {
  return batchLookups(prepareViewerQuery(db, 'viewers', {}), 500);
}
