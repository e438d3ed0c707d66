import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Server } from 'socket.io';
import type { Database } from '@/database/database';
import { poolForListening } from '@/database/listening';
import { hashSecret } from '@/features/auth/secrets';
import { createViewerLookup } from '@/features/auth/viewer';
import { countedSlots } from '@/foundation/counted-slots';
import { logFailure, problemFor } from '@/foundation/errors';
import type { MemberSocket, Sockets } from '@/foundation/event-bus';
import type { Monitor } from '@/foundation/monitor';
import { LimitReached, noSession, tooFast } from '@/foundation/problem';
import type { RateLimiter } from '@/foundation/rate-limits';
import { requireAccess } from './access';

const SOCKETS_AN_ACCOUNT = 16;
const MOST_WITHOUT_SESSION = 1000;
const SESSION_WITHIN_MS = 8000;
// Four times what an account may send, so that an app is told to slow down long before it is dropped.
const PACKETS_A_MINUTE = 1000;

type Connection = MemberSocket['conn'];

interface SocketParts {
  limit: RateLimiter;
  monitor: Monitor;
  scale: number;
  log: FastifyBaseLogger;
}

/** Socket.IO for onboarded people, joined to the other servers when the database is PostgreSQL. */
export function createSockets(
  http: HttpServer,
  { db, pool }: Database,
  { limit, monitor, scale, log }: SocketParts,
): Sockets {
  const io: Sockets = new Server(http, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: 64 * 1024 });
  const errorHandler = (error: Error) => logFailure(log, 'socket adapter', error);
  if (pool) io.adapter(createAdapter(poolForListening(pool), { errorHandler }));
  const lookUpViewer = createViewerLookup(db);
  const takeSlot = countedSlots(SOCKETS_AN_ACCOUNT * scale);
  const withoutSession = new Set<Connection>();
  const tried = new WeakSet<Connection>();

  // A polite close would go on reading from a peer that never answers it.
  function drop(connection: Connection, why: string) {
    withoutSession.delete(connection);
    if (connection.request.socket.destroyed) return;
    connection.request.socket.destroy();
    monitor.limitHit(why);
  }

  io.engine.on('connection', (connection: Connection) => {
    // The oldest goes, so that those who never show a session cannot keep others out.
    if (withoutSession.add(connection).size > MOST_WITHOUT_SESSION * scale)
      drop(withoutSession.values().next().value!, 'sockets without a session');
    const deadline = setTimeout(
      () => withoutSession.has(connection) && drop(connection, 'sockets without a session'),
      SESSION_WITHIN_MS,
    );
    connection.once('close', () => {
      clearTimeout(deadline);
      withoutSession.delete(connection);
    });

    let [packets, since] = [0, performance.now()];
    connection.on('packet', () => {
      if (performance.now() - since > 60_000) [packets, since] = [0, performance.now()];
      if (++packets > PACKETS_A_MINUTE * scale) drop(connection, 'socket packets');
    });
  });

  async function admit(socket: MemberSocket) {
    const token: unknown = socket.handshake.auth.token;
    const viewer = typeof token === 'string' && (await lookUpViewer(hashSecret(token)));
    if (!viewer) throw noSession();
    await limit('socket', viewer.id);
    requireAccess(viewer, 'member');
    if (socket.conn.readyState !== 'open') return;
    const free = takeSlot(viewer.id);
    if (!free) throw tooFast('sockets of one account', 60);
    socket.conn.once('close', free);
    withoutSession.delete(socket.conn);
    socket.data = { id: viewer.id, sessionHash: viewer.sessionHash };
  }

  io.use((socket, next) => {
    // An app opens a new connection for each try.
    if (tried.has(socket.conn)) return drop(socket.conn, 'tokens on one socket');
    tried.add(socket.conn);
    admit(socket).then(
      () => next(),
      (error) => {
        const { code, status } = problemFor(error);
        if (error instanceof LimitReached) monitor.limitHit(error.limitName);
        if (status < 500) return next(new Error(code));
        logFailure(log, 'socket connection', error);
        // A client takes a refusal as final, but tries again by itself when its transport drops.
        socket.conn.close();
      },
    );
  });
  return io;
}
