import { describe, expect, test } from 'vitest';
import { COIMBRA, kmNorthOf, LISBOA, PONTA_DELGADA, PORTO } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite();
const IN_PORTO = { ...PORTO, venueName: 'Porto hall', address: 'Porto street' };

/** A night on Thursday 14 January at 23:00, and a student who has marked these of its dates. */
async function thursdays(dates = [], fields = { weekly: true }) {
  const [organizer, student] = [await site.organizer(), await site.member({ university: 'UC', pushToken: 'phone' })];
  const night = await organizer.publish({ startAt: '2027-01-14T23:00', lineup: [{ name: 'Resident' }], ...fields });
  for (const day of dates) await student.go(night, `2027-01-${day}`);
  const path = `/nights/${night.id}`;
  return {
    organizer,
    student,
    night,
    path,
    on: async (day) => (await student.send('GET', `${path}?occurrenceDate=2027-01-${day}`)).body,
    edit: (changes) => organizer.send('PATCH', path, changes),
    editDate: (day, changes) => organizer.send('PATCH', `${path}/dates/2027-01-${day}`, changes),
    cancel: (day) => organizer.send('DELETE', `${path}/dates/2027-01-${day}`),
    alerts: () => student.list('/notifications'),
  };
}

describe('an edit of the series', () => {
  test('leaves the running and past dates as they were, everywhere', async () => {
    const { student, edit, on, alerts } = await thursdays([14, 21]);
    setClock('2027-01-21T23:30');
    await edit({ ...IN_PORTO, title: 'New title', description: 'New text', lineup: [{ name: 'Guest' }] });
    for (const day of [14, 21])
      expect(await on(day)).toMatchObject({
        ...COIMBRA,
        title: 'Test night',
        description: null,
        lineup: [{ name: 'Resident' }],
      });
    expect(await on(28)).toMatchObject({
      ...IN_PORTO,
      cityId: site.cities.Porto,
      description: 'New text',
      lineup: [{ name: 'Guest' }],
    });
    expect(await student.list('/nights?scope=now')).toMatchObject([{ venueName: 'Test venue' }]);
    expect(await student.list('/nights/pins')).toMatchObject([COIMBRA]);
    const [guest] = (await on(28)).lineup;
    expect(await student.list(`/artists/${guest.id}/nights`)).toMatchObject([{ occurrenceDate: '2027-01-28' }]);
    expect(await alerts()).toEqual([]);
  });

  test('starts from the date that the editor showed', async () => {
    const { edit, on } = await thursdays();
    expect((await edit({ title: 'Later title', fromDate: '2027-01-21' })).body.occurrenceDate).toBe('2027-01-21');
    await edit({ startAt: '2027-01-14T22:00' });
    expect(await on(14)).toMatchObject({ title: 'Test night', localStart: '2027-01-14T22:00' });
    expect(await on(28)).toMatchObject({ title: 'Later title', localStart: '2027-01-28T22:00' });
  });

  test('is refused once that date has begun, or the night was edited since', async () => {
    const { night, edit, editDate } = await thursdays([21]);
    setClock('2027-01-14T23:01');
    await site.drainAlerts();
    const before = await site.dump();
    expect(await edit({ startAt: '2027-01-15T01:00', fromDate: '2027-01-14', version: night.version })).toMatchObject({
      status: 409,
      error: { code: 'night_started' },
    });
    expect((await site.dump()).night_facts).toEqual(before.night_facts);

    const { version } = (await edit({ venueName: 'Other hall', version: night.version })).body;
    for (const stale of [
      await edit({ title: 'Stale', version: night.version }),
      await editDate(21, { title: 'Stale', version: night.version }),
    ])
      expect(stale).toMatchObject({ status: 409, error: { code: 'night_edited' } });
    expect((await editDate(21, { title: 'Fresh', version })).body).toMatchObject({
      title: 'Fresh',
      venueName: 'Other hall',
    });
  });

  test('keeps what a date has of its own, unless no other date is left for it', async () => {
    const { edit, editDate, on } = await thursdays();
    await editDate(21, { title: 'Special', venueName: 'Room 2', endAt: '2027-01-22T07:00' });
    await edit({ ...IN_PORTO, title: 'Renamed', type: 'samba', startAt: '2027-01-14T21:00' });
    expect(await on(21)).toMatchObject({
      title: 'Special',
      type: 'samba',
      venueName: 'Room 2',
      ...COIMBRA,
      localStart: '2027-01-21T23:00',
      localEnd: '2027-01-22T07:00',
    });
    await edit({ weekly: false, fromDate: '2027-01-21', title: 'The last one' });
    expect([(await on(14)).title, (await on(21)).title, (await on(28)).error.code]).toEqual([
      'Renamed',
      'The last one',
      'not_found',
    ]);
  });

  test('keeps the wall clock in another zone, but not of a night that has begun', async () => {
    const { edit, night } = await thursdays([], {});
    expect((await edit(PONTA_DELGADA)).body).toMatchObject({
      localStart: '2027-01-14T23:00',
      timeZone: 'Atlantic/Azores',
    });
    await edit(COIMBRA);
    setClock('2027-01-14T23:30');
    expect((await edit(PONTA_DELGADA)).body).toMatchObject({ startAt: night.startAt, localStart: '2027-01-14T22:00' });
  });
});

describe('one date', () => {
  test('changes alone, and Today shows each with its own venue', async () => {
    const { student, editDate, on, alerts } = await thursdays([14, 21]);
    await editDate(21, { ...IN_PORTO, startAt: '2027-01-22T23:00', lineup: [{ name: 'Guest' }] });
    expect(await on(22)).toMatchObject({ ...IN_PORTO, going: true, weeklyOn: 4, lineup: [{ name: 'Guest' }] });
    for (const day of [14, 28]) expect(await on(day)).toMatchObject({ ...COIMBRA, lineup: [{ name: 'Resident' }] });
    expect(await alerts()).toMatchObject([
      { kind: 'night_changed', occurrenceDate: '2027-01-22', changes: ['time', 'venue'] },
    ]);
    setClock('2027-01-22T19:00');
    expect(await student.list('/nights?scope=tonight')).toEqual([]);
    expect(await student.list(`/nights?scope=tonight&cityId=${site.cities.Porto}`)).toMatchObject([
      { venueName: 'Porto hall', goingCount: 1 },
    ]);
  });

  test('is cancelled alone, and only its attendees are told', async () => {
    const { student, night, path, cancel, on, alerts } = await thursdays([14, 28]);
    const other = await site.member();
    await other.go(night, '2027-01-21');
    expect([(await cancel(21)).status, (await cancel(21)).status, (await on(21)).error.code]).toEqual([
      204,
      404,
      'not_found',
    ]);
    expect((await student.send('POST', `${path}/going?occurrenceDate=2027-01-21`)).status).toBe(404);
    expect(await student.list(`${path}/dates?limit=3`)).toMatchObject([
      { occurrenceDate: '2027-01-14', going: true, goingCount: 1 },
      { occurrenceDate: '2027-01-28', going: true, goingCount: 1 },
      { occurrenceDate: '2027-02-04', going: false, goingCount: 0 },
    ]);
    expect(await alerts()).toEqual([]);
    expect(await other.list('/notifications')).toMatchObject([
      { kind: 'night_cancelled', nightTitle: 'Test night', localStart: '2027-01-21T23:00' },
    ]);
  });

  test('can be changed or cancelled while it runs, but not moved, and not at all once it has ended', async () => {
    const { student, editDate, cancel } = await thursdays([14, 21]);
    setClock('2027-01-21T23:30');
    expect((await editDate(21, { venueName: 'Next door' })).body.venueName).toBe('Next door');
    expect((await editDate(21, { startAt: '2027-01-22T01:00' })).error.code).toBe('night_started');
    for (const refused of [await editDate(14, { title: 'Rewritten' }), await cancel(14)])
      expect(refused.error.code).toBe('night_ended');
    await cancel(21);
    setClock('2027-01-23T12:00');
    expect((await student.get('/me')).goingCount).toBe(1);
  });

  test('stays between its neighbours, and takes no field of the whole night', async () => {
    const { edit, editDate, cancel } = await thursdays();
    for (const startAt of ['2027-01-14T20:00', '2027-01-28T20:00', '2027-02-01T20:00'])
      expect((await editDate(21, { startAt })).error.code).toBe('date_taken');
    await cancel(28);
    expect((await editDate(21, { startAt: '2027-01-28T20:00' })).status).toBe(200);
    expect((await edit({ startAt: '2027-01-28T23:00' })).error.code).toBe('date_taken');
    expect((await editDate(14, { universityIds: [] })).error.fields).toEqual({ universityIds: 'read_only' });
    expect((await editDate(14, { venueName: null })).error.fields).toEqual({ venueName: 'required' });
  });

  test('of a one-off night is the night, and keeps its poster however far it moves', async () => {
    const { organizer, student, editDate, path } = await thursdays([14], {});
    await editDate(14, { startAt: '2027-06-10T22:00' });
    setClock('2027-03-01T12:00');
    expect(await student.list('/nights/pins')).toMatchObject([{ occurrenceDate: '2027-06-10' }]);
    await organizer.delete(`${path}/dates/2027-06-10`);
    expect([await organizer.list('/me/nights'), await student.alertKinds()]).toEqual([[], ['night_cancelled']]);
  });
});

test('dates are listed 60 days ahead, and the past ones to the organizer alone', async () => {
  const { organizer, student, path } = await thursdays([14]);
  const first = await student.get(`${path}/dates?limit=5`);
  const rest = await student.list(`${path}/dates?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map(({ sequence }) => sequence)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  setClock('2027-01-28T23:30');
  const past = await organizer.get(`${path}/dates?past=true&limit=1`);
  expect([...past.items, ...(await organizer.list(`${path}/dates?past=true&cursor=${past.nextCursor}`))]).toMatchObject(
    [
      { occurrenceDate: '2027-01-21', goingCount: 0 },
      { occurrenceDate: '2027-01-14', goingCount: 1 },
    ],
  );
  expect((await student.send('GET', `${path}/dates?past=true`)).status).toBe(403);
});

describe('attendees are told', () => {
  const changed = async (alerts) => (await alerts()).filter(({ kind }) => kind === 'night_changed');

  test('of a move to another city, by its name, but not of one next door', async () => {
    const { edit, alerts } = await thursdays([14], {});
    await edit(kmNorthOf(COIMBRA, 0.24));
    expect(await alerts()).toEqual([]);
    await edit(IN_PORTO);
    expect(await alerts()).toMatchObject([{ kind: 'night_changed', changes: ['venue'], venueName: 'Porto hall' }]);
  });

  test('once small moves add up', async () => {
    const { edit, alerts } = await thursdays([14], {});
    for (const [time, told] of [
      ['22:00', 0],
      ['21:00', 1],
      ['20:00', 1],
    ]) {
      await edit({ startAt: `2027-01-14T${time}` });
      expect(await alerts()).toHaveLength(told);
    }
    expect(await alerts()).toMatchObject([{ changes: ['time'], localStart: '2027-01-14T20:00' }]);
  });

  test('on restoring, of what changed while it was hidden', async () => {
    const { night, edit, student, alerts } = await thursdays([14], {});
    const moderator = await site.moderator();
    await moderator.post(`/moderation/nights/${night.id}/hide`);
    await edit(IN_PORTO);
    expect(await student.alertKinds()).toEqual(['night_hidden']);
    await moderator.post(`/moderation/nights/${night.id}/restore`);
    expect(await student.alertKinds()).toEqual(['night_changed', 'night_restored']);
    expect(await changed(alerts)).toMatchObject([{ venueName: 'Porto hall' }]);
  });

  test('of a hundred moves in one alert, with one push now and one for the last', async () => {
    const { edit, alerts } = await thursdays([14], {});
    for (let move = 0; move < 100; move++) {
      await edit({ startAt: `2027-01-14T${move % 2 ? 22 : 19}:00` });
      await site.drainAlerts();
    }
    expect(await alerts()).toMatchObject([{ localStart: '2027-01-14T22:00' }]);
    expect(await site.rows('select count(*)::int from notifications')).toEqual([{ count: 1 }]);
    for (const [time, pushes] of [
      ['17:09', 1],
      ['17:10', 2],
      ['18:00', 2],
    ]) {
      setClock(`2027-01-13T${time}`);
      await site.drainAlerts();
      expect(site.pushes).toHaveLength(pushes);
    }
  });
});

describe('a mark does not outlive the right to its night', () => {
  test('when the night is limited, which the organizer can first ask about', async () => {
    const { organizer, student, night, path, edit, alerts } = await thursdays([14, 21, 28]);
    const insider = await site.member({ university: 'UP' });
    await insider.go(night, '2027-01-28');
    setClock('2027-01-16T12:00');
    const impact = (query) => organizer.get(`${path}/impact?${query}`);
    expect(await impact('')).toEqual({ attendees: 2, losing: 0 });
    expect((await impact(`universityIds=${site.universities.UP}`)).losing).toBe(1);
    expect((await impact('lastDate=2027-01-21')).losing).toBe(2);

    await edit({ universityIds: [site.universities.UP], title: 'Secret title' });
    expect(await alerts()).toMatchObject([
      { kind: 'night_cancelled', changes: ['audience'], nightTitle: 'Test night', laterDates: 1 },
    ]);
    expect(await insider.get(`${path}?occurrenceDate=2027-01-28`)).toMatchObject({ goingCount: 1, universityCount: 1 });
    setClock('2027-02-01T12:00');
    expect((await student.get('/me')).goingCount).toBe(1);
  });

  test('when the attendee changes university, which they can first ask about', async () => {
    const { organizer, student, night, path } = await thursdays([14], { universityIds: [site.universities.UC] });
    const open = await organizer.publish();
    await student.go(open);
    expect(await student.list(`/me/lost-marks?universityId=${site.universities.UC}`)).toEqual([]);
    expect(await student.list(`/me/lost-marks?universityId=${site.universities.UP}`)).toMatchObject([
      { id: night.id, title: 'Test night' },
    ]);
    await student.patch('/me', { universityId: site.universities.UP });
    expect((await organizer.get(path)).goingCount).toBe(0);
    expect(await student.get(`/nights/${open.id}`)).toMatchObject({ going: true, universityCount: 1 });
    setClock('2027-01-20T12:00');
    expect((await student.get('/me')).goingCount).toBe(1);
  });

  test('when both happen at once', async () => {
    const { organizer, night, path, edit } = await thursdays([], {});
    const students = await site.members(8, { university: 'UC' });
    await Promise.all(students.map((student) => student.go(night)));
    await Promise.all([
      ...students.map((student) => student.patch('/me', { universityId: site.universities.UP })),
      edit({ universityIds: [site.universities.UC] }),
    ]);
    expect([(await organizer.get(path)).goingCount, await site.rows('select from attendances')]).toEqual([0, []]);
  });
});

describe('followers of an artist', () => {
  async function follower(night, profile) {
    const person = await site.member(profile);
    await person.post(`/artists/${night.lineup[0].id}/follow`);
    return person;
  }

  test('hear when one date moves near them, and nothing of other edits', async () => {
    const { night, edit, editDate } = await thursdays();
    const [inPorto, inCoimbra] = [await follower(night, { city: 'Porto' }), await follower(night)];
    await edit({ title: 'Renamed' });
    await editDate(21, IN_PORTO);
    await editDate(28, LISBOA);
    expect(await inPorto.list('/notifications')).toMatchObject([
      { kind: 'artist_nearby', artistName: 'Resident', occurrenceDate: '2027-01-21' },
    ]);
    expect(await inCoimbra.alertKinds()).toEqual([]);
  });

  test('hear when the night opens to their university, or on restoring if it was hidden then', async () => {
    const { night, edit } = await thursdays([], { universityIds: [site.universities.UC] });
    const [atPorto, atNone, moderator] = [
      await follower(night, { university: 'UP' }),
      await follower(night),
      await site.moderator({ university: 'UC' }),
    ];
    await edit({ universityIds: [site.universities.UC, site.universities.UP] });
    expect([await atPorto.alertKinds(), await atNone.alertKinds()]).toEqual([['artist_nearby'], []]);
    await moderator.post(`/moderation/nights/${night.id}/hide`);
    await edit({ universityIds: [] });
    await moderator.post(`/moderation/nights/${night.id}/restore`);
    await site.drainAlerts();
    expect([await atPorto.alertKinds(), await atNone.alertKinds()]).toEqual([['artist_nearby'], ['artist_nearby']]);
  });
});

test('a change by plain SQL reaches the lists', async () => {
  const { student } = await thursdays();
  const pins = () => student.list('/nights/pins');
  await pins();
  await site.rows(`update night_facts set title = 'By hand'`);
  expect(await pins()).toMatchObject([{ title: 'By hand' }]);
  await site.rows(`update nights set status = 'hidden'`);
  expect(await pins()).toEqual([]);
  await site.rows(`update nights set status = 'published'`);
  expect(await pins()).toHaveLength(1);
  await site.rows('delete from nights');
  expect(await pins()).toEqual([]);
});
