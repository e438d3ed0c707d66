import pg from 'pg';

const CHECK_EVERY_MS = 500;
const SLOW_AFTER_MS = 1000;
const PROBE_MS = 4000;

/** Whether PostgreSQL answers a new connection at all. A refusal, such as too many connections, is an answer. */
async function answers(pool: pg.Pool): Promise<boolean> {
  const probe = new pg.Client({ ...pool.options, connectionTimeoutMillis: PROBE_MS }).on('error', () => {});
  try {
    await probe.connect();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  } finally {
    void probe.end();
  }
}

/**
 * Cuts the pool's connections when PostgreSQL hangs with them open, which fails their queries. A timeout on each query
 * could not tell that from a migration or a backup that is merely long.
 */
export function watchPool(pool: pg.Pool) {
  const open = new Set<pg.PoolClient>();
  const lentAt = new Map<pg.PoolClient, number>();
  pool
    .on('acquire', (client) => lentAt.set(client, performance.now()))
    .on('release', (_error, client) => lentAt.delete(client));
  pool.on('connect', (client) => {
    open.add(client);
    client.once('end', () => {
      open.delete(client);
      if (!lentAt.has(client)) return;
      // Drizzle never gives back a connection whose `begin` failed, so a few outages would leave the pool without any.
      client.release(true);
      // Its borrower may still release it, and a second release throws.
      client.release = () => {};
    });
  });

  async function check() {
    const slow = Math.min(...lentAt.values()) < performance.now() - SLOW_AFTER_MS;
    if (slow && !(await answers(pool)))
      for (const client of open) (client as unknown as pg.Client).connection.stream.destroy();
    if (!pool.ended) timer.refresh();
  }
  const timer = setTimeout(check, CHECK_EVERY_MS).unref();
}
