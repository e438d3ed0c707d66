import { beforeAll, describe, expect, test } from 'vitest';
import { Caller } from '@/testing/client';
import { errorsOf, pushesOf, useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { runCommand } from '@/testing/server-process';
import { eventually } from '@/testing/test-site';

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  const kit = useFaultKit();
  let env, servers, first, second, organizer;

  beforeAll(async () => {
    env = { DATABASE_URL: await kit.postgresUrl() };
    servers = await Promise.all([kit.serve(env), kit.serve(env)]);
    [first, second] = servers.map(({ site }) => site);
    organizer = await first.organizer({ university: 'UC' });
  });

  const onSecond = (person) => servers[1].as(person);

  test('started together on an empty database, they make one set of catalogs', async () => {
    expect(second.cities).toEqual(first.cities);
    expect(await second.list('/cities')).toHaveLength(Object.keys(first.cities).length);
  });

  test("one server's sign-in code works once, on either, and its session on both", async () => {
    const { grant } = await first.submit('sign-up', { username: 'both-servers' });
    const answers = await Promise.all([second, first, second].map((site) => site.send('POST', '/auth/session', grant)));
    const granted = answers.filter(({ status }) => status === 200);
    expect(granted).toHaveLength(1);

    const { token } = granted[0].body;
    expect(await new Caller(first.url, token).get('/me')).toEqual(await new Caller(second.url, token).get('/me'));
  });

  test('a poster uploaded to one is served by the other', async () => {
    const { posterUrl } = await organizer.nightBody();
    const [uploaded, served] = await Promise.all([first, second].map(({ url }) => fetch(url + posterUrl)));
    expect(served.headers.get('content-type')).toBe('image/jpeg');
    expect(Buffer.from(await served.arrayBuffer()).equals(Buffer.from(await uploaded.arrayBuffer()))).toBe(true);
  });

  test('marks made on both reach the watchers and the lists of both', async () => {
    const night = await organizer.publish();
    const students = await first.members(8, { university: 'UC' });
    const watchers = [await organizer.connect(), await onSecond(organizer).connect()];
    await Promise.all(watchers.map((socket) => socket.watch(night)));

    await Promise.all(students.map((student, at) => (at % 2 ? onSecond(student) : student).go(night)));
    for (const socket of watchers) {
      await eventually(() => expect(socket.lastUpdate()).toMatchObject({ count: 8, universityCount: 8 }));
      socket.close();
    }
    for (const viewer of [organizer, onSecond(organizer)]) {
      await eventually(async () => {
        const { later, tonight } = await viewer.get('/today');
        expect([...later.items, ...tonight.items].find(({ id }) => id === night.id)?.goingCount).toBe(8);
      });
    }
  });

  test('signing out on one ends the session and its socket on the other', async () => {
    const student = await first.member();
    const socket = await onSecond(student).connect();
    await student.delete('/auth/session');

    expect((await onSecond(student).send('GET', '/me')).status).toBe(401);
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test("a change to who may see a night shows in the other server's very next response", async () => {
    const [student, moderator] = [await first.member(), await first.member({ university: 'UC' })];
    expect(runCommand(['moderator', moderator.username], env).status).toBe(0);
    const night = await organizer.publish();
    const path = `/nights/${night.id}`;
    const seen = async () => [
      (await onSecond(student).list('/nights/pins')).some(({ id }) => id === night.id),
      (await onSecond(student).send('GET', path)).status === 200,
    ];

    const steps = [
      [() => organizer.patch(path, { universityIds: [first.universities.UC] }), false],
      [() => student.patch('/me', { universityId: first.universities.UC }), true],
      [() => moderator.post(`/moderation${path}/hide`), false],
      [() => moderator.post(`/moderation${path}/restore`), true],
      [() => organizer.delete(path), false],
    ];
    expect(await seen()).toEqual([true, true]);
    for (const [change, visible] of steps) {
      await change();
      expect(await seen()).toEqual([visible, visible]);
    }
  });

  test('failed sign-ins add up across both', async () => {
    const { username } = await first.account();
    const guesses = await Promise.all(
      Array.from({ length: 14 }, (_, at) =>
        (at % 2 ? first : second).submit('sign-in', { username, password: 'a wrong password' }),
      ),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    for (const site of [first, second]) expect((await site.submit('sign-in', { username })).status).toBe(429);
  });

  test('each alert is delivered once', async () => {
    const tokens = Array.from({ length: 12 }, (_, at) => `device-${at}`);
    const followers = await Promise.all(tokens.map((pushToken) => first.member({ pushToken })));
    const lineup = [{ name: 'Test artist' }];
    await organizer.publish({ lineup });
    const [artist] = await organizer.list('/artists');
    await Promise.all(followers.map((follower) => follower.post(`/artists/${artist.id}/follow`)));
    const socket = await onSecond(followers[0]).connect();

    // Each request wakes its own server's sender, so both reach for the same alerts.
    await Promise.all([
      onSecond(organizer).post('/nights', await organizer.nightBody({ lineup })),
      ...followers.map(({ id }, at) =>
        (at % 2 ? onSecond(organizer) : organizer).post('/friends/requests', { userId: id }),
      ),
    ]);
    const expected = tokens.flatMap((token) => [`${token} artist_nearby`, `${token} friend_request`]).sort();
    const delivered = () => servers.flatMap(pushesOf).map(({ token, kind }) => `${token} ${kind}`);
    await eventually(() => expect(delivered().length).toBeGreaterThanOrEqual(expected.length));
    await eventually(() => expect(socket.heard).not.toEqual([]));

    expect(await Promise.all(servers.map(({ stop }) => stop()))).toEqual([0, 0]);
    expect(delivered().sort()).toEqual(expected);
    expect(socket.heard.map(([name]) => name)).toEqual(['friend:request']);
    expect(servers.flatMap(errorsOf)).toEqual([]);
  });
});
