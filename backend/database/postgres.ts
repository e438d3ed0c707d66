import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '@/foundation/paths';
import type { Database } from './database';
import { watchPool } from './watchdog';

const ignore = () => {};

/** A pool on a PostgreSQL server. It connects with the first query. */
export function connectPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 12,
    connectionTimeoutMillis: 6000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection also fails its query, which is where it is answered. Unheard, the event would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  watchPool(pool);
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    pool,
    migrate: () => migrateAlone(pool),
    close: () => pool.end(),
  };
}

// Servers that start together would collide. Closing the connection frees the lock.
async function migrateAlone(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    client.release(true);
  }
}
