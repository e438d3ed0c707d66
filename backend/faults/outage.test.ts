import { beforeAll, describe, expect, test } from 'vitest';
import { breakableLink } from '@/testing/breakable-link';
import { COIMBRA, PASSWORD } from '@/testing/client';
import { errorsOf, useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { eventually } from '@/testing/test-site';

describe.runIf(POSTGRES_URL)('a server that loses PostgreSQL', () => {
  const kit = useFaultKit();
  // The peer keeps its connection, so there are changes that the server misses.
  let link, server, peer, student, night, socket;

  beforeAll(async () => {
    const DATABASE_URL = await kit.postgresUrl();
    link = await breakableLink(DATABASE_URL);
    kit.defer(link.stop);
    [server, peer] = await Promise.all([kit.serve({ DATABASE_URL: link.url }), kit.serve({ DATABASE_URL })]);
    night = await (await server.site.organizer()).publish();
    student = await server.site.member();
    socket = await student.connect();
    await socket.watch(night);
  });

  async function expectOneMessageFromPeer() {
    await eventually(() => expect(link.listenerCount()).toBe(1));
    const asker = await peer.site.member();
    const requests = () => socket.heard.filter(([, payload]) => payload?.user?.id === asker.id);
    await asker.post('/friends/requests', { userId: student.id });
    await eventually(() => expect(requests()).toHaveLength(1));
  }

  test.each([1, 2, 3])('answers 503, then recovers with its live counts: outage %i', async (round) => {
    link.stop();
    const refusals = await Promise.all([
      student.send('GET', '/health'),
      student.send('GET', `/today?lat=${COIMBRA.lat}&lng=${COIMBRA.lng}`),
      student.send('GET', `/nights/${night.id}`),
      student.send('POST', `/nights/${night.id}/going`),
      server.site.submit('sign-in', { username: student.username }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503]);
    expect(refusals[1].error.code).toBe('database_away');
    await (await peer.site.member()).go(night);

    await link.start();
    expect((await student.get(`/nights/${night.id}`)).goingCount).toBe(round);
    await eventually(() => expect(socket.lastUpdate()?.count).toBe(round));
    await expectOneMessageFromPeer();
  });

  test('an app that connects during an outage is let in after it', async () => {
    link.stop();
    const connecting = student.connect({ reconnection: true, reconnectionDelay: 50 });
    await eventually(() => expect(server.output()).toContain('socket connection'));
    await link.start();

    const latecomer = await connecting;
    expect((await latecomer.watch(night)).counts).toMatchObject([{ count: 3 }]);
    latecomer.close();
  });

  test('connections that break as a transaction begins do not use up the pool', async () => {
    link.cutOn('begin', 30);
    while (link.trapsLeft() > 0) {
      const { status } = await student.send('PATCH', '/me', { displayName: 'Test Retry' });
      // Background work may have met the last cut.
      if (link.trapsLeft() > 0) expect(status).toBe(503);
    }
    expect((await student.patch('/me', { displayName: 'Test Retry' })).displayName).toBe('Test Retry');
  });

  test('a connection that breaks as it starts to listen does not double the messages', async () => {
    await eventually(() => expect(link.listenerCount()).toBe(1));
    const before = link.listensSent();
    link.cutOn('LISTEN ', 1);
    link.stop();
    await link.start();
    // The one that is cut, and the adapter's two retries.
    await eventually(() => expect(link.listensSent()).toBe(before + 3));
    await expectOneMessageFromPeer();
  });

  test('a database that hangs gives 503, more requests than the pool holds too, and then is used again', async () => {
    link.freeze(true);
    const calls = Array.from({ length: 10 }, () => [
      student.send('GET', '/health'),
      student.send('GET', '/me'),
      student.send('POST', `/nights/${night.id}/going`),
    ]);
    expect(new Set((await Promise.all(calls.flat())).map(({ status }) => status))).toEqual(new Set([503]));
    link.freeze(false);
    expect((await student.go(night)).going).toBe(true);
    await expectOneMessageFromPeer();
  });

  test('SIGTERM while the database hangs ends it', async () => {
    link.freeze(true);
    expect((await student.send('GET', '/health')).status).toBe(503);
    expect(await server.stop()).toBe(0);
  });

  test('its log told of the outages, and of nobody', () => {
    expect(server.output()).toContain('The database is away');
    expect(errorsOf(server)).toEqual([]);
    const secrets = [COIMBRA.lat, COIMBRA.lng, PASSWORD, student.token, student.username, student.id, link.url];
    for (const secret of secrets) expect(server.output()).not.toContain(String(secret));
  });
});
