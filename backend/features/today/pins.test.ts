import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gzipAfter, pieceOf } from '@/foundation/gzip-pieces';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });
const titles = async (person, query = '') =>
  (await person.list(`/nights/pins?${query}`)).map(({ title }) => title).sort();

async function rawPins({ token }, headers) {
  const request = get(`${site.url}/api/v1/nights/pins`, { headers: { authorization: `Bearer ${token}`, ...headers } });
  const [response] = await once(request, 'response');
  return { status: response.statusCode, etag: response.headers.etag, bytes: await buffer(response) };
}

test('pieces compressed apart are one valid gzip', () => {
  const bytes = fc.uint8Array({ maxLength: 3000, size: 'max', max: 5 }).map((some) => Buffer.from(some));
  fc.assert(
    fc.property(fc.array(bytes), bytes, (parts, ending) =>
      gunzipSync(gzipAfter(parts.map(pieceOf))(ending)).equals(Buffer.concat([...parts, ending])),
    ),
    { seed: 2027 },
  );
});

test('each person gets exactly the nights that they may see, compressed or not', async () => {
  const [organizer, insider, outsider] = [
    await site.organizer(),
    await site.member({ university: 'UC' }),
    await site.member({ university: 'UP' }),
  ];
  const seen = () => Promise.all([organizer, insider, outsider].map((person) => titles(person)));
  expect(await seen()).toEqual([[], [], []]);
  await organizer.publish({ title: 'Só UC', universityIds: [site.universities.UC] });
  expect(await seen()).toEqual([['Só UC'], ['Só UC'], []]);
  await organizer.publish({ title: 'Aberta ✨' });
  await organizer.publish({ title: 'Later', startAt: '2027-02-01T22:00' });
  expect(await seen()).toEqual([
    ['Aberta ✨', 'Later', 'Só UC'],
    ['Aberta ✨', 'Later', 'Só UC'],
    ['Aberta ✨', 'Later'],
  ]);
  expect(gunzipSync((await rawPins(insider, { 'accept-encoding': 'gzip' })).bytes)).toEqual(
    (await rawPins(insider)).bytes,
  );
});

test("a refresh sends no body until something in the viewer's own pins has changed", async () => {
  const [organizer, viewer] = [await site.organizer(), await site.member({ university: 'UP' })];
  const night = await organizer.publish({ startAt: '2027-01-13T22:00', weekly: true });
  let { etag } = await rawPins(viewer);
  async function expectRefresh(status) {
    // Twice, so that both servers answer.
    for (const answer of [
      await rawPins(viewer, { 'if-none-match': etag }),
      await rawPins(viewer, { 'if-none-match': etag }),
    ]) {
      expect([answer.status, answer.bytes.length > 0]).toEqual([status, status === 200]);
      ({ etag } = answer);
    }
  }

  await viewer.go(night);
  await organizer.publish({ universityIds: [site.universities.UC] });
  await expectRefresh(304);
  for (const change of [
    () => organizer.patch(`/nights/${night.id}`, { title: 'Renamed' }),
    () => viewer.patch('/me', { universityId: site.universities.UC }),
    () => setClock('2027-01-14T03:59'),
    () => setClock('2027-01-14T04:00'),
    () => organizer.patch(`/nights/${night.id}`, { universityIds: [site.universities.UP] }),
  ]) {
    await change();
    await expectRefresh(200);
    await expectRefresh(304);
  }
});

test("Today's filters narrow the pins, to the date that a friend goes to", async () => {
  const [organizer, viewer, friend] = [
    await site.organizer(),
    await site.member({ university: 'UC' }),
    await site.member(),
  ];
  const weekly = await organizer.publish({ title: 'Weekly', weekly: true, type: 'samba' });
  await organizer.publish({ title: 'Ours', universityIds: [site.universities.UC] });
  await viewer.befriend(friend);
  await friend.go(weekly, '2027-02-10');
  expect([await titles(viewer, 'type=samba'), await titles(viewer, 'myUniversity=true')]).toEqual([
    ['Weekly'],
    ['Ours'],
  ]);
  expect(await viewer.list('/nights/pins?friendsGoing=true')).toMatchObject([{ occurrenceDate: '2027-02-10' }]);
});

test("pins' cards have their counts and friends, and leave out what the viewer may not open", async () => {
  const [organizer, viewer, friend] = [await site.organizer(), await site.member(), await site.member()];
  const weekly = await organizer.publish({ weekly: true });
  const limited = await organizer.publish({ universityIds: [site.universities.UC], weekly: true });
  await viewer.befriend(friend);
  await Promise.all([friend.go(weekly, '2027-02-10'), organizer.go(weekly, '2027-02-10')]);
  setClock('2027-01-15T12:00');

  const asked = [0, 4, 50]
    .map((sequence) => `${weekly.id}:${sequence}`)
    .concat(`${limited.id}:1`, `${crypto.randomUUID()}:0`);
  expect(await viewer.list(`/nights/cards?occurrences=${asked}`)).toMatchObject([
    { occurrenceDate: '2027-02-10', goingCount: 2, friendIds: [friend.id] },
  ]);
  const { error } = await viewer.send('GET', `/nights/cards?occurrences=${Array(101).fill(asked[0])}`);
  expect(error.fields).toEqual({ occurrences: 'too_many' });
});
