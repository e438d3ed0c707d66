import { expect, test } from 'vitest';
import { samplePoster } from '@/demo/sample-poster';
import { runUpkeep } from '@/server/upkeep';
import { inHours } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({ TRUST_PROXY: 'loopback' }, { twoServers: true });

/** Sends `count` requests at once, and returns how many passed and what the others were told. */
async function flood(count, send) {
  const answers = await Promise.all(Array.from({ length: count }, (_, at) => send(at)));
  const refusals = answers.filter(({ status }) => status >= 300);
  for (const { status, headers } of refusals)
    expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
  return { passed: count - refusals.length, limit: refusals.at(-1)?.error.limit };
}
async function publishing(organizer, headers) {
  const body = await organizer.nightBody({ startAt: inHours(40) });
  return () => organizer.send('POST', '/nights', body, headers);
}

test('a new account publishes 20 nights a day, and one that is a week old 60', async () => {
  const organizer = await site.organizer();
  const publish = await publishing(organizer);
  expect(await flood(100, publish)).toEqual({
    passed: 20,
    limit: { name: 'nights', allowed: 20, liftsAt: '2027-01-14T17:00:00.000Z' },
  });

  const draft = await organizer.publish({ status: 'draft', startAt: inHours(40) });
  const publishDraft = () => organizer.send('PATCH', `/nights/${draft.id}`, { status: 'published' });
  await organizer.delete(`/nights/${(await organizer.list('/me/nights?group=upcoming'))[0].id}`);
  setClock('2027-01-14T16:59');
  expect((await publishDraft()).error.message).toBe(
    'The limit is 20 published nights a day. It lifts at 2027-01-14T17:00:00.000Z.',
  );
  setClock('2027-01-14T17:00');
  expect((await publishDraft()).status).toBe(200);

  setClock('2027-01-20T17:00');
  expect((await flood(65, await publishing(organizer))).passed).toBe(60);
});

test('the new accounts at one address publish 60 between them, and its hash goes after a day', async () => {
  const results = [];
  for (const address of ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8::4', '203.0.113.9'])
    results.push(await flood(20, await publishing(await site.organizer(), { 'x-forwarded-for': address })));
  expect(results.map(({ passed }) => passed)).toEqual([20, 20, 20, 0, 20]);
  expect(results[3].limit).toMatchObject({ name: 'nights_at_address', allowed: 60 });
  expect(JSON.stringify(await site.dump())).not.toMatch(/2001:db8|203\.0\.113/);

  setClock('2027-01-14T17:00');
  await runUpkeep(site.database);
  expect((await site.dump()).usage).toEqual([]);
});

test('drafts, new artists and posters are limited, and what is refused or sent again costs nothing', async () => {
  const organizer = await site.organizer();
  const draft = (fields) => organizer.send('POST', '/nights', { title: 'Test draft', ...fields });
  const acts = (at, length = 30) => Array.from({ length }, (_, act) => ({ name: `Act ${at}-${act}` }));
  expect(await flood(7, (at) => draft({ lineup: acts(at) }))).toMatchObject({
    passed: 6,
    limit: { name: 'artists', allowed: 200 },
  });
  const requestKey = crypto.randomUUID();
  expect((await flood(5, () => draft({ requestKey, lineup: acts('last', 20) }))).passed).toBe(5);
  expect(await flood(60, () => draft())).toMatchObject({ passed: 53, limit: { name: 'drafts', allowed: 60 } });

  const poster = await samplePoster(1);
  expect((await flood(31, () => organizer.upload(poster))).passed).toBe(31);
  expect(await flood(30, () => organizer.upload(poster))).toMatchObject({ passed: 29, limit: { name: 'posters' } });
});

test('a stranger cannot go through the universities to read their counts', async () => {
  const stranger = await site.member({ university: 'UC' });
  const others = Object.values(site.universities).filter((id) => id !== site.universities.UC);
  const change = (universityId) => stranger.send('PATCH', '/me', { universityId });
  expect(await flood(others.length, (at) => change(others[at]))).toMatchObject({
    passed: 5,
    limit: { name: 'university_changes' },
  });
  expect((await change((await stranger.get('/me')).universityId)).status).toBe(200);
});

test('an account sends ten reports a day, and a moderator has no limits', async () => {
  const [moderator, reporter] = [await site.moderator(), await site.member()];
  expect((await flood(70, await publishing(moderator))).passed).toBe(70);
  const nights = await moderator.list('/me/nights');
  const report = (at) => reporter.send('POST', `/nights/${nights[at].id}/report`, { reason: 'Test' });
  expect(await flood(12, report)).toMatchObject({ passed: 10, limit: { name: 'reports', allowed: 10 } });
  expect((await reporter.send('POST', `/users/${moderator.id}/report`, { reason: 'Test' })).status).toBe(429);
});

test('the artists of a deleted account go with it, unless someone else needs them', async () => {
  const [flooder, organizer, fan] = [await site.organizer(), await site.organizer(), await site.member()];
  const { lineup } = await flooder.publish({ lineup: ['Billed', 'Fake', 'Followed'].map((name) => ({ name })) });
  await organizer.publish({ lineup: [{ name: 'Billed' }] });
  await fan.post(`/artists/${lineup[2].id}/follow`);
  await flooder.delete('/me');
  expect((await organizer.list('/artists')).map(({ name }) => name)).toEqual(['Billed', 'Followed']);
  await runUpkeep(site.database);
  expect((await site.dump()).artists).toHaveLength(2);
});
