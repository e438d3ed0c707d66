import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of a database, so that a test can take it away without stopping it for anyone else. */
export async function breakableLink(databaseUrl) {
  const target = new URL(databaseUrl);
  const connections = new Set();
  const listeners = new Set();
  const trap = { text: '', left: 0 };
  let listensSent = 0;
  let frozen = false;

  const proxy = createServer((client) => {
    const database = connect(Number(target.port || 5432), target.hostname);
    const cut = () => {
      for (const set of [connections, listeners]) set.delete(client);
      for (const side of [client, database]) side.destroy();
    };
    for (const side of [client, database]) side.setNoDelay().on('error', cut).on('close', cut);
    connections.add(client);
    database.pipe(client);
    if (frozen) client.pause();
    client.on('data', (bytes) => {
      if (bytes.includes('LISTEN ')) {
        listensSent++;
        listeners.add(client);
      }
      if (trap.left > 0 && bytes.includes(trap.text)) {
        trap.left--;
        return cut();
      }
      database.write(bytes);
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    listenerCount: () => listeners.size,
    listensSent: () => listensSent,
    trapsLeft: () => trap.left,
    /** Cuts the next `times` connections that send `text`, before the database gets it. */
    cutOn: (text, times) => Object.assign(trap, { text, left: times }),
    /** Takes connections and answers nothing, as a stopped process does. */
    freeze(on) {
      frozen = on;
      for (const client of connections) client[on ? 'pause' : 'resume']();
    },
    /** Drops every connection and refuses new ones, as a stopped server does. */
    stop() {
      proxy.close();
      for (const client of connections) client.destroy();
    },
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}
