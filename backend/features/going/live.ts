import { setTimeout as pause } from 'node:timers/promises';
import { faultsOf, watchRequest } from '@nightlife/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import { problemFor } from '@/foundation/errors';
import type { EventBus, Sockets } from '@/foundation/event-bus';
import { startJob } from '@/foundation/jobs';
import type { Monitor } from '@/foundation/monitor';
import { invalid, LimitReached } from '@/foundation/problem';
import type { RateLimiter } from '@/foundation/rate-limits';
import { Watchers } from './watchers';

const SEND_EVERY_MS = 400;
const LEAST_REST_MS = 100;
// Catches what another server announced while this one could not hear it.
const RECHECK_EVERY_MS = 3000;
const SESSION_CHECK_EVERY_MS = 60_000;

interface LiveParts {
  io: Sockets;
  db: Db;
  events: EventBus;
  limit: RateLimiter;
  monitor: Monitor;
  log: FastifyBaseLogger;
}

/** Sends the going counts that this server's sockets watch. */
export function startLive({ io, db, events, limit, monitor, log }: LiveParts) {
  const watchers = new Watchers(io, db);
  const sending = startJob(log, 'live counts', SEND_EVERY_MS, async () => {
    // A change is sent at once. Those that follow are sent together after a rest, so sending takes at most half the time.
    const began = performance.now();
    if (await watchers.sendChanges()) await pause(Math.max(LEAST_REST_MS, performance.now() - began));
  });
  const jobs = [
    sending,
    startJob(log, 'live recheck', RECHECK_EVERY_MS, async () => watchers.suspectAll()),
    startJob(log, 'socket sessions', SESSION_CHECK_EVERY_MS, () => watchers.dropEndedSessions()),
  ];

  events.onCountsChanged((nightIds) => {
    for (const nightId of nightIds) watchers.suspect(nightId);
    void sending.run();
  });
  io.on('connection', (socket) => {
    socket.on('disconnect', () => watchers.forget(socket));
    socket.on('going:watch', (request, acknowledge) => {
      const watch = async () => {
        await limit('socket', socket.data.id);
        const { data, error } = watchRequest.safeParse(request, { reportInput: true });
        if (error) throw invalid(faultsOf(error.issues, 'nightIds'));
        return { counts: await watchers.watch(socket, data.nightIds) };
      };
      void watch()
        .catch((error) => {
          if (error instanceof LimitReached) monitor.limitHit(error.limitName);
          return problemFor(error).body;
        })
        .then((reply) => typeof acknowledge === 'function' && acknowledge(reply));
    });
  });

  return { stop: () => Promise.all(jobs.map((job) => job.stop())) };
}
