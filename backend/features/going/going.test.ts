import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { eventually, useSite } from '@/testing/test-site';

const site = useSite({ RATE_LIMIT_SCALE: '100' });

test('20 parallel marks give 1, two removals give 0, and next week is untouched', async () => {
  const student = await site.member({ university: 'UC' });
  const night = await (await site.organizer()).publish({ weekly: true });
  await student.go(night, '2027-01-20');
  for (const state of await Promise.all(Array.from({ length: 20 }, () => student.go(night))))
    expect(state).toEqual({ going: true, goingCount: 1, universityCount: 1 });
  for (const state of [
    await student.delete(`/nights/${night.id}/going`),
    await student.delete(`/nights/${night.id}/going`),
  ]) {
    expect(state).toEqual({ going: false, goingCount: 0, universityCount: 0 });
  }
  expect(await student.get(`/nights/${night.id}?occurrenceDate=2027-01-20`)).toMatchObject({
    going: true,
    goingCount: 1,
  });
});

test('a repeat opens 60 days ahead, and a date that is no occurrence never does', async () => {
  const organizer = await site.organizer();
  const night = await organizer.publish({ weekly: true });
  const status = async (date) =>
    (await organizer.send('POST', `/nights/${night.id}/going?occurrenceDate=${date}`)).status;
  expect([
    await status('2027-03-10'),
    await status('2027-03-17'),
    await status('2027-01-14'),
    await status('2027-01-06'),
  ]).toEqual([200, 404, 404, 404]);
  expect((await organizer.go(await organizer.publish({ startAt: '2027-09-01T22:00' }))).going).toBe(true);
});

test('a bodiless mark labelled as JSON is taken', async () => {
  const organizer = await site.organizer();
  const { id } = await organizer.publish();
  expect((await organizer.send('POST', `/nights/${id}/going`, '')).body.going).toBe(true);
});

test('you can remove your mark from a hidden night, and learn nothing by it', async () => {
  const [organizer, student] = [await site.organizer(), await site.member()];
  const night = await organizer.publish();
  await Promise.all([student.go(night), organizer.go(night)]);
  await (await site.moderator()).post(`/moderation/nights/${night.id}/hide`);
  expect(await student.delete(`/nights/${night.id}/going`)).toEqual({
    going: false,
    goingCount: 0,
    universityCount: null,
  });
  expect((await student.send('DELETE', `/nights/${night.id}/going`)).status).toBe(404);
  expect((await organizer.get(`/nights/${night.id}`)).goingCount).toBe(1);
});

test('random marks, friendships and university changes agree with a naive model', async () => {
  const universities = [site.universities.UC, site.universities.UP, null];
  const organizer = await site.organizer();
  const nights = [
    await organizer.publish(),
    await organizer.publish({ weekly: true }),
    await organizer.publish({ universityIds: [universities[0]] }),
  ];
  const people = await site.members(6);
  const model = people.map(() => ({ university: null, marks: new Set(), friends: new Set() }));
  const sees = (who, night) => night !== 2 || model[who].university === universities[0];
  const actions = {
    async mark(who, night) {
      await people[who].send('POST', `/nights/${nights[night].id}/going`);
      if (sees(who, night)) model[who].marks.add(night);
    },
    async unmark(who, night) {
      await people[who].send('DELETE', `/nights/${nights[night].id}/going`);
      model[who].marks.delete(night);
    },
    async enrol(who, choice) {
      await people[who].patch('/me', { universityId: (model[who].university = universities[choice]) });
      if (!sees(who, 2)) model[who].marks.delete(2);
    },
    async befriend(who, _, other) {
      if (!model[who].friends.has(other)) await people[who].befriend(people[other]);
      model[who].friends.add(other);
      model[other].friends.add(who);
    },
    async unfriend(who, _, other) {
      await people[who].delete(`/friends/${people[other].id}`);
      model[who].friends.delete(other);
      model[other].friends.delete(who);
    },
  };
  const step = fc.tuple(fc.constantFrom('mark', ...Object.keys(actions)), fc.nat(5), fc.nat(2), fc.nat(4), fc.nat(5));

  for (const [action, who, choice, gap, viewer] of fc.sample(fc.noBias(step), { seed: 2027, numRuns: 200 })) {
    await actions[action](who, choice, (who + 1 + gap) % 6);
    const { university, marks, friends } = model[viewer];
    const cards = await people[viewer].list('/nights?scope=tonight');
    for (const [night, { id }] of nights.entries()) {
      const [card, detail] = [cards.find((one) => one.id === id), await people[viewer].send('GET', `/nights/${id}`)];
      expect([Boolean(card), detail.status]).toEqual(sees(viewer, night) ? [true, 200] : [false, 404]);
      if (!card) continue;
      const going = [...model.keys()].filter((one) => model[one].marks.has(night));
      const friendIds = going.filter((one) => friends.has(one)).map((one) => people[one].id);
      const universityCount = university && going.filter((one) => model[one].university === university).length;
      const expected = {
        going: marks.has(night),
        goingCount: going.length,
        universityCount,
        friendCount: friendIds.length,
      };
      expect([card, detail.body]).toMatchObject([expected, expected]);
      expect(detail.body.friendsGoing.map((friend) => friend.id).sort()).toEqual(friendIds.sort());
    }
  }
}, 120_000);

test('500 concurrent toggles, with university changes among them, leave exact counts', async () => {
  const { UC, UP } = site.universities;
  const night = await (await site.organizer()).publish();
  const people = await site.members(50, { university: 'UC' });
  await Promise.all([
    ...Array.from({ length: 500 }, (_, at) =>
      people[at % 50].ok((at * 7) % 3 ? 'POST' : 'DELETE', `/nights/${night.id}/going`),
    ),
    ...people.slice(0, 20).map((person) => person.patch('/me', { universityId: UP })),
  ]);
  const marks = await site.rows('select university_id from attendances join users on users.id = user_id');
  expect(marks.length).toBeGreaterThan(0);
  for (const [viewer, universityId] of [
    [people[0], UP],
    [people[49], UC],
  ]) {
    const universityCount = marks.filter((mark) => mark.university_id === universityId).length;
    expect(await viewer.get(`/nights/${night.id}`)).toMatchObject({ goingCount: marks.length, universityCount });
  }
}, 120_000);

describe('live counts', () => {
  test("carry each recipient's own university count, and end exact after a burst", async () => {
    const night = await (await site.organizer()).publish();
    const watchers = [
      await site.member({ university: 'UC' }),
      await site.member({ university: 'UP' }),
      await site.member(),
    ];
    const sockets = await Promise.all(watchers.map((person) => person.connect()));
    for (const socket of sockets) await socket.watch(night);
    await Promise.all((await site.members(5, { university: 'UC' })).map((person) => person.go(night)));
    const updates = [5, 0, null].map((universityCount) => ({
      nightId: night.id,
      occurrenceDate: '2027-01-13',
      count: 5,
      universityCount,
    }));
    await eventually(() => expect(sockets.map((socket) => socket.lastUpdate())).toEqual(updates));
    expect(await sockets[0].watch(night)).toEqual({ counts: [updates[0]] });
  });

  test('stop for a night that is no longer watched, or no longer visible', async () => {
    const [organizer, student] = [await site.organizer(), await site.member()];
    const [dropped, closed, kept] = [await organizer.publish(), await organizer.publish(), await organizer.publish()];
    const socket = await student.connect();
    await socket.watch(dropped);
    await socket.watch(closed, kept);
    await organizer.patch(`/nights/${closed.id}`, { universityIds: [site.universities.UP] });
    for (const night of [dropped, closed, kept]) await organizer.go(night);
    await eventually(() => expect(socket.heard.map(([, update]) => update.nightId)).toEqual([kept.id]));
  });

  test('refuse a watch list that is malformed or too long', async () => {
    const socket = await (await site.member()).connect();
    const tooMany = { nightIds: Array.from({ length: 201 }, () => crypto.randomUUID()) };
    for (const request of [null, { nightIds: ['x'] }, tooMany])
      expect((await socket.emitWithAck('going:watch', request)).error.fields).toHaveProperty('nightIds');
  });
});
