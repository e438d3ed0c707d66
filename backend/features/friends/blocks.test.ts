import { expect, test } from 'vitest';
import { useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });
const ask = (sender, { id }) => sender.send('POST', '/friends/requests', { userId: id });
const NOBODY = { friends: [], incoming: [], outgoing: [] };

test('blocking ends a friendship and takes each out of the search, names and alerts of the other', async () => {
  const [blocker, blocked] = [await site.member({ name: 'Test Blocker' }), await site.organizer({ name: 'Test Pest' })];
  const night = await blocked.publish({ lineup: [{ name: 'Test artist' }] });
  await blocked.befriend(blocker);
  await blocker.post(`/artists/${night.lineup[0].id}/follow`);
  for (const person of [blocker, blocked]) await person.go(night);
  for (let taps = 0; taps < 2; taps++) await blocker.post(`/blocks/${blocked.id}`);
  await blocked.publish({ lineup: [{ name: 'Test artist' }] });

  for (const person of [blocker, blocked]) {
    expect(await person.get('/friends')).toEqual(NOBODY);
    expect(await person.list('/users?q=test')).toEqual([]);
    expect(await person.list('/notifications')).toEqual([]);
    expect((await person.get(`/nights/${night.id}`)).friendsGoing).toEqual([]);
  }
  expect((await ask(blocked, blocker)).text).toBe((await ask(blocked, { id: crypto.randomUUID() })).text);
  expect([await blocker.list('/blocks'), await blocked.list('/blocks')]).toMatchObject([
    [{ displayName: 'Test Pest' }],
    [],
  ]);

  await blocked.delete(`/blocks/${blocker.id}`);
  expect((await ask(blocked, blocker)).status).toBe(404);
  await blocker.delete(`/blocks/${blocked.id}`);
  expect((await ask(blocked, blocker)).body.status).toBe('pending');
});

test('a request that races a block never survives it', async () => {
  const blocker = await site.member();
  const pests = await site.members(8);
  await Promise.all(pests.flatMap((pest) => [ask(pest, blocker), blocker.post(`/blocks/${pest.id}`)]));
  expect(await blocker.get('/friends')).toEqual(NOBODY);
});

test('sending and withdrawing a request a hundred times gives one push', async () => {
  const [person, pest] = [await site.member({ pushToken: 'phone' }), await site.member()];
  for (let round = 0; round < 100; round++) {
    await ask(pest, person);
    await site.drainAlerts();
    await pest.delete(`/friends/${person.id}`);
  }
  expect(site.pushes).toHaveLength(1);
});

test('moving a start to and fro leaves each attendee one alert and gives one push', async () => {
  const [organizer, person] = [await site.organizer(), await site.member({ pushToken: 'phone' })];
  const night = await organizer.publish();
  await person.go(night);
  for (let round = 0; round < 100; round++) {
    await organizer.patch(`/nights/${night.id}`, { startAt: `2027-01-13T${round % 2 ? 20 : 23}:00` });
    await site.drainAlerts();
  }
  expect([(await site.dump()).notifications.length, site.pushes.length]).toEqual([1, 1]);
});

test('an invitation link names its sender only to those whom a search would, and makes nobody a friend', async () => {
  const [sender, guest, blocked, unfinished] = [...(await site.members(3)), await site.account()];
  await sender.post(`/blocks/${blocked.id}`);
  const statusFor = async (viewer, id = sender.id) => (await viewer.send('GET', `/users/${id}`)).status;

  expect(await guest.get(`/users/${sender.id}`)).toEqual(
    (await guest.list('/users?q=test')).find(({ id }) => id === sender.id),
  );
  expect((await sender.get('/friends')).friends).toEqual([]);
  expect([
    await statusFor(site),
    await statusFor(blocked),
    await statusFor(guest, (await unfinished.get('/me')).id),
  ]).toEqual([401, 404, 404]);
  await sender.delete('/me');
  expect(await statusFor(guest)).toBe(404);
});
