import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_EVERY_MS = 100;
const GRACE_MS = 15_000;

/**
 * Call it before listening. The function that it returns closes the server once the requests in flight are answered.
 * Fastify alone would also wait for connections that go idle later, that never send a request, or whose WebSocket
 * peer is asleep.
 */
export function prepareDrain(app: FastifyInstance): () => Promise<void> {
  const connections = new Set<Socket>();
  const upgraded = new WeakSet<object>();
  app.server.on('connection', (connection) => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  app.server.on('upgrade', (_request, connection) => upgraded.add(connection));

  function closeUnneeded() {
    app.server.closeIdleConnections();
    for (const connection of connections)
      if (connection.bytesRead === 0 || upgraded.has(connection)) connection.destroy();
  }

  return async () => {
    const sweep = setInterval(closeUnneeded, SWEEP_EVERY_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
