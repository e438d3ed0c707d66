import { expect, test } from 'vitest';
import { loadCatalogs } from '@/features/catalog/load-catalogs';
import { useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });

test('a city or university in use cannot be deleted, and names cannot repeat', async () => {
  const moderator = await site.moderator();
  await moderator.publish({ universityIds: [site.universities.UP], lineup: [{ name: 'Billed' }] });
  for (const path of [`cities/${site.cities.Coimbra}`, `universities/${site.universities.UP}`]) {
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

test('nights follow a city that is added or corrected', async () => {
  const moderator = await site.moderator();
  const [LOUSA, MORA] = [
    { lat: 40.1125, lng: -8.2469 },
    { lat: 38.9436, lng: -8.1643 },
  ];
  const night = await moderator.publish({ ...LOUSA, weekly: true });
  const listedIn = async (cityId) =>
    (await moderator.list(`/nights?scope=tonight&cityId=${cityId}`)).map(({ id }) => id);
  expect(await listedIn(site.cities.Coimbra)).toEqual([night.id]);

  const { id } = await moderator.post('/moderation/cities', { name: 'Lousã', ...LOUSA });
  expect([await listedIn(site.cities.Coimbra), await listedIn(id)]).toEqual([[], [night.id]]);
  await moderator.patch(`/moderation/cities/${id}`, MORA);
  expect([await listedIn(site.cities.Coimbra), await listedIn(id)]).toEqual([[night.id], []]);
});

test('an edit of a row that someone else has changed is refused, and the same edit can be sent twice', async () => {
  const [first, second] = [await site.moderator(), await site.moderator()];
  const artist = await first.post('/moderation/artists', { name: 'Test artist' });
  const city = (await site.list('/cities')).find(({ name }) => name === 'Tomar');
  for (const [catalog, was] of Object.entries({
    artists: artist,
    cities: city,
    universities: (await site.list('/universities'))[0],
  })) {
    const edit = async (moderator, name) =>
      (await moderator.send('PATCH', `/moderation/${catalog}/${was.id}`, { was, name })).status;
    expect([await edit(first, 'First'), await edit(first, 'First'), await edit(second, 'Second')]).toEqual([
      200, 200, 409,
    ]);
  }
});

test("a university's short name cannot repeat", async () => {
  const moderator = await site.moderator();
  const added = await moderator.send('POST', '/moderation/universities', {
    name: 'Test',
    shortName: ' uc',
    cityId: site.cities.Porto,
  });
  const edited = await moderator.send('PATCH', `/moderation/universities/${site.universities.UP}`, { shortName: 'UC' });
  for (const { error } of [added, edited])
    expect(error).toMatchObject({ code: 'name_taken', fields: { shortName: 'taken' } });
  await moderator.patch(`/moderation/universities/${site.universities.UC}`, { shortName: 'UC' });
});

test('merging an artist keeps its followers and nights, and removing one clears it from lineups', async () => {
  const [moderator, fan] = [await site.moderator(), await site.member()];
  const night = await moderator.publish({ lineup: [{ name: 'DJ Tset' }, { name: 'Fake' }] });
  const [typo, fake] = night.lineup;
  const kept = await moderator.post('/moderation/artists', { name: 'DJ Test' });
  for (const { id } of night.lineup) await fan.post(`/artists/${id}/follow`);
  await moderator.post(`/moderation/artists/${typo.id}/merge`, { intoId: kept.id });
  await moderator.delete(`/moderation/artists/${fake.id}`);

  expect((await fan.get(`/nights/${night.id}`)).lineup).toEqual([{ ...kept, following: true }]);
  expect(await fan.list(`/artists/${kept.id}/nights`)).toMatchObject([{ id: night.id }]);
  expect((await moderator.list('/moderation/decisions')).map(({ subject }) => subject)).toEqual([
    'Fake',
    'DJ Tset → DJ Test',
  ]);
});
