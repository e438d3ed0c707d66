import type { Database } from '@/database/database';
import { loadGazetteer } from '@/features/geo/gazetteer';
import { buildServer } from './build-server';
import type { Context } from './context';
import type { Settings } from './settings';

/** Serves until a signal to stop, then finishes the requests in flight. `prepare` runs before the port opens. */
export async function serve(settings: Settings, database: Database, prepare?: (context: Context) => Promise<void>) {
  const { app, context } = await buildServer({ settings, database });
  // Now, and not in the middle of the first organizer's search.
  loadGazetteer();
  await prepare?.(context);
  await app.listen({ port: settings.port, host: settings.host });
  console.log(`Nightlife is at ${settings.publicUrl}`);

  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await app.close();
}
