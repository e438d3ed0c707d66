import { createServer, type RequestListener, type Server } from 'node:http';
import type { Socket } from 'node:net';

// A browser sends one request at a time on a connection. Each that is sent ahead may hold a poster in memory.
const MOST_PIPELINED = 16;
const SILENT_MS = 30_000;
// Long enough for a 10 MB poster at 300 kbit/s.
const WHOLE_REQUEST_MS = 300_000;
// Longer than a proxy's usual minute, so that the proxy is the one to close.
const KEEP_ALIVE_MS = 72_000;

/** An HTTP server that drops connections which go silent or pile up requests. */
export function createHttpServer(handle: RequestListener, onDropped: (limit: string) => void): Server {
  const unanswered = new WeakMap<Socket, number>();
  const options = { requestTimeout: WHOLE_REQUEST_MS, headersTimeout: SILENT_MS, keepAliveTimeout: KEEP_ALIVE_MS };
  return createServer(options, (request, response) => {
    const { socket } = request;
    if (socket.destroyed) return;
    const count = (unanswered.get(socket) ?? 0) + 1;
    if (count > MOST_PIPELINED) {
      socket.destroy();
      return onDropped('pipelined requests');
    }
    unanswered.set(socket, count);
    response.on('finish', () => unanswered.set(socket, unanswered.get(socket)! - 1));
    // Silence is no fault of a client that waits for its answer.
    response.on('timeout', () => (!request.complete || response.headersSent) && socket.destroy());
    handle(request, response);
  }).setTimeout(SILENT_MS);
}
