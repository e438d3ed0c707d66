import { describe, expect, test } from 'vitest';
import { inHours } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';
import { purgeDeletedAccounts } from './deletion';

const site = useSite();

describe('onboarding', () => {
  const onboard = async (fields) =>
    (await site.account()).send('PATCH', '/me', { displayName: 'Test Person', birthDate: '2003-03-03', ...fields });

  test('someone born on 16 January 2011 is admitted from 16 January 2027, and before that nothing is kept', async () => {
    setClock('2027-01-15T23:59');
    const empty = await site.dump();
    expect(await onboard({ birthDate: '2011-01-16' })).toMatchObject({ status: 403, error: { code: 'under_age' } });
    expect(await site.dump()).toEqual(empty);
    setClock('2027-01-16T00:00');
    expect((await onboard({ birthDate: '2011-01-16' })).body.onboarded).toBe(true);
  });

  test('age follows the Lisbon date in summer too', async () => {
    setClock('2027-07-15T23:00Z');
    expect((await onboard({ birthDate: '2011-07-16' })).status).toBe(200);
  });

  test.each([
    [{ displayName: 'A\u0000B' }, { displayName: 'control_characters' }],
    [{ displayName: ' A ' }, { displayName: 'too_short' }],
    [{ displayName: 'x'.repeat(41) }, { displayName: 'too_long' }],
    [{ birthDate: '2003-02-30' }, { birthDate: 'invalid' }],
    [{ birthDate: '2030-01-01' }, { birthDate: 'out_of_range' }],
    [{ role: 'moderator' }, { role: 'read_only' }],
    [{ level: 9 }, { level: 'read_only' }],
    [{ cityId: crypto.randomUUID() }, { cityId: 'unknown' }],
  ])('refuses %j', async (fields, faults) => {
    expect(await onboard(fields)).toMatchObject({ status: 400, error: { fields: faults } });
  });

  test('takes the birth date and the name one at a time', async () => {
    const person = await site.account();
    expect((await person.patch('/me', { birthDate: '2003-03-03' })).onboarded).toBe(false);
    expect((await person.send('GET', '/friends')).status).toBe(403);
    expect((await person.patch('/me', { displayName: 'Test Person' })).onboarded).toBe(true);
  });

  test('tidies the name, opens the rest of the API, and fixes the birth date', async () => {
    const person = await site.account();
    expect((await person.send('GET', '/friends')).error.code).toBe('not_onboarded');
    expect(await person.patch('/me', { displayName: '  Joa\u0303o   Teste ', birthDate: '2003-03-03' })).toMatchObject({
      displayName: 'João Teste',
      level: 1,
      role: 'student',
    });
    expect((await person.send('GET', '/friends')).status).toBe(200);
    expect((await person.send('PATCH', '/me', { birthDate: '2015-03-03' })).error.fields).toEqual({
      birthDate: 'read_only',
    });
  });
});

describe('levels', () => {
  const standing = async (person) => {
    const { goingCount, level, nextLevelAt } = await person.get('/me');
    return [goingCount, level, nextLevelAt];
  };

  test('rise when a marked occurrence ends, and not for a cancelled mark', async () => {
    const [organizer, student] = [await site.organizer(), await site.member()];
    for (const hours of [1, 2, 3]) await student.go(await organizer.publish({ startAt: inHours(hours) }));
    setClock('2027-01-14T12:00');
    expect(await standing(student)).toEqual([3, 2, 4]);

    const [fourth, cancelled] = [await organizer.publish(), await organizer.publish()];
    await student.go(fourth);
    await student.go(cancelled);
    await student.delete(`/nights/${cancelled.id}/going`);
    setClock('2027-01-14T20:59:59');
    expect(await standing(student)).toEqual([3, 2, 4]);
    setClock('2027-01-14T21:00');
    expect(await standing(student)).toEqual([4, 3, 9]);
  });

  test('count only nights that were on when they ended, whatever happens afterwards', async () => {
    const [organizer, student, moderator] = [await site.organizer(), await site.member(), await site.moderator()];
    const nights = {};
    for (const fate of ['deletedBefore', 'hiddenBefore', 'restored', 'deletedAfter', 'hiddenAfter'])
      await student.go((nights[fate] = await organizer.publish()));
    await organizer.delete(`/nights/${nights.deletedBefore.id}`);
    for (const { id } of [nights.hiddenBefore, nights.restored]) await moderator.post(`/moderation/nights/${id}/hide`);
    await moderator.post(`/moderation/nights/${nights.restored.id}/restore`);

    setClock('2027-01-15T12:00');
    await organizer.delete(`/nights/${nights.deletedAfter.id}`);
    await moderator.post(`/moderation/nights/${nights.hiddenAfter.id}/hide`);
    expect((await student.get('/me')).goingCount).toBe(3);

    await organizer.delete('/me');
    await purgeDeletedAccounts(site.db);
    expect((await student.get('/me')).goingCount).toBe(3);
  });
});

test('a deleted account is out of view at once, and out of every table after the purge', async () => {
  const leaver = await site.organizer({ name: 'Leaving Person', university: 'UC', pushToken: 'leaver-phone' });
  const [friend, host] = [await site.member({ university: 'UC' }), await site.organizer()];
  await leaver.befriend(friend);
  await leaver.post('/friends/requests', { userId: host.id });
  const own = await leaver.publish({ title: 'Leaver night', lineup: [{ name: 'Some Artist' }] });
  const others = await host.publish();
  await leaver.post(`/artists/${own.lineup[0].id}/follow`);
  await leaver.post(`/nights/${others.id}/report`, { reason: 'Leaver words' });
  await Promise.all([friend.go(own), leaver.go(others), leaver.go(own)]);
  expect((await friend.list('/nights?scope=tonight')).map(({ friendCount }) => friendCount)).toEqual([1, 1]);

  await leaver.delete('/me');
  expect((await leaver.send('GET', '/me')).status).toBe(401);
  expect((await site.submit('sign-in', { username: leaver.username })).status).toBe(401);
  expect(await friend.list('/nights?scope=tonight')).toMatchObject([
    { id: others.id, goingCount: 0, universityCount: 0, friendCount: 0 },
  ]);
  expect((await friend.get(`/nights/${others.id}`)).friendsGoing).toEqual([]);
  expect(await friend.list('/users?q=leaving')).toEqual([]);
  expect(await host.get('/friends')).toEqual({ friends: [], incoming: [], outgoing: [] });
  expect(await friend.alertKinds()).toEqual(['night_cancelled']);

  await purgeDeletedAccounts(site.db);
  const left = JSON.stringify(await site.dump());
  for (const trace of [
    leaver.id,
    leaver.username,
    'Leaving',
    'leaver-phone',
    'Leaver words',
    own.posterUrl.split('/').at(-2),
  ]) {
    expect(left).not.toContain(trace);
  }
  // All that stays of the night is what its attendees were told.
  expect(left.match(/Leaver night/g)).toHaveLength(1);
  expect(await friend.list('/notifications')).toMatchObject([
    { nightId: null, nightTitle: 'Leaver night', localStart: own.localStart },
  ]);
  expect(await site.rows(`select from nights where id = '${own.id}'`)).toEqual([]);
});

test('accepting the terms is recorded, and a caller that does not send it still onboards', async () => {
  const [accepting, silent] = [await site.member({ acceptTerms: true }), await site.member()];
  await accepting.patch('/me', { displayName: 'Renamed' });
  expect(await site.rows('select id from users where terms_accepted_at is not null')).toEqual([{ id: accepting.id }]);
  expect((await silent.get('/me')).onboarded).toBe(true);
  expect((await silent.send('PATCH', '/me', { acceptTerms: false })).status).toBe(400);
});

test('an account that has not finished onboarding can be deleted, and its username is free again', async () => {
  const account = await site.account('unfinished');
  await account.delete('/me');
  expect((await account.send('GET', '/me')).status).toBe(401);
  expect((await site.submit('sign-up', { username: 'unfinished' })).status).toBe(200);
});
