import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import { logFailure } from '@/server/errors';
import { startJob } from '@/server/jobs';
import { announceBatch, FOLLOWERS_A_BATCH } from './artist-alerts';
import { deliverBatch } from './outbox';
import type { PushSender } from './push-sender';

const POLL_EVERY_MS = 2000;
// Lets waiting requests in between batches.
const BREATH_MS = 5;

export type AlertDispatcher = ReturnType<typeof startAlertDispatcher>;

/** Works through what the transactions left in the database, so nothing is lost if the server stops first. */
export function startAlertDispatcher(db: Db, sender: PushSender, log: FastifyBaseLogger) {
  const delivery = startJob(log, 'push delivery', POLL_EVERY_MS, async (stopping) => {
    while (!stopping.aborted && (await deliverBatch(db, sender, log))) await pause(BREATH_MS);
  });
  const announcing = startJob(log, 'artist alerts', POLL_EVERY_MS, async (stopping) => {
    while (!stopping.aborted && (await announceBatch(db)) !== undefined) {
      void delivery.run();
      await pause(BREATH_MS);
    }
  });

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
