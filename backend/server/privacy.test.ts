import { endpoints } from '@nightlife/contract';
import { expect, test } from 'vitest';
import { COIMBRA } from '@/testing/client';
import { eventually, useSite } from '@/testing/test-site';

const site = useSite({ RATE_LIMIT_SCALE: '100' });
const table = Object.entries(endpoints).map(([name, endpoint]) => ({
  name,
  ...endpoint,
  method: endpoint.route.split(' ')[0],
  path: endpoint.route.split(' ')[1],
}));
const QUERY = new URLSearchParams({ ...COIMBRA, scope: 'tonight', q: 'secret' });
const FRIENDS_ONLY = `${QUERY}&friendsGoing=true`;
const BODY = { reason: 'Test', acceptTerms: true, title: 'Test night', name: 'Test name' };
// These list people by name and say nothing of nights. The others would end the walk.
const ABOUT_PEOPLE = ['searchPeople', 'readFriends'];
// A moderator may hide any published night, whoever it is for.
const ON_ANY_NIGHT = ['readCase', 'hideNight'];
const FINAL = ['closeSession', 'deleteMe', 'deleteNight', 'cancelDate'];

/** Calls every route of the contract with each of the ids, reads first. */
async function walk(viewer, ids, skipped = []) {
  const routes = table
    .filter(({ name }) => ![...FINAL, ...skipped].includes(name))
    .sort((a, b) => (b.method === 'GET') - (a.method === 'GET'));
  const answers = [];
  for (const { name, method, path, body } of routes) {
    for (const id of path.includes(':') ? ids : [undefined]) {
      for (const query of ['readToday', 'listSection'].includes(name) ? [QUERY, FRIENDS_ONLY] : [QUERY]) {
        const { status, text } = await viewer.send(
          method,
          `${path.replace(':date', '2027-01-13').replaceAll(/:\w+/g, id)}?${query}`,
          body && BODY,
        );
        answers.push({ name, id, status, text });
      }
    }
  }
  return answers;
}

const RELATIONS = {
  'a stranger': async () => site.member(),
  'a pending friend': async ({ attendee }) => {
    const viewer = await site.member();
    await viewer.post('/friends/requests', { userId: attendee.id });
    return viewer;
  },
  'a declined friend': async (cast) => {
    const viewer = await RELATIONS['a pending friend'](cast);
    await cast.attendee.patch(`/friends/requests/${(await viewer.get('/friends')).outgoing[0].requestId}`, {
      status: 'declined',
    });
    return viewer;
  },
  'a removed friend': async ({ attendee, night }) => {
    const viewer = await site.member();
    await viewer.befriend(attendee);
    await attendee.go(night, '2027-01-20');
    await attendee.delete(`/friends/${viewer.id}`);
    return viewer;
  },
  'a friend who was blocked': async ({ attendee, night }) => {
    const viewer = await site.member();
    await viewer.befriend(attendee);
    await attendee.go(night, '2027-01-20');
    await attendee.post(`/blocks/${viewer.id}`);
    return viewer;
  },
  'a suspended stranger': async () => {
    const viewer = await site.member();
    await (await site.moderator()).post('/moderation/suspensions', { userId: viewer.id });
    return viewer;
  },
  'a moderator who suspended them through a report': async ({ attendee, organizer }) => {
    const viewer = await site.moderator();
    await attendee.report(await organizer.publish());
    const reportId = (await viewer.list('/moderation/reports'))[0].id;
    const { id } = await viewer.post('/moderation/suspensions', { reportId });
    await viewer.delete(`/moderation/suspensions/${id}`);
    return Object.assign(viewer, { lastly: () => viewer.post('/moderation/suspensions', { reportId }) });
  },
  'the organizer': async ({ organizer }) => organizer,
  'a moderator': async () => site.moderator(),
};

test.each(Object.keys(RELATIONS))(
  "%s gets no attendee's name or id from any route, event or push",
  async (relation) => {
    const [organizer, attendee] = [
      await site.organizer(),
      await site.member({ name: 'Secret Attendee', university: 'UC' }),
    ];
    const night = await organizer.publish({ weekly: true, lineup: [{ name: 'Secret Artist' }] });
    const viewer = await RELATIONS[relation]({ organizer, attendee, night });
    await viewer.patch('/me', { pushToken: 'viewer' });
    const socket = await viewer.connect();
    await socket.watch(night);
    await viewer.go(night, '2027-01-20');
    await attendee.go(night, '2027-01-20');
    await attendee.go(night);
    await attendee.post(`/nights/${night.id}/report`, { reason: 'Test' });
    await eventually(() =>
      expect(socket.heard).toContainEqual([
        'going:update',
        expect.objectContaining({ occurrenceDate: '2027-01-13', count: 1 }),
      ]),
    );

    await viewer.lastly?.();
    const answers = await walk(viewer, [night.id, night.lineup[0].id]);
    expect(answers.filter(({ text }) => text.includes('"goingCount":1')).length).toBeGreaterThanOrEqual(4);
    for (const { name, text } of answers) {
      if (ABOUT_PEOPLE.includes(name)) expect(text).not.toContain(night.id);
      else expect(`${name} ${text}`).not.toMatch(new RegExp(`${attendee.id}|Secret Attendee`));
    }
    expect(JSON.stringify([socket.heard, site.pushes])).not.toMatch(new RegExp(`${attendee.id}|Secret Attendee`));
  },
);

test.each([
  ['at another university', () => site.member({ university: 'UP' })],
  ['at none', () => site.member()],
  ['who organizes', () => site.organizer()],
  ['who moderates', () => site.moderator()],
])('to an outsider %s, a limited night is like one that does not exist', async (_, makeOutsider) => {
  const [organizer, insider, outsider] = [
    await site.organizer(),
    await site.member({ university: 'UC' }),
    await makeOutsider(),
  ];
  const open = await organizer.publish({ lineup: [{ name: 'Secret Artist' }] });
  const artistId = open.lineup[0].id;
  await outsider.befriend(insider);
  await outsider.patch('/me', { pushToken: 'outsider' });
  await outsider.post(`/artists/${artistId}/follow`);
  const limited = await organizer.publish({
    title: 'Limited night',
    universityIds: [site.universities.UC],
    lineup: [{ artistId }],
  });
  const socket = await outsider.connect();
  await socket.watch(limited, open);
  await insider.go(limited);
  await insider.go(open);
  await eventually(() => expect(socket.lastUpdate()?.nightId).toBe(open.id));
  await site.drainAlerts();

  const missing = crypto.randomUUID();
  const answers = await walk(outsider, [limited.id, missing, artistId], ON_ANY_NIGHT);
  expect(
    JSON.stringify([answers.map(({ text }) => text), socket.heard, site.pushes, await socket.watch(limited)]),
  ).not.toMatch(new RegExp(`${limited.id}|Limited night`));
  const answersFor = (id) =>
    answers.filter((answer) => answer.id === id).map(({ name, status, text }) => [name, status, text]);
  expect(answersFor(limited.id)).toEqual(answersFor(missing));
});

test('every route holds to the access that the contract gives it', async () => {
  const ranks = ['public', 'account', 'member', 'organizer', 'moderator'];
  const callers = [site, await site.account(), await site.member(), await site.organizer()];
  for (const { name, method, path, access } of table) {
    for (const [rank, caller] of callers.slice(0, ranks.indexOf(access)).entries()) {
      const { status } = await caller.send(method, path.replaceAll(/:\w+/g, crypto.randomUUID()));
      expect([name, rank, status]).toEqual([name, rank, rank === 0 ? 401 : 403]);
    }
  }
  expect(table.filter(({ access }) => access === 'public').map(({ path }) => path.split('/')[1])).toSatisfy((roots) =>
    roots.every((root) => ['health', 'auth', 'cities', 'universities', 'posters'].includes(root)),
  );
});
