import type { Alert } from '@nightlife/contract';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { isAnyOf, type Db } from '@/database/database';
import { notifications, sessions } from '@/database/schema';
import { logFailure } from '@/foundation/errors';
import { within } from '@/foundation/within';
import { payloadFor, type PushSender } from './push-sender';
import { updateAlerts } from './store';
import { readAlerts } from './true-alerts';

const PUSHES_A_BATCH = 100;
const MOST_ATTEMPTS = 10;
// No other server takes a claimed push for this long. If this one dies meanwhile, the push is sent again.
const CLAIM_MS = 60_000;
const FIRST_RETRY_MS = 5000;
const SEND_TIMEOUT_MS = 10_000;
// The next batch waits this long for slow sends, which then finish by themselves.
const BATCH_WAIT_MS = 500;

const { id, pushDueAt, pushAttempts } = notifications;

async function claimBatch(db: Db): Promise<string[]> {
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
  return claimed.map((alert) => alert.id);
}

/** Hands the next due pushes to the sender. Returns whether there were any. */
export async function deliverBatch(db: Db, sender: PushSender, log: FastifyBaseLogger): Promise<boolean> {
  const claimed = await claimBatch(db);
  if (claimed.length === 0) return false;
  const alerts = await readAlerts(db, isAnyOf(id, claimed), PUSHES_A_BATCH);
  const recipientIds = alerts.map(({ stored }) => stored.userId);
  const devices = await db
    .select()
    .from(sessions)
    .where(and(isAnyOf(sessions.userId, recipientIds), isNotNull(sessions.pushToken)));

  async function send(alert: Alert, { pushToken, pushPlatform, pushLanguage }: (typeof devices)[number]) {
    const payload = payloadFor(alert, pushPlatform, pushLanguage ?? 'pt-PT');
    const outcome = await withTimeout(
      () => sender.send(pushToken!, payload, AbortSignal.timeout(SEND_TIMEOUT_MS)),
      SEND_TIMEOUT_MS,
    );
    if (outcome === 'dead_token')
      await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken!));
  }

  const finished: string[] = [];
  const sending = Promise.all(
    alerts.map(async ({ stored, says }) => {
      const device = devices.find(({ userId }) => userId === stored.userId);
      try {
        if (says && device) await send(says, device);
        finished.push(stored.id);
      } catch {
        // The sender's own message may quote the token.
        log.warn({ kind: stored.kind, attempt: stored.pushAttempts }, 'A push failed');
        const retryAt = new Date(Date.now() + FIRST_RETRY_MS * 2 ** (stored.pushAttempts - 1));
        await updateAlerts(db, [stored.id], { pushDueAt: stored.pushAttempts < MOST_ATTEMPTS ? retryAt : null });
      }
    }),
  );
  const settle = async () => finished.length > 0 && updateAlerts(db, finished.splice(0), { pushDueAt: null });
  const settled = sending.then(settle).catch((error) => logFailure(log, 'push delivery', error));
  await within(settled, BATCH_WAIT_MS);
  await settle();
  return true;
}
