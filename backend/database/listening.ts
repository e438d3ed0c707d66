import pg from 'pg';

/**
 * The pool as Socket.IO's adapter sees it. The adapter never gives back a listening connection that broke, and opens
 * two if one breaks just as it starts to listen, so it gets a connection of its own and only its latest one lives.
 */
export function poolForListening(pool: pg.Pool): pg.Pool {
  let latest: pg.Client | undefined;

  async function connect() {
    // The adapter connects again on "end", which follows every error.
    const client = new pg.Client(pool.options).on('error', () => {});
    await client.connect();
    void latest?.removeAllListeners('end').end();
    latest = client;
    return Object.assign(client, { release: () => void client.end() });
  }

  return { query: pool.query.bind(pool), connect } as unknown as pg.Pool;
}
