import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { errorsOf, useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { eventually } from '@/testing/test-site';

const kit = useFaultKit();

async function rawConnection(port) {
  const connection = connect(port, '127.0.0.1').on('error', () => {});
  await once(connection, 'connect');
  return connection;
}

/** A WebSocket whose phone has gone to sleep: it will never answer the closing handshake. */
async function sleepingSocket(port) {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const handshake = request(`http://127.0.0.1:${port}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  const [, connection] = await once(handshake, 'upgrade');
  return connection.resume();
}

test('SIGTERM finishes the request in flight, and waits for no other connection', async () => {
  const env = POSTGRES_URL ? { DATABASE_URL: await kit.postgresUrl() } : { DATA_DIR: kit.folder() };
  const server = await kit.serve(env);
  const { port } = new URL(server.url);
  const student = await server.site.member();

  const socket = await student.connect();
  const dropped = once(socket, 'disconnect');
  const bystanders = [await rawConnection(port), await sleepingSocket(port)];
  const inFlight = request(`${server.url}/api/v1/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${student.token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inFlight, 'continue');

  const exited = server.stop();
  await eventually(() => expect(rawConnection(port)).rejects.toThrow('ECONNREFUSED'));
  void server.stop();
  // After "io server disconnect" the app would not reconnect by itself.
  expect((await dropped)[0]).toBe('transport close');
  await eventually(() => expect(bystanders.map(({ destroyed }) => destroyed)).toEqual([true, true]));

  inFlight.end(JSON.stringify({ displayName: 'Test Latecomer' }));
  const [response] = await once(inFlight, 'response');
  expect(await json(response)).toMatchObject({ displayName: 'Test Latecomer' });
  await eventually(() => expect(server.child.exitCode).toBe(0));
  await exited;
  expect(errorsOf(server)).toEqual([]);

  const restarted = await kit.serve(env);
  expect((await restarted.as(student).get('/me')).displayName).toBe('Test Latecomer');
});
