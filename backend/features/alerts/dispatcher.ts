import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import { logFailure } from '@/foundation/errors';
import { startJob } from '@/foundation/jobs';
import { announceBatch, FOLLOWERS_A_BATCH } from './artist-alerts';
import { deliverBatch } from './outbox';
import type { PushSender } from './push-sender';

const POLL_EVERY_MS = 2000;
const LONGEST_REST_MS = 150;

/** Rests twice as long as each batch took. The embedded database answers no request while it works on one. */
async function workThrough(stopping: AbortSignal, nextBatch: () => Promise<boolean>) {
  while (!stopping.aborted) {
    const began = performance.now();
    if (!(await nextBatch())) return;
    await pause(Math.min(2 * (performance.now() - began), LONGEST_REST_MS));
  }
}

export type AlertDispatcher = ReturnType<typeof startAlertDispatcher>;

/** Works through what the transactions left in the database, so nothing is lost if the server stops first. */
export function startAlertDispatcher(db: Db, sender: PushSender, log: FastifyBaseLogger) {
  const delivery = startJob(log, 'push delivery', POLL_EVERY_MS, (stopping) =>
    workThrough(stopping, () => deliverBatch(db, sender, log)),
  );
  const announcing = startJob(log, 'artist alerts', POLL_EVERY_MS, (stopping) =>
    workThrough(stopping, async () => {
      const announced = (await announceBatch(db)) !== undefined;
      if (announced) void delivery.run();
      return announced;
    }),
  );

  return {
    deliverSoon: () => void delivery.run(),

    /** Alerts one batch's worth of followers now, which for most nights is all of them, and the rest behind. */
    async announceSoon() {
      try {
        for (let left = FOLLOWERS_A_BATCH; left > 0;) left -= ((await announceBatch(db)) ?? left) + 1;
      } catch (error) {
        logFailure(log, 'artist alerts', error);
      }
      void announcing.run();
      void delivery.run();
    },

    /** Settles when everything that is due has been tried. */
    async drain() {
      await announcing.run();
      await delivery.run();
    },

    stop: () => Promise.all([announcing.stop(), delivery.stop()]),
  };
}
