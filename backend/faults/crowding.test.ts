import { once } from 'node:events';
import { connect } from 'node:net';
import { beforeAll, describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { COIMBRA } from '@/testing/client';
import { errorsOf, useFaultKit } from '@/testing/fault-kit';
import { freePort } from '@/testing/server-process';
import { eventually } from '@/testing/test-site';

const kit = useFaultKit();
let server, organizer, metricsPort;

beforeAll(async () => {
  metricsPort = await freePort();
  server = await kit.serve({ DATA_DIR: kit.folder(), METRICS_PORT: String(metricsPort) });
  organizer = await server.site.organizer({ name: 'Secret Organizer' });
});

const metrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
const closing = (connection) => new Promise((resolve) => connection.on('error', () => {}).once('close', resolve));

function sendRaw(text) {
  const connection = connect(new URL(server.url).port, '127.0.0.1');
  connection.write(text);
  return connection;
}
const head = (route, ...headers) =>
  [`${route} HTTP/1.1`, 'host: localhost', `authorization: Bearer ${organizer.token}`, ...headers, '', ''].join('\r\n');

async function openEngine() {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`);
  const closed = closing(socket);
  await once(socket, 'message');
  return { socket, closed };
}

describe.concurrent('connections that hold on', () => {
  test('requests that are piled on one connection end it', async () => {
    const { posterUrl } = await (await server.site.organizer()).nightBody();
    await closing(sendRaw(head(`GET ${posterUrl}`).repeat(500)).resume());
    expect(await metrics()).toContain('nightlife_refusals_total{limit="pipelined requests"} 1');
  });

  test('a half-sent body and stalled uploads are dropped, and the account can upload again', async () => {
    const part = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    const upload =
      head('POST /api/v1/posters', 'content-type: multipart/form-data; boundary=x', 'content-length: 9000000') + part;
    const halfBody = `${head('PATCH /api/v1/me', 'content-type: application/json', 'content-length: 99')}{`;
    const dropped = [halfBody, ...Array(32).fill(upload)].map((text) => closing(sendRaw(text).resume()));
    await eventually(async () => expect((await organizer.upload('x')).status).toBe(429));
    await Promise.all(dropped);
    await eventually(async () => expect((await organizer.upload('x')).status).toBe(415));
    expect(server.output()).not.toContain('The database is away');
  });

  test('a socket that shows no session, a second token or a flood of packets is dropped', async () => {
    const [silent, guessing, flooding] = await Promise.all([openEngine(), openEngine(), openEngine()]);
    for (let guess = 0; guess < 5000; guess++) {
      guessing.socket.send(`40{"token":"guess ${guess}"}`);
      flooding.socket.send('40/nowhere,');
    }
    await Promise.all([silent, guessing, flooding].map(({ closed }) => closed));
    for (const limit of ['sockets without a session', 'tokens on one socket', 'socket packets'])
      expect(await metrics()).toContain(`nightlife_refusals_total{limit="${limit}"}`);
  });

  test('an account has sixteen sockets, and room again when one closes', async () => {
    const person = await server.site.member();
    const tries = await Promise.allSettled(Array.from({ length: 40 }, () => person.connect()));
    const open = tries.flatMap(({ value }) => value ?? []);
    expect(open).toHaveLength(16);
    for (const socket of open) socket.close();
    await eventually(async () => (await person.connect()).close());
  });
});

test('the metrics and the log tell of routes, limits and hidings, once a minute, and of nobody', async () => {
  const nights = [await organizer.publish(), await organizer.publish()];
  for (const person of await server.site.members(3)) for (const night of nights) await person.report(night);
  await organizer.get(`/today?lat=${COIMBRA.lat}&lng=${COIMBRA.lng}`);
  const socket = await organizer.connect();
  const text = await metrics();
  socket.close();

  expect(text).toContain('nightlife_request_seconds_count{method="GET",route="/api/v1/today",status="200"} 1');
  for (const line of [
    'sockets 1',
    'reports_open 6',
    'pushes_waiting 0',
    'pool_waiting 0',
    'nights_hidden_by_reports_total 2',
  ])
    expect(text).toContain(`\nnightlife_${line}\n`);
  for (const warning of ['Reports hid a night', 'sockets of one account'])
    expect(server.output().split(warning)).toHaveLength(2);
  for (const secret of [COIMBRA.lat, organizer.token, organizer.id, 'Secret', nights[0].id])
    expect(text + server.output()).not.toContain(String(secret));
  expect(errorsOf(server)).toEqual([]);
  expect((await fetch(`${server.url}/api/v1/metrics`)).status).toBe(404);
});
