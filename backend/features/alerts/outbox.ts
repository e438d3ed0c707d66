import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { isAnyOf, type Db } from '@/database/database';
import { nights, notifications, sessions, users } from '@/database/schema';
import { audienceFields } from '@/features/nights/find-night';
import type { PushSender } from './push-sender';
import { mayReach } from './store';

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
    .set({ pushDueAt: new Date(Date.now() + CLAIM_MS), pushAttempts: sql`${pushAttempts} + 1` })
    .where(sql`${id} = any(array${due})`)
    .returning({ id });
  if (claimed.length === 0) return false;

  const settled = new Set(claimed.map((alert) => alert.id));
  const pushes = await db
    .select({
      alert: notifications,
      token: sessions.pushToken,
      recipient: { id: users.id, universityId: users.universityId },
      night: audienceFields,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(sessions, and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken)))
    .leftJoin(nights, eq(nights.id, notifications.nightId))
    .where(isAnyOf(id, [...settled]));

  await Promise.all(
    pushes.map(async ({ alert, token, recipient, night }) => {
      if (!mayReach(recipient, alert.kind, night)) return;
      try {
        await sender.send(token!, { kind: alert.kind, nightId: alert.nightId });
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
