import { endpoints } from '@nightlife/contract';
import { expect, test } from 'vitest';
import { inHours } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });
const SUSPENSIONS = '/moderation/suspensions';
const pinned = async (person) => (await person.list('/nights/pins')).map(({ id }) => id).sort();

test("a suspension hides an organizer's unended nights and artists, keeps credit, and lifting undoes it", async () => {
  const [organizer, moderator, student] = [
    await site.organizer({ name: 'Test Faker' }),
    await site.moderator(),
    await site.member(),
  ];
  const [ended, weekly] = [
    await organizer.publish(),
    await organizer.publish({ weekly: true, lineup: [{ name: 'Fake' }] }),
  ];
  const hiddenAnyway = await organizer.publish({ startAt: inHours(60) });
  for (const night of [ended, weekly]) await student.go(night);
  await student.go(weekly, '2027-01-20');
  await moderator.post(`/moderation/nights/${hiddenAnyway.id}/hide`);
  setClock('2027-01-14T12:00');
  const seen = async () => [
    await pinned(student),
    (await student.list('/artists')).length,
    (await student.list('/users?q=faker')).length,
  ];

  const { id } = await moderator.post(SUSPENSIONS, { nightId: weekly.id });
  expect(await moderator.post(SUSPENSIONS, { userId: organizer.id })).toEqual({ id });
  expect(await seen()).toEqual([[], 0, 0]);
  expect([await student.alertKinds(), (await student.get('/me')).goingCount]).toEqual([['night_hidden'], 2]);
  expect((await moderator.send('POST', `/moderation/nights/${weekly.id}/restore`)).error.code).toBe(
    'organizer_suspended',
  );
  expect(await moderator.list(SUSPENSIONS)).toMatchObject([{ id, person: { displayName: 'Test Faker' } }]);

  await moderator.delete(`${SUSPENSIONS}/${id}`);
  expect(await seen()).toEqual([[weekly.id], 1, 1]);
  expect((await student.get(`/nights/${weekly.id}`)).going).toBe(true);
  expect((await moderator.list('/moderation/decisions')).map(({ kind }) => kind)).toEqual(['lift', 'suspend', 'hide']);
});

test('a suspended person reads, marks and leaves, and reaches nobody', async () => {
  const [person, moderator, [friend, asked, asker]] = [
    await site.organizer(),
    await site.moderator(),
    await site.members(3),
  ];
  const night = await moderator.publish();
  await friend.befriend(person);
  await person.post('/friends/requests', { userId: asked.id });
  const { requestId } = await asker.post('/friends/requests', { userId: person.id });
  await moderator.post(SUSPENSIONS, { userId: person.id });

  const barred = Object.values(endpoints)
    .filter(
      ({ route, access, whileSuspended }) =>
        !route.startsWith('GET') && ['member', 'organizer'].includes(access) && !whileSuspended,
    )
    .map(({ route }) => route.replaceAll(/:\w+/g, night.id).split(' '));
  expect(barred).toEqual(
    expect.arrayContaining([
      ['POST', '/nights'],
      ['POST', '/posters'],
      ['POST', '/friends/requests'],
      ['POST', `/nights/${night.id}/report`],
    ]),
  );
  for (const call of [
    ...barred,
    ['PATCH', '/me', { displayName: 'Rude' }],
    ['PATCH', `/friends/requests/${requestId}`, { status: 'accepted' }],
  ])
    expect([call, (await person.send(...call)).error?.code]).toEqual([call, 'suspended']);

  expect([(await person.get('/me')).suspended, (await person.go(night)).going]).toEqual([true, true]);
  expect([await friend.alertKinds(), await asked.alertKinds(), (await asked.get('/friends')).incoming]).toEqual([
    [],
    [],
    [],
  ]);
  await person.delete('/me');
  expect(await moderator.list(SUSPENSIONS)).toEqual([]);
});

test("suspending a report's author brings back what only they hid, names nobody, and can be undone", async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const gang = await site.members(3, { name: 'Secret Reporter' });
  const nights = [];
  for (let count = 0; count < 5; count++) nights.push(await organizer.publish());
  for (const night of nights) for (const person of gang) await person.report(night);
  await moderator.post(`/moderation/nights/${nights[0].id}/hide`);
  const [{ id: nightId }] = await moderator.list('/moderation/queue');
  // The first to be lifted, so that the nights can be hidden again only after the others are.
  const [report] = await site.rows(
    `select id from reports where night_id = '${nightId}' and reporter_id = '${gang[0].id}'`,
  );

  const { id } = await moderator.post(SUSPENSIONS, { reportId: report.id });
  expect(await pinned(moderator)).toEqual(
    nights
      .slice(1)
      .map((night) => night.id)
      .sort(),
  );
  expect((await moderator.list('/moderation/queue')).map((card) => card.reports.length)).toEqual([2, 2, 2, 2]);
  const shown = await Promise.all(
    ['suspensions', 'decisions', 'queue', 'hidden', 'reports'].map((list) => moderator.get(`/moderation/${list}`)),
  );
  expect(JSON.stringify(shown)).not.toMatch(new RegExp(['Secret', ...gang.map((person) => person.id)].join('|')));
  // Suspending them by name does not show that it is the same person.
  const byName = await Promise.all(gang.map((person) => moderator.post(SUSPENSIONS, { userId: person.id })));
  expect(byName).not.toContainEqual({ id });

  for (const suspension of [{ id }, ...byName]) await moderator.delete(`${SUSPENSIONS}/${suspension.id}`);
  expect(await pinned(moderator)).toEqual([]);
});

test('nights published while their organizer is being suspended are hidden or refused', async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const body = await organizer.nightBody();
  const publish = () => Array.from({ length: 8 }, () => organizer.send('POST', '/nights', body));
  await Promise.all([...publish(), moderator.post(SUSPENSIONS, { userId: organizer.id }), ...publish()]);
  expect(await pinned(moderator)).toEqual([]);
});

test('a suspension needs one target, which is not a moderator', async () => {
  const moderator = await site.moderator();
  const suspend = async (target) => (await moderator.send('POST', SUSPENSIONS, target)).status;
  const { id } = moderator;
  expect([await suspend({}), await suspend({ userId: id, nightId: id }), await suspend({ userId: id })]).toEqual([
    400, 400, 403,
  ]);
});
