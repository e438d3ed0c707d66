import { isNotNull } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, type Registry } from 'prom-client';
import type { Database } from '@/database/database';
import { notifications, reports } from '@/database/schema';
import { isOpen } from '@/features/moderation/reports';
import type { Sockets } from '@/foundation/event-bus';

/** Measures `app`, and returns the server of `/metrics`, which is not listening yet. */
export function measure(
  app: FastifyInstance,
  registry: Registry,
  { db, pool }: Database,
  io: Sockets,
): FastifyInstance {
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'nightlife_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    // The route's pattern and not its URL, which may hold a position.
    requests.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / 1000);
    done();
  });

  // While the database is away, the other figures matter all the more.
  const counted = (count: PromiseLike<number>) => Promise.resolve(count).catch(() => NaN);
  const gauges: Record<string, [help: string, read: () => number | Promise<number>]> = {
    sockets: ['Open sockets with a session', () => io.sockets.sockets.size],
    pool_connections: ['Connections to PostgreSQL', () => pool?.totalCount ?? 0],
    pool_idle: ['Idle connections to PostgreSQL', () => pool?.idleCount ?? 0],
    pool_waiting: ['Queries that wait for a connection', () => pool?.waitingCount ?? 0],
    pushes_waiting: [
      'Pushes yet to be sent',
      () => counted(db.$count(notifications, isNotNull(notifications.pushDueAt))),
    ],
    reports_open: ['Reports that await a decision', () => counted(db.$count(reports, isOpen))],
  };
  for (const [name, [help, read]] of Object.entries(gauges)) {
    new Gauge({
      name: `nightlife_${name}`,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  }

  const server = fastify({ forceCloseConnections: true });
  return server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
