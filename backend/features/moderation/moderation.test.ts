import { expect, test } from 'vitest';
import { loadCatalogs } from '@/features/catalog/load-catalogs';
import { useSite } from '@/testing/test-site';

const site = useSite();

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
  for (const person of people) await report(person);
  expect(await listed()).toMatchObject([{ going: true }]);
  expect(await moderator.list('/moderation/reports')).toEqual([]);
  for (const person of [people[0], organizer]) expect(await person.alertKinds()).toEqual(['night_restored']);
});

test('a reason has at most 300 characters', async () => {
  const organizer = await site.organizer();
  const { id } = await organizer.publish();
  const report = (reason) => organizer.send('POST', `/nights/${id}/report`, { reason });
  expect((await report('x'.repeat(301))).error.fields).toEqual({ reason: 'too_long' });
  expect((await report(`two\nlines${'x'.repeat(291)}`)).status).toBe(204);
});

test('catalog rows in use cannot be deleted, and names cannot repeat', async () => {
  const moderator = await site.moderator();
  const { lineup } = await moderator.publish({ universityIds: [site.universities.UP], lineup: [{ name: 'Billed' }] });
  for (const path of [
    `cities/${site.cities.Coimbra}`,
    `universities/${site.universities.UP}`,
    `artists/${lineup[0].id}`,
  ]) {
    expect((await moderator.send('DELETE', `/moderation/${path}`)).error.code).toBe('in_use');
  }
  expect((await moderator.send('POST', '/moderation/artists', { name: ' BÍLLED' })).error.code).toBe('name_taken');
  expect(
    (await moderator.send('POST', '/moderation/cities', { name: 'Badajoz', lat: 38.879, lng: -6.97 })).error.fields.lat,
  ).toBe('outside_portugal');
});

test('catalog edits take effect at once, and a restart does not undo them', async () => {
  const moderator = await site.moderator();
  const horta = await moderator.post('/moderation/cities', { name: 'Horta', lat: 38.536, lng: -28.63 });
  expect(horta.timeZone).toBe('Atlantic/Azores');
  expect((await moderator.get('/today?lat=38.5&lng=-28.6')).nearestCityId).toBe(horta.id);
  await moderator.patch(`/moderation/cities/${site.cities.Chaves}`, { name: 'Aquae Flaviae' });
  await moderator.patch(`/moderation/universities/${site.universities.UA}`, { shortName: 'UAveiro' });
  await moderator.delete(`/moderation/universities/${site.universities.ESAD}`);
  const edited = [await site.list('/cities'), await site.list('/universities')];
  await loadCatalogs(site.db);
  expect([await site.list('/cities'), await site.list('/universities')]).toEqual(edited);
  expect(edited.map(({ length }) => length)).toEqual([47, 45]);
});
