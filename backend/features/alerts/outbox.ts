import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { isAnyOf, type Db } from '@/database/database';
import { notifications, sessions } from '@/database/schema';
import type { PushSender } from './push-sender';
import { readAlerts } from './true-alerts';

const PUSHES_A_BATCH = 100;
const MOST_ATTEMPTS = 10;
// No other server takes a claimed push for this long. If this one dies meanwhile, the push is sent again.
const CLAIM_MS = 60_000;
const FIRST_RETRY_MS = 5000;

/** Hands the next due pushes to the sender. Returns whether there were any. */
export async function deliverBatch(db: Db, sender: PushSender, log: FastifyBaseLogger): Promise<boolean> {
  const { id, pushDueAt, pushAttempts } = notifications;
  const due = db
    .select({ id })
    .from(notifications)
    .where(lte(pushDueAt, new Date()))
    .orderBy(pushDueAt)
    .limit(PUSHES_A_BATCH)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(notifications)
    .set({ pushDueAt: new Date(Date.now() + CLAIM_MS), pushedAt: new Date(), pushAttempts: sql`${pushAttempts} + 1` })
    .where(sql`${id} = any(array${due})`)
    .returning({ id });
  if (claimed.length === 0) return false;

  const settled = new Set(claimed.map((alert) => alert.id));
  const alerts = (await readAlerts(db, isAnyOf(id, [...settled]), PUSHES_A_BATCH)).flatMap(({ stored, says }) =>
    says ? [stored] : [],
  );
  const devices = await db
    .select({ userId: sessions.userId, token: sessions.pushToken })
    .from(sessions)
    .where(
      and(
        isAnyOf(
          sessions.userId,
          alerts.map(({ userId }) => userId),
        ),
        isNotNull(sessions.pushToken),
      ),
    );

  await Promise.all(
    alerts.map(async (alert) => {
      const token = devices.find(({ userId }) => userId === alert.userId)?.token;
      if (!token) return;
      try {
        await sender.send(token, { kind: alert.kind, nightId: alert.nightId });
      } catch {
        // The sender's own message may quote the token.
        log.warn({ kind: alert.kind, attempt: alert.pushAttempts }, 'A push failed');
        if (alert.pushAttempts >= MOST_ATTEMPTS) return;
        settled.delete(alert.id);
        const retryAt = new Date(Date.now() + FIRST_RETRY_MS * 2 ** (alert.pushAttempts - 1));
        await db.update(notifications).set({ pushDueAt: retryAt }).where(eq(id, alert.id));
      }
    }),
  );
  await db
    .update(notifications)
    .set({ pushDueAt: null })
    .where(isAnyOf(id, [...settled]));
  return true;
}
