import { onTestFinished, vi } from 'vitest';
import { readSettings } from '@/foundation/settings';
import { buildServer } from '@/server/build-server';

/** Serves stored data for one test, at the moment of its making, when its nights were upcoming and its sessions alive. */
export async function serveAt(madeAt, database) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(madeAt) });
  onTestFinished(() => void vi.useRealTimers());
  const { app } = await buildServer({
    settings: readSettings({}),
    database,
    pushSender: { send: async () => {} },
    logger: false,
  });
  onTestFinished(() => app.close());
  return app.listen({ port: 0, host: '127.0.0.1' });
}
