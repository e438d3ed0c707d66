import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Server } from 'socket.io';
import type { Database } from '@/database/database';
import { poolForListening } from '@/database/listening';
import { hashSecret } from '@/features/auth/secrets';
import { createViewerLookup } from '@/features/auth/viewer';
import { logFailure, problemFor } from '@/foundation/errors';
import type { MemberSocket, Sockets } from '@/foundation/event-bus';
import { noSession } from '@/foundation/problem';
import type { RateLimiter } from '@/foundation/rate-limits';
import { requireAccess } from './access';

/** Socket.IO for onboarded people, joined to the other servers when the database is PostgreSQL. */
export function createSockets(
  http: HttpServer,
  { db, pool }: Database,
  limit: RateLimiter,
  log: FastifyBaseLogger,
): Sockets {
  const io: Sockets = new Server(http, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: 64 * 1024 });
  const errorHandler = (error: Error) => logFailure(log, 'socket adapter', error);
  if (pool) io.adapter(createAdapter(poolForListening(pool), { errorHandler }));
  const lookUpViewer = createViewerLookup(db);

  async function admit(socket: MemberSocket) {
    const token: unknown = socket.handshake.auth.token;
    const viewer = typeof token === 'string' && (await lookUpViewer(hashSecret(token)));
    if (!viewer) throw noSession();
    await limit('socket', viewer.id);
    requireAccess(viewer, 'member');
    socket.data = { id: viewer.id, sessionHash: viewer.sessionHash };
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error) => {
        const { code, status } = problemFor(error);
        if (status < 500) return next(new Error(code));
        logFailure(log, 'socket connection', error);
        // A client takes a refusal as final, but tries again by itself when its transport drops.
        socket.conn.close();
      },
    );
  });
  return io;
}
