import { expect, test } from 'vitest';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({ RATE_LIMIT_SCALE: '10' });
const drain = () => site.drainAlerts();

async function friendsAndNight(fields) {
  const [organizer, goer, friend] = [
    await site.organizer(),
    await site.member({ name: 'Going Friend', university: 'UC' }),
    await site.member(),
  ];
  await friend.befriend(goer);
  await friend.patch('/me', { pushToken: 'phone' });
  return { organizer, goer, friend, night: await organizer.publish({ startAt: '2027-01-14T23:00', ...fields }) };
}

test('an alert says who, which night and when, and is unread until the list is read', async () => {
  const { goer, friend, night } = await friendsAndNight();
  await goer.go(night);
  const said = {
    person: { id: goer.id, displayName: 'Going Friend' },
    nightTitle: 'Test night',
    localStart: '2027-01-14T23:00',
    artistName: null,
  };
  expect(await friend.list('/notifications')).toMatchObject([{ ...said, read: false }]);
  await friend.post('/notifications/read');
  expect(await friend.list('/notifications')).toMatchObject([{ ...said, read: true }]);
  expect(await goer.list('/notifications')).toMatchObject([{ kind: 'friend_request', read: false }]);
});

test.each([
  ['the mark is removed', ({ goer, night }) => goer.delete(`/nights/${night.id}/going`)],
  ['the friendship ends', ({ goer, friend }) => goer.delete(`/friends/${friend.id}`)],
  ['the night is deleted', ({ organizer, night }) => organizer.delete(`/nights/${night.id}`)],
  [
    'the night is limited to others',
    ({ organizer, night }) => organizer.patch(`/nights/${night.id}`, { universityIds: [site.universities.UC] }),
  ],
  ['the night is hidden', async ({ night }) => (await site.moderator()).post(`/moderation/nights/${night.id}/hide`)],
])('"a friend is going" is neither listed nor pushed once %s', async (_, change) => {
  const cast = await friendsAndNight();
  const { sendPush } = site;
  site.sendPush = () => Promise.reject(new Error('gateway down'));
  await cast.goer.go(cast.night);
  await drain();
  expect(await cast.friend.alertKinds()).toEqual(['friend_going']);

  await change(cast);
  site.sendPush = sendPush;
  setClock('2027-01-13T17:05');
  await drain();
  expect([await cast.friend.alertKinds(), site.pushes]).toEqual([[], []]);
});

test('a request sent and withdrawn a hundred times is one push in 30 days, listed only while it stands', async () => {
  const [sender, addressee] = [await site.member(), await site.member({ pushToken: 'phone' })];
  const ask = () => sender.post('/friends/requests', { userId: addressee.id }).then(drain);
  for (let time = 0; time < 100; time++) {
    await ask();
    await sender.delete(`/friends/${addressee.id}`);
  }
  expect([await addressee.alertKinds(), site.pushes.length]).toEqual([[], 1]);
  await ask();
  expect([await addressee.alertKinds(), site.pushes.length]).toEqual([['friend_request'], 1]);
  await sender.delete(`/friends/${addressee.id}`);
  setClock('2027-02-12T17:00');
  await ask();
  expect([await addressee.alertKinds(), site.pushes.length]).toEqual([['friend_request'], 2]);
});

test('alerts that are no longer true do not shorten a page', async () => {
  const addressee = await site.member();
  const senders = await site.members(7);
  for (const sender of senders) await sender.post('/friends/requests', { userId: addressee.id });
  for (const sender of senders.slice(2)) await sender.delete(`/friends/${addressee.id}`);
  const first = await addressee.get('/notifications?limit=1');
  const second = await addressee.get(`/notifications?limit=1&cursor=${first.nextCursor}`);
  expect([first.items[0].person.id, second.items[0].person.id, second.nextCursor]).toEqual([
    senders[1].id,
    senders[0].id,
    null,
  ]);
});

test('other kinds of alert do not use up the three artist alerts of a day', async () => {
  const { organizer, friend, night } = await friendsAndNight({ lineup: [{ name: 'Artist Z' }] });
  await friend.post(`/artists/${night.lineup[0].id}/follow`);
  for (const sender of await site.members(3)) await sender.post('/friends/requests', { userId: friend.id });
  await organizer.publish({ lineup: [{ name: 'Artist Z' }] });
  expect((await friend.list('/notifications'))[0]).toMatchObject({ kind: 'artist_nearby', artistName: 'Artist Z' });
});
