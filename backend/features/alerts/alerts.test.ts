import { describe, expect, test } from 'vitest';
import { inHours, LISBOA, PONTA_DELGADA, PORTO } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite();
const drain = () => site.drainAlerts();

describe('artist alerts', () => {
  async function stage() {
    const organizer = await site.organizer();
    const { id, lineup } = await organizer.publish({
      ...PONTA_DELGADA,
      startAt: inHours(1),
      lineup: [{ name: 'Artist Z' }, { name: 'Artist Y' }],
    });
    await organizer.delete(`/nights/${id}`);
    const follower = async (profile) => {
      const person = await site.member({ city: 'Porto', ...profile });
      for (const { id } of lineup) await person.post(`/artists/${id}/follow`);
      return person;
    };
    return {
      organizer,
      lineup,
      follower,
      play: (fields) => organizer.publish({ ...PORTO, lineup: [{ name: 'Artist Z' }], ...fields }),
    };
  }

  test('reach followers within 50 km who may see the night and want them, once', async () => {
    const { organizer, follower, play } = await stage();
    const told = [
      await follower({ university: 'UP', pushToken: 'porto' }),
      await follower({ university: 'UP', city: 'Braga' }),
    ];
    const untold = [
      await follower({ university: 'UP', city: 'Aveiro' }),
      await follower({ university: 'UC' }),
      await follower({ university: 'UP', alerts: { artist_nearby: false } }),
    ];
    const night = await play({ universityIds: [site.universities.UP] });
    await organizer.patch(`/nights/${night.id}`, { lineup: [{ name: 'Artist Z' }, { name: 'Artist Y' }] });
    await drain();
    for (const person of told) expect(await person.alertKinds()).toEqual(['artist_nearby']);
    for (const person of untold) expect(await person.alertKinds()).toEqual([]);
    expect(site.pushes).toMatchObject([{ token: 'porto', kind: 'artist_nearby', nightId: night.id }]);
  });

  test('are three a Lisbon day at most, even for nights published at the same moment', async () => {
    const { follower, play } = await stage();
    const person = await follower();
    const organizers = await Promise.all(Array.from({ length: 6 }, () => site.organizer()));
    await Promise.all(
      organizers.map((organizer) =>
        organizer.publish({ ...PORTO, startAt: inHours(48), lineup: [{ name: 'Artist Z' }] }),
      ),
    );
    await drain();
    expect(await person.alertKinds()).toHaveLength(3);
    setClock('2027-01-14T00:00');
    await play();
    await drain();
    expect(await person.alertKinds()).toHaveLength(4);
  });

  test('for a large following are mostly sent after the publishing request is answered', async () => {
    const { lineup, play } = await stage();
    await site.rows(`with made as (insert into users (tag, city_id, created_at) select 'T', '${site.cities.Porto}', '2027-01-01' from generate_series(1, 3000) returning id)
      insert into artist_follows (artist_id, user_id, created_at) select '${lineup[0].id}', id, '2027-01-01' from made`);
    const stored = async () => (await site.rows('select count(*)::int from notifications'))[0].count;
    await play();
    expect(await stored()).toBeLessThan(3000);
    await drain();
    expect(await stored()).toBe(3000);
  });

  test("an artist's page lists upcoming nights nearest first, and search ignores accents", async () => {
    const { lineup, follower, play } = await stage();
    const person = await follower();
    const [far, near] = [await play({ ...LISBOA, weekly: true }), await play({ startAt: inHours(500) })];
    expect((await person.list(`/artists/${lineup[0].id}/nights`)).map(({ id }) => id)).toEqual([near.id, far.id]);
    expect((await person.list(`/artists/${lineup[0].id}/nights?lat=${LISBOA.lat}&lng=${LISBOA.lng}`))[0]).toMatchObject(
      { id: far.id, distanceKm: 0 },
    );
    await person.delete(`/artists/${lineup[1].id}/follow`);
    expect(await person.list('/artists?following=true')).toEqual([{ ...lineup[0], following: true }]);
    expect(await person.list('/artists?q=++Y+ÁRT')).toEqual([lineup[1]]);
  });
});

test('a friend going is told once for each occurrence', async () => {
  const [goer, friend] = await site.members(2);
  await friend.befriend(goer);
  const night = await (await site.organizer()).publish({ weekly: true });
  await goer.go(night);
  await goer.delete(`/nights/${night.id}/going`);
  await goer.go(night);
  await goer.go(night, '2027-01-20');
  expect(await friend.list('/notifications')).toMatchObject(
    ['2027-01-20', '2027-01-13'].map((occurrenceDate) => ({ kind: 'friend_going', occurrenceDate })),
  );
});

test('a failing gateway does not fail the change, and the push is retried', async () => {
  const [sender, addressee] = [await site.member(), await site.member({ pushToken: 'phone' })];
  const { sendPush } = site;
  site.sendPush = () => Promise.reject(new Error('gateway down'));
  await sender.post('/friends/requests', { userId: addressee.id });
  await drain();
  site.sendPush = sendPush;
  for (const time of ['17:01', '18:00']) {
    setClock(`2027-01-13T${time}`);
    await drain();
    expect(site.pushes).toMatchObject([{ token: 'phone', kind: 'friend_request', nightId: null }]);
  }
});

test('a push token belongs to the last person who gave it', async () => {
  const [earlier, later, sender] = [
    await site.member({ pushToken: 'shared' }),
    await site.member({ pushToken: 'shared' }),
    await site.member(),
  ];
  for (const [person, pushes] of [
    [earlier, 0],
    [later, 1],
  ]) {
    await sender.post('/friends/requests', { userId: person.id });
    await drain();
    expect(site.pushes).toHaveLength(pushes);
  }
});
