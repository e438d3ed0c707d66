import type { Database } from '@/database/database';
import { loadGazetteer } from '@/features/geo/gazetteer';
import { OperatorError } from '@/foundation/operator-error';
import type { Settings } from '@/foundation/settings';
import { buildServer } from './build-server';
import type { Context } from './context';
import { prepareDrain } from './drain';

/** Serves until a signal to stop, then finishes the requests in flight. `prepare` runs before the port opens. */
export async function serve(settings: Settings, database: Database, prepare?: (context: Context) => Promise<void>) {
  const { app, context } = await buildServer({ settings, database });
  // Now, and not in the middle of the first organizer's search.
  loadGazetteer();
  await prepare?.(context);

  const drain = prepareDrain(app);
  // Not `once`: under npm a Ctrl-C arrives twice, and the second must not cut the requests short.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await app.ready();
  await app.listen({ port: settings.port, host: settings.host }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw new OperatorError(whyNotListening(error, settings));
  });
  console.log(`Nightlife is at ${settings.publicUrl}`);

  await stopSignal;
  await drain();
}

function whyNotListening({ code }: NodeJS.ErrnoException, { port, host }: Settings): string {
  if (code === 'EADDRINUSE') return `PORT ${port} is in use. Stop what is using it, or set another PORT.`;
  if (code === 'EACCES') return `PORT ${port} needs privileges that this user lacks. Set another PORT.`;
  return `HOST ${host} is not an address of this machine (${code}).`;
}
