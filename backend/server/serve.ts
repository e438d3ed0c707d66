import type { FastifyInstance } from 'fastify';
import type { Database } from '@/database/database';
import { loadGazetteer } from '@/features/geo/gazetteer';
import { OperatorError } from '@/foundation/operator-error';
import type { Settings } from '@/foundation/settings';
import { buildServer } from './build-server';
import type { Context } from './context';
import { listenForCommands } from './control';
import { prepareDrain } from './drain';

// Whatever still hangs by then is safe to abandon: every acknowledged write is committed.
const STOP_WITHIN_MS = 19_000;

/** Serves until a signal to stop, then finishes the requests in flight. `prepare` runs before the port opens. */
export async function serve(settings: Settings, database: Database, prepare?: (context: Context) => Promise<void>) {
  const { app, context, metrics } = await buildServer({ settings, database });
  // Now, and not in the middle of the first organizer's search.
  loadGazetteer();
  await prepare?.(context);

  const drain = prepareDrain(app);
  // Not `once`: under npm a Ctrl-C arrives twice, and the second must not cut the requests short.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await app.ready();
  const listen = (server: FastifyInstance, setting: string, port: number, host: string) =>
    server.listen({ port, host }).catch(async (error: NodeJS.ErrnoException) => {
      await app.close();
      throw new OperatorError(whyNotListening(error, setting, port, host));
    });
  await listen(app, 'PORT', settings.port, settings.host);
  if (metrics) await listen(metrics, 'METRICS_PORT', settings.metricsPort!, '127.0.0.1');
  // Some file systems hold no sockets, which is no reason not to serve.
  const control =
    database.copyTo &&
    (await listenForCommands(settings.dataDir, database).catch(({ code }) =>
      app.log.warn({ code }, 'DATA_DIR takes no socket, so stop the server before moderator or backup'),
    ));
  console.log(`Nightlife is at ${settings.publicUrl}`);

  await stopSignal;
  setTimeout(() => process.exit(0), STOP_WITHIN_MS);
  control?.close();
  await drain();
}

function whyNotListening({ code }: NodeJS.ErrnoException, setting: string, port: number, host: string): string {
  if (code === 'EADDRINUSE') return `${setting} ${port} is in use. Stop what is using it, or set another ${setting}.`;
  if (code === 'EACCES') return `${setting} ${port} needs privileges that this user lacks. Set another ${setting}.`;
  return `HOST ${host} is not an address of this machine (${code}).`;
}
