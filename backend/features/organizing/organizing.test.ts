import { describe, expect, test } from 'vitest';
import { runUpkeep } from '@/server/upkeep';
import { inHours, PONTA_DELGADA } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite();
const acts = (count) => Array.from({ length: count }, (_, at) => ({ name: `Act ${at}` }));

describe('validation', () => {
  const start = '2027-01-14T23:00';
  test.each([
    [{ title: 'abc' }, { title: ' ab ' }, { title: 'too_short' }],
    [{ title: 'x'.repeat(80) }, { title: 'x'.repeat(81) }, { title: 'too_long' }],
    [{ startAt: '2027-01-13T17:00:01Z' }, { startAt: '2027-01-13T17:00:00Z' }, { startAt: 'in_the_past' }],
    [{ startAt: '2027-01-14 23:00' }, { startAt: '2027-02-30T23:00' }, { startAt: 'invalid' }],
    [{ startAt: start, endAt: '2027-01-14T23:01' }, { startAt: start, endAt: start }, { endAt: 'before_start' }],
    [
      { startAt: start, endAt: '2027-01-15T23:00' },
      { startAt: start, endAt: '2027-01-15T23:01' },
      { endAt: 'over_24_hours' },
    ],
    [{ lineup: acts(30) }, { lineup: acts(31) }, { lineup: 'too_many' }],
    [{ lineup: [] }, { lineup: [{ artistId: crypto.randomUUID() }] }, { lineup: 'unknown' }],
    [{ universityIds: [] }, { universityIds: [crypto.randomUUID()] }, { universityIds: 'unknown' }],
    [{ lat: 38.881, lng: -7.163 }, { lat: 38.879, lng: -6.97 }, { lat: 'outside_portugal' }],
    [{ lat: 42.028, lng: -8.642 }, { lat: 42.049, lng: -8.645 }, { lat: 'outside_portugal' }],
    [
      { status: 'draft', posterUrl: null, type: null },
      { posterUrl: null, type: null },
      { posterUrl: 'required', type: 'required' },
    ],
    [{}, { posterUrl: 'https://other.example/poster.jpg' }, { posterUrl: 'unknown' }],
  ])('takes %j and refuses the next step', async (good, bad, fields) => {
    const organizer = await site.organizer();
    await organizer.publish(good);
    await site.drainAlerts();
    const before = await site.dump();
    expect(await organizer.send('POST', '/nights', await organizer.nightBody(bad))).toMatchObject({
      status: 400,
      error: { fields },
    });
    expect(await site.dump()).toEqual(before);
  });
});

test('a draft needs only a title, is seen by its organizer alone, and takes the zone of its later venue', async () => {
  const [organizer, student] = [await site.organizer(), await site.member()];
  const { id, status } = await organizer.post('/nights', { title: 'Only a title' });
  expect(status).toBe('draft');
  await organizer.patch(`/nights/${id}`, { startAt: '2027-01-13T22:00' });
  expect((await student.send('GET', `/nights/${id}`)).status).toBe(404);
  expect(await organizer.list('/nights/pins')).toEqual([]);
  expect(await organizer.list('/me/nights')).toMatchObject([{ id, status: 'draft', goingCount: 0 }]);
  const published = await organizer.patch(
    `/nights/${id}`,
    await organizer.nightBody({ ...PONTA_DELGADA, startAt: undefined }),
  );
  expect(published).toMatchObject({
    status: 'published',
    localStart: '2027-01-13T22:00',
    startAt: '2027-01-13T23:00:00.000Z',
    cityId: site.cities['Ponta Delgada'],
  });
  expect((await organizer.send('PATCH', `/nights/${id}`, { status: 'draft' })).status).toBe(409);
});

test('nobody else changes a night or uses its poster', async () => {
  const [owner, rival, student, moderator] = [
    await site.organizer(),
    await site.organizer(),
    await site.member(),
    await site.moderator(),
  ];
  const [night, draft] = [await owner.publish(), await owner.publish({ status: 'draft' })];
  for (const method of ['PATCH', 'DELETE']) {
    for (const person of [rival, student, moderator])
      expect((await person.send(method, `/nights/${night.id}`, { title: 'Taken' })).status).toBe(403);
    expect((await rival.send(method, `/nights/${draft.id}`, { title: 'Taken' })).status).toBe(404);
  }
  expect((await rival.send('POST', '/nights', { title: 'Mine', posterUrl: night.posterUrl })).error.fields).toEqual({
    posterUrl: 'unknown',
  });
  expect(await owner.get(`/nights/${night.id}`)).toEqual(night);
  expect(await rival.get(`/nights/${night.id}`)).not.toHaveProperty('universityIds');
});

test('a retried request publishes once', async () => {
  const organizer = await site.organizer();
  const body = await organizer.nightBody({ requestKey: crypto.randomUUID() });
  const [first, second] = await Promise.all([organizer.post('/nights', body), organizer.post('/nights', body)]);
  expect(second.id).toBe(first.id);
  expect(await organizer.list('/me/nights')).toHaveLength(1);
});

test('artists are the same without case, accents or extra spaces', async () => {
  const organizer = await site.organizer();
  const { lineup } = await organizer.publish({
    lineup: [{ name: 'Zé  Teste' }, { name: 'Other' }, { name: ' ze teste' }],
  });
  expect(lineup.map(({ name }) => name)).toEqual(['Zé Teste', 'Other']);
  expect((await organizer.publish({ lineup: [{ artistId: lineup[1].id }, { name: 'ZÉ TESTE' }] })).lineup).toEqual([
    lineup[1],
    lineup[0],
  ]);
});

test('My Nights pages through every night', async () => {
  const organizer = await site.organizer();
  for (let at = 0; at < 5; at++) await organizer.go(await organizer.publish());
  const first = await organizer.get('/me/nights?limit=3');
  const all = [...first.items, ...(await organizer.list(`/me/nights?cursor=${first.nextCursor}`))];
  expect(new Set(all.map(({ id }) => id)).size).toBe(5);
  expect(all.map(({ goingCount }) => goingCount)).toEqual([1, 1, 1, 1, 1]);
});

describe('edits', () => {
  async function attended(fields) {
    const [organizer, student] = [await site.organizer(), await site.member()];
    const night = await organizer.publish(fields);
    await student.go(night);
    const on = (date) => student.send('GET', `/nights/${night.id}?occurrenceDate=${date}`);
    return {
      organizer,
      student,
      night,
      on,
      edit: (changes) => organizer.send('PATCH', `/nights/${night.id}`, changes),
    };
  }

  test('a move keeps the length and the marks, and alerts only past 60 minutes', async () => {
    const { student, edit, on } = await attended({ startAt: '2027-04-15T22:30', endAt: '2027-04-16T01:30' });
    await edit({ startAt: '2027-04-15T23:30' });
    expect(await student.alertKinds()).toEqual([]);
    await edit({ startAt: '2027-04-16T01:30' });
    expect((await on('2027-04-16')).body).toMatchObject({ going: true, goingCount: 1, localEnd: '2027-04-16T04:30' });
    expect(await student.list('/notifications')).toMatchObject([
      { kind: 'night_changed', occurrenceDate: '2027-04-16' },
    ]);
    expect((await edit({ endAt: null })).body).toMatchObject({ hasEnd: false, localEnd: '2027-04-16T07:30' });
  });

  test('moving a weekly night leaves the running occurrence, moves the later marks, and alerts each person once', async () => {
    const { student, night, edit, on } = await attended({ startAt: '2027-01-14T23:30', weekly: true });
    for (const date of ['2027-01-21', '2027-01-28']) await student.go(night, date);
    setClock('2027-01-14T23:45');
    expect((await edit({ startAt: '2027-01-14T23:55' })).error.code).toBe('date_taken');
    expect((await edit({ startAt: '2027-01-22T01:30' })).body).toMatchObject({
      localStart: '2027-01-14T23:30',
      editable: { localStart: '2027-01-22T01:30' },
    });
    for (const date of ['2027-01-14', '2027-01-22', '2027-01-29']) expect((await on(date)).body.going).toBe(true);
    expect((await on('2027-01-21')).status).toBe(404);
    expect(await student.alertKinds()).toEqual(['night_changed']);
    setClock('2027-01-22T07:00');
    expect((await student.get('/me')).goingCount).toBe(1);
  });

  test('turning weekly off keeps the next occurrence and cancels later marks', async () => {
    const { student, night, edit, on } = await attended({ weekly: true });
    await student.go(night, '2027-01-20');
    await edit({ weekly: false });
    expect([(await on('2027-01-13')).body.going, (await on('2027-01-20')).status]).toEqual([true, 404]);
    expect(await student.alertKinds()).toEqual(['night_cancelled']);
  });

  test('a night that has begun can be edited, but not moved, and once ended not reopened', async () => {
    const { night, edit } = await attended({ startAt: '2027-01-13T18:00:30Z' });
    setClock('2027-01-13T19:00');
    expect((await edit({ startAt: inHours(2) })).error.code).toBe('night_started');
    expect(
      (await edit({ title: 'New title', startAt: night.localStart, endAt: '2027-01-13T22:00' })).body,
    ).toMatchObject({ title: 'New title', startAt: night.startAt, localEnd: '2027-01-13T22:00' });
    setClock('2027-01-13T22:30');
    expect((await edit({ endAt: '2027-01-13T23:30' })).error.code).toBe('night_ended');
    expect((await edit({ title: 'Last title', startAt: night.startAt, endAt: '2027-01-13T22:00' })).status).toBe(200);
  });

  test('deleting tells the attendees and removes the night everywhere', async () => {
    const { organizer, student, night, on } = await attended();
    await organizer.delete(`/nights/${night.id}`);
    expect(await student.list('/notifications')).toMatchObject([
      { kind: 'night_cancelled', nightId: night.id, nightTitle: 'Test night' },
    ]);
    expect([
      (await on('2027-01-13')).status,
      await student.list('/nights/pins'),
      await organizer.list('/me/nights'),
    ]).toEqual([404, [], []]);
  });
});

test('a draft keeps an end that has no start yet', async () => {
  const organizer = await site.organizer();
  const draft = await organizer.post('/nights', { title: 'Only an end', endAt: '2027-01-15T05:00' });
  expect(draft).toMatchObject({ localStart: null, localEnd: '2027-01-15T05:00', hasEnd: true });
  expect(await organizer.patch(`/nights/${draft.id}`, { startAt: '2027-01-14T21:00' })).toMatchObject({
    localEnd: '2027-01-15T05:00',
  });
});

test('a description is plain text of at most 500 characters', async () => {
  const organizer = await site.organizer();
  const { id, description } = await organizer.publish({ description: ' <b>Free</b>\r\nentry ' });
  expect(description).toBe('<b>Free</b>\nentry');
  expect((await organizer.send('PATCH', `/nights/${id}`, { description: 'x'.repeat(501) })).error.fields).toEqual({
    description: 'too_long',
  });
  expect((await organizer.patch(`/nights/${id}`, { description: '' })).description).toBeNull();
});

test('an artist named only in drafts is seen by their organizers alone, until one is published', async () => {
  const [organizer, rival] = [await site.organizer(), await site.organizer()];
  const draft = await organizer.publish({ status: 'draft', lineup: [{ name: 'Surprise Guest' }, { name: 'Typo' }] });
  const [guest] = draft.lineup;
  for (const person of [rival, await site.member(), await site.moderator()]) {
    expect(await person.list('/artists')).toEqual([]);
    for (const call of ['GET ', 'GET /nights', 'POST /follow'].map((text) => text.split(' ')))
      expect((await person.send(call[0], `/artists/${guest.id}${call[1]}`)).status).toBe(404);
  }
  expect(
    (await rival.send('POST', '/nights', { title: 'Guess', lineup: [{ artistId: guest.id }] })).error.fields,
  ).toEqual({ lineup: 'unknown' });
  expect(await organizer.list('/artists?q=surprise')).toEqual([guest]);

  await organizer.patch(`/nights/${draft.id}`, { status: 'published', lineup: [{ artistId: guest.id }] });
  expect(await rival.list('/artists')).toEqual([guest]);
  await runUpkeep(site.database);
  expect(await site.rows('select name from artists')).toEqual([{ name: 'Surprise Guest' }]);
});

test('My Nights gives each group in date order', async () => {
  const organizer = await site.organizer();
  for (const [title, day, fields] of [
    ['Later', 30],
    ['Oldest', 14],
    ['Weekly', 15, { weekly: true }],
    ['Recent', 16],
    ['Sooner', 21],
    ['Undated', 20, { status: 'draft', startAt: null }],
    ['Dated', 25, { status: 'draft' }],
  ])
    await organizer.publish({ title, startAt: `2027-01-${day}T22:00`, ...fields });
  setClock('2027-01-18T12:00');
  async function group(name, cursor) {
    const page = await organizer.get(`/me/nights?group=${name}&limit=1${cursor ? `&cursor=${cursor}` : ''}`);
    return [
      ...page.items.map(({ title, hasPastDates }) => title + (hasPastDates ? '*' : '')),
      ...(page.nextCursor ? await group(name, page.nextCursor) : []),
    ];
  }
  expect([await group('drafts'), await group('upcoming'), await group('past')]).toEqual([
    ['Dated', 'Undated'],
    ['Sooner', 'Weekly*', 'Later'],
    ['Recent', 'Oldest'],
  ]);
});
