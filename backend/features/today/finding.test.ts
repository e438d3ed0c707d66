import { describe, expect, test } from 'vitest';
import { runUpkeep } from '@/server/upkeep';
import { COIMBRA, kmNorthOf, LISBOA, PORTO } from '@/testing/client';
import { eventually, setClock, useSite } from '@/testing/test-site';

const site = useSite();
const at = ({ lat, lng }) => `lat=${lat}&lng=${lng}`;
const lines = (cards) => cards.map(({ title, occurrenceDate }) => `${title} ${occurrenceDate.slice(5)}`);

async function publishAll(nights) {
  const organizer = await site.organizer();
  const published = {};
  for (const [title, start, fields] of nights)
    published[title] = await organizer.publish({ title, startAt: `2027-${start}`, ...fields });
  return { organizer, ...published };
}

describe('Coming up', () => {
  test("holds each night's earliest unstarted date that is in no other section, by start", async () => {
    setClock('2027-01-12T12:00');
    await publishAll([
      ['Far off', '09-01T22:00'],
      ['Tomorrow', '01-13T23:00'],
      ['Tuesdays', '01-12T23:00', { weekly: true }],
      ['Thursdays', '01-14T23:00', { weekly: true }],
      ['Saturday', '01-16T23:00'],
      ['In Porto', '01-13T22:00', PORTO],
      ['Near', '01-13T21:00', kmNorthOf(COIMBRA, 49)],
    ]);
    const student = await site.member();
    const inCoimbra = ['Tomorrow 01-13', 'Thursdays 01-14', 'Tuesdays 01-19', 'Far off 09-01'];
    expect(lines((await student.get('/today')).upcoming.items)).toEqual(inCoimbra);

    const first = await student.get(`/nights?scope=upcoming&limit=2&${at(COIMBRA)}`);
    const rest = await student.list(`/nights?scope=upcoming&cursor=${first.nextCursor}&${at(COIMBRA)}`);
    expect(lines([...first.items, ...rest])).toEqual(['Near 01-13', ...inCoimbra]);
    expect(first.items.map(({ distanceKm }) => distanceKm)).toEqual([49, 0]);

    setClock('2027-01-14T23:30');
    expect(lines(await student.list('/nights?scope=upcoming'))).toEqual([
      'Tuesdays 01-19',
      'Thursdays 01-21',
      'Far off 09-01',
    ]);
  });
});

test('search matches the starts of words in the title, venue, city and lineup, nearest first', async () => {
  const { organizer, Weekly } = await publishAll([
    ['Noite d’Água', '01-20T22:00', { ...PORTO, lineup: [{ name: 'MØ' }] }],
    ['✨Noite Branca✨', '01-25T22:00', { ...LISBOA, venueName: 'Pavilhão Açores' }],
    ['Weekly', '01-14T22:00', { weekly: true }],
    ['Noite limitada', '01-20T22:00', { universityIds: [site.universities.UP] }],
    ['Noite em rascunho', '01-20T22:00', { status: 'draft' }],
  ]);
  await organizer.patch(`/nights/${Weekly.id}/dates/2027-02-18`, { lineup: [{ name: 'Special Guest' }] });
  const student = await site.member();
  const found = async (q, place = '') =>
    lines(await student.list(`/nights/search?q=${encodeURIComponent(q)}&${place}`));
  const [agua, branca] = ['Noite d’Água 01-20', '✨Noite Branca✨ 01-25'];
  expect(await found('NOITE')).toEqual([agua, branca]);
  expect(await found('noi', at(LISBOA))).toEqual([branca, agua]);
  for (const q of ['dagua', "d'agua", 'agua porto', 'mo', ' noite,  (porto) '])
    expect(await found(q), q).toEqual([agua]);
  expect(await found('acores pavi')).toEqual([branca]);
  expect([await found('oite'), await found('noite coimbra')]).toEqual([[], []]);
  expect([await found('weekly'), await found('weekly guest')]).toEqual([['Weekly 01-14'], ['Weekly 02-18']]);
});

test('"I\'m going" lists every unended mark, anywhere, by start', async () => {
  const { Weekly, Lisboa, Ended, Hidden } = await publishAll([
    ['Weekly', '01-14T22:00', { weekly: true }],
    ['Lisboa', '01-20T22:00', LISBOA],
    ['Ended', '01-13T18:00'],
    ['Hidden', '01-20T22:00'],
    ['Unmarked', '01-20T22:00'],
  ]);
  const student = await site.member({ city: null });
  for (const [night, date] of [[Weekly, '2027-03-04'], [Weekly], [Lisboa], [Ended], [Hidden]])
    await student.go(night, date);
  await (await site.moderator()).post(`/moderation/nights/${Hidden.id}/hide`);
  setClock('2027-01-14T23:00');
  const first = await student.get(`/me/going?limit=2&${at(COIMBRA)}`);
  const cards = [...first.items, ...(await student.list(`/me/going?cursor=${first.nextCursor}`))];
  expect(lines(cards)).toEqual(['Weekly 01-14', 'Lisboa 01-20', 'Weekly 03-04']);
  expect(cards).toMatchObject(
    [0, expect.closeTo(177.6, 0), null].map((distanceKm) => ({ distanceKm, going: true, goingCount: 1 })),
  );
});

test('cards name up to three friends and no one else, and "Friends going" finds any date that one marked', async () => {
  const { Tonight, Weekly, Strangers } = await publishAll([
    ['Tonight', '01-13T22:00'],
    ['Strangers', '01-13T22:30'],
    ['Weekly', '01-14T22:00', { weekly: true }],
  ]);
  const [student, stranger, ...friends] = await site.members(6);
  for (const friend of friends) await Promise.all([student.befriend(friend), friend.go(Tonight)]);
  await Promise.all([
    stranger.go(Tonight),
    stranger.go(Strangers),
    student.go(Strangers),
    friends[0].go(Weekly, '2027-02-11'),
  ]);

  const friendIds = friends
    .map(({ id }) => id)
    .sort()
    .slice(0, 3);
  const expected = { friendCount: 4, friendIds, goingCount: 5 };
  expect(await student.list('/nights?scope=tonight')).toMatchObject([expected, { friendIds: [] }]);
  expect(await student.get(`/nights/${Tonight.id}`)).toMatchObject(expected);
  expect(await student.get('/today?friendsGoing=true')).toMatchObject({
    tonight: { items: [expected] },
    upcoming: { items: [{ occurrenceDate: '2027-02-11', friendIds: [friends[0].id], goingCount: 1 }] },
  });
  await student.delete(`/friends/${friends[0].id}`);
  expect(await student.list('/nights?scope=upcoming&friendsGoing=true')).toEqual([]);
});

test("a position's city is the one whose municipality holds it, and Today tells the server's time", async () => {
  const student = await site.member();
  const cityAt = async (lat, lng) => (await student.get(`/today?lat=${lat}&lng=${lng}`)).nearestCityId;
  expect([await cityAt(38.703, -9.179), await cityAt(38.879, -6.97)]).toEqual([site.cities.Lisboa, expect.any(String)]);
  expect((await student.get('/today')).clock).toEqual({
    now: '2027-01-13T17:00:00.000Z',
    utcOffsets: { 'Europe/Lisbon': 0, 'Atlantic/Madeira': 0, 'Atlantic/Azores': -60 },
  });
});

test("a list's counts catch up by themselves with a change that this server was not told of", async () => {
  const { Tonight } = await publishAll([['Tonight', '01-13T22:00']]);
  const [student, other] = await site.members(2);
  await other.go(Tonight);
  expect(await student.list('/nights?scope=tonight')).toMatchObject([{ goingCount: 1 }]);
  await site.rows('update occurrences set going_count = 7');
  await eventually(async () => expect(await student.list('/nights?scope=tonight')).toMatchObject([{ goingCount: 7 }]));
});

test('nights come back when a clock that jumped a day ahead is corrected', async () => {
  const { Tonight } = await publishAll([['Tonight', '01-13T22:00']]);
  const student = await site.member();
  await student.go(Tonight);
  for (const [time, count] of [
    ['13T17:00', 1],
    ['14T17:00', 0],
    ['13T17:01', 1],
  ]) {
    setClock(`2027-01-${time}`);
    await runUpkeep(site.database);
    for (const list of ['/nights/pins', '/me/going']) expect(await student.list(list)).toHaveLength(count);
  }
});
