import { setTimeout as pause } from 'node:timers/promises';
import { faultsOf, watchRequest } from '@nightlife/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import { problemFor } from '@/foundation/errors';
import type { EventBus, Sockets } from '@/foundation/event-bus';
import { startJob } from '@/foundation/jobs';
import { invalid } from '@/foundation/problem';
import type { RateLimiter } from '@/foundation/rate-limits';
import { Watchers } from './watchers';

// A change is sent at once, and those that follow within this time are sent together.
const MERGE_MS = 400;
// Catches what another server announced while this one could not hear it.
const RECHECK_EVERY_MS = 3000;
const SESSION_CHECK_EVERY_MS = 60_000;

interface LiveParts {
  io: Sockets;
  db: Db;
  events: EventBus;
  limit: RateLimiter;
  log: FastifyBaseLogger;
}

/** Sends the going counts that this server's sockets watch. */
export function startLive({ io, db, events, limit, log }: LiveParts) {
  const watchers = new Watchers(io, db);
  const sending = startJob(log, 'live counts', MERGE_MS, async () => {
    if (await watchers.sendChanges()) await pause(MERGE_MS);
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
        .catch((error) => problemFor(error).body)
        .then((reply) => typeof acknowledge === 'function' && acknowledge(reply));
    });
  });

  return { stop: () => Promise.all(jobs.map((job) => job.stop())) };
}
