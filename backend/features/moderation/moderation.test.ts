import { expect, test } from 'vitest';
import { useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });

async function reportBy(people, night) {
  for (const person of people) await person.report(night);
}
const statusOf = async (organizer, { id }) => (await organizer.get(`/nights/${id}`)).status;
const idsIn = async (moderator, list) => (await moderator.list(`/moderation/${list}`)).map(({ id }) => id);
const decide = (moderator, decision, { id, reports }) =>
  moderator.send(
    'POST',
    `/moderation/nights/${id}/${decision}`,
    reports && { reportIds: reports.map((report) => report.id) },
  );

test('three people hide a night; restoring keeps its marks, resolves its reports and tells its attendees and organizer', async () => {
  const [organizer, moderator, people] = [await site.organizer(), await site.moderator(), await site.members(3)];
  const night = await organizer.publish();
  const report = (person) => person.post(`/nights/${night.id}/report`, { reason: 'Not real' });
  const listed = () => people[0].list('/nights?scope=tonight');
  await people[0].go(night);
  for (const person of [people[0], people[0], people[1]]) await report(person);
  expect(await listed()).toHaveLength(1);

  await report(people[2]);
  expect(await listed()).toEqual([]);
  for (const person of [people[0], organizer]) expect(await person.alertKinds()).toEqual(['night_hidden']);
  expect(await organizer.list('/me/nights')).toMatchObject([{ status: 'hidden' }]);
  expect((await organizer.send('PATCH', `/nights/${night.id}`, { status: 'published' })).error.code).toBe(
    'night_hidden',
  );
  expect((await moderator.get(`/nights/${night.id}`)).status).toBe('hidden');
  const queue = await moderator.get('/moderation/reports?limit=2');
  expect([...queue.items, ...(await moderator.list(`/moderation/reports?cursor=${queue.nextCursor}`))]).toMatchObject(
    Array(3).fill({ nightId: night.id, reason: 'Not real', status: 'open' }),
  );

  await moderator.post(`/moderation/nights/${night.id}/restore`);
  for (const person of people) expect(await report(person)).toEqual({ repeated: true });
  expect(await listed()).toMatchObject([{ going: true }]);
  expect(await moderator.list('/moderation/reports')).toEqual([]);
  for (const person of [people[0], organizer]) expect(await person.alertKinds()).toEqual(['night_restored']);
});

test('a reason has at most 300 characters', async () => {
  const organizer = await site.organizer();
  const { id } = await organizer.publish();
  const report = (reason) => organizer.send('POST', `/nights/${id}/report`, { reason });
  expect((await report('x'.repeat(301))).error.fields).toEqual({ reason: 'too_long' });
  expect((await report(`two\nlines${'x'.repeat(291)}`)).status).toBe(200);
});

test('new accounts hide five nights a day; later ones are first in line, and older accounts still hide', async () => {
  const [organizer, moderator, gang] = [await site.organizer(), await site.moderator(), await site.members(3)];
  const nights = [];
  for (let count = 0; count < 9; count++) nights.push(await organizer.publish());
  await gang[0].report(nights[8]);
  await Promise.all(nights.slice(0, 7).map((night) => reportBy(gang, night)));

  const queue = await moderator.list('/moderation/queue');
  expect(queue.map(({ night, reports }) => `${night.status} ${reports.length}`)).toEqual([
    ...Array(2).fill('published 3'),
    ...Array(5).fill('hidden 3'),
    'published 1',
  ]);
  expect((await moderator.list('/moderation/reports?limit=6')).map(({ nightStatus }) => nightStatus)).toEqual(
    Array(6).fill('published'),
  );
  const { nextCursor } = await moderator.get('/moderation/queue?limit=3');
  expect(await moderator.list(`/moderation/queue?cursor=${nextCursor}`)).toEqual(queue.slice(3));

  await reportBy(await site.regulars(3), nights[7]);
  expect(await statusOf(organizer, nights[7])).toBe('hidden');
});

test('new accounts cannot hide a restored night again until its organizer edits it', async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const night = await organizer.publish();
  await reportBy(await site.members(3), night);
  await decide(moderator, 'restore', night);
  await reportBy(await site.members(3), night);
  expect([await statusOf(organizer, night), await idsIn(moderator, 'queue')]).toEqual(['published', [night.id]]);

  await organizer.patch(`/nights/${night.id}`, { title: 'Changed night' });
  await reportBy(await site.members(1), night);
  expect(await statusOf(organizer, night)).toBe('hidden');
});

test('a decision covers only what the moderator saw, counts once, and is recorded', async () => {
  const [organizer, people] = [await site.organizer(), await site.members(3)];
  const [first, second] = [await site.moderator({ name: 'First Moderator' }), await site.moderator()];
  const night = await organizer.publish();
  await people[0].report(night);
  const [early] = await first.list('/moderation/queue');
  expect(early).toMatchObject({
    night: { title: 'Test night', localStart: night.localStart },
    person: { id: organizer.id },
  });
  await reportBy(people.slice(1), night);
  expect((await decide(first, 'restore', early)).error.code).toBe('wrong_state');

  const [whole] = await first.list('/moderation/queue');
  expect(whole).toMatchObject({ night: { status: 'hidden' }, reports: { length: 3 } });
  for (let taps = 0; taps < 2; taps++) expect((await decide(first, 'hide', whole)).status).toBe(204);
  expect((await decide(second, 'restore', whole)).error.code).toBe('wrong_state');
  expect([await idsIn(second, 'queue'), await idsIn(second, 'hidden')]).toEqual([[], [night.id]]);
  expect(await second.list('/moderation/decisions')).toMatchObject([
    { kind: 'hide', moderatorName: 'First Moderator', subject: 'Test night' },
  ]);
});

test('a moderator hides any published night, unreported and limited too, and no draft', async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const limited = await organizer.publish({ universityIds: [site.universities.UP] });
  await decide(moderator, 'hide', limited);
  expect(await statusOf(organizer, limited)).toBe('hidden');
  expect((await decide(moderator, 'hide', await organizer.publish({ status: 'draft' }))).status).toBe(404);
});

test("a hidden night's poster stops answering unless a published night uses it, also once that night is deleted", async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const [night, twin] = [await organizer.publish(), await organizer.publish()];
  const answers = ({ posterUrl, thumbnailUrl }) =>
    Promise.all([posterUrl, thumbnailUrl].map(async (url) => (await fetch(site.url + url)).status));
  await decide(moderator, 'hide', night);
  expect(await answers(night)).toEqual([200, 200]);
  await organizer.delete(`/nights/${twin.id}`);
  expect(await answers(night)).toEqual([404, 404]);
  const underReview = await moderator.get(`/nights/${night.id}`);
  expect(await answers(underReview)).toEqual([200, 200]);
  await organizer.patch(`/nights/${night.id}`, { posterUrl: underReview.posterUrl });

  await decide(moderator, 'restore', night);
  expect(await answers(night)).toEqual([200, 200]);
  await decide(moderator, 'hide', night);
  await organizer.delete(`/nights/${night.id}`);
  expect([...(await answers(night)), ...(await answers(underReview))]).toEqual([404, 404, 404, 404]);
});

test('a reported person is one case, and can be reported again once it is decided', async () => {
  const [moderator, [person, ...reporters]] = [await site.moderator(), await site.members(3)];
  const report = (reporter) => reporter.post(`/users/${person.id}/report`, { reason: 'Rude name' });
  expect(
    [await report(reporters[0]), await report(reporters[0]), await report(reporters[1])].map(
      ({ repeated }) => repeated,
    ),
  ).toEqual([false, true, false]);
  const [{ reports, ...card }] = await moderator.list('/moderation/queue');
  expect([card, reports.length]).toMatchObject([{ night: null, person: { id: person.id } }, 2]);

  await moderator.post(`/moderation/users/${person.id}/dismiss`, { reportIds: reports.map(({ id }) => id) });
  expect(await idsIn(moderator, 'queue')).toEqual([]);
  expect(await report(reporters[0])).toEqual({ repeated: false });
  await person.delete('/me');
  expect([await idsIn(moderator, 'queue'), await idsIn(moderator, 'decisions')]).toEqual([[], []]);
});
