import { setTimeout as pause } from 'node:timers/promises';
import { faultsOf, watchRequest, type ServerEvents } from '@nightlife/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import type { Board } from '@/features/today/board';
import { problemFor } from '@/server/errors';
import { startJob } from '@/server/jobs';
import { invalid } from '@/server/problem';
import type { RateLimiter } from '@/server/rate-limits';
import { sessionRoom, userRoom, type Sockets } from '@/server/sockets';
import { Watchers } from './watchers';

// A change is sent at once, and those that follow within this time are sent together.
const MERGE_MS = 400;
// Catches what another server announced while this one could not hear it.
const RECHECK_EVERY_MS = 3000;
const SESSION_CHECK_EVERY_MS = 60_000;
// Keeps a message to the other servers within the 8,000 bytes of a PostgreSQL notification.
const IDS_PER_MESSAGE = 100;

function* inMessages(ids: readonly string[]) {
  for (let at = 0; at < ids.length; at += IDS_PER_MESSAGE) yield ids.slice(at, at + IDS_PER_MESSAGE);
}

interface LiveParts {
  io: Sockets;
  db: Db;
  board: Board;
  limit: RateLimiter;
  log: FastifyBaseLogger;
  hasPeers: boolean;
}

export type Live = ReturnType<typeof startLive>;

/** What the routes tell open apps, on whichever server those are. Call it after the change is committed. */
export function startLive({ io, db, board, limit, log, hasPeers }: LiveParts) {
  const watchers = new Watchers(io, db);
  const sending = startJob(log, 'live counts', MERGE_MS, async () => {
    if (await watchers.sendChanges()) await pause(MERGE_MS);
  });
  const jobs = [
    sending,
    startJob(log, 'live recheck', RECHECK_EVERY_MS, async () => watchers.suspectAll()),
    startJob(log, 'socket sessions', SESSION_CHECK_EVERY_MS, () => watchers.dropEndedSessions()),
  ];

  function noteChanges(nightIds: string[]) {
    for (const nightId of nightIds) {
      for (const entry of board.entriesOf(nightId)) entry.tallyChangedAt = performance.now();
      watchers.suspect(nightId);
    }
    void sending.run();
  }

  io.on('counts:changed', noteChanges);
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

  return {
    countsChanged(nightIds: string[]) {
      noteChanges(nightIds);
      if (hasPeers) for (const ids of inMessages(nightIds)) io.serverSideEmit('counts:changed', ids);
    },
    tell<Event extends keyof ServerEvents>(
      userIds: string[],
      event: Event,
      ...payload: Parameters<ServerEvents[Event]>
    ) {
      for (const ids of inMessages(userIds)) io.to(ids.map(userRoom)).emit<keyof ServerEvents>(event, ...payload);
    },
    disconnectUser: (userId: string) => io.in(userRoom(userId)).disconnectSockets(true),
    disconnectSession: (sessionHash: string) => io.in(sessionRoom(sessionHash)).disconnectSockets(true),
    stop: () => Promise.all(jobs.map((job) => job.stop())),
  };
}
