import { expect, test } from 'vitest';
import { useSite } from '@/testing/test-site';

const site = useSite();
const search = (person, path, q) => person.list(`${path}?q=${encodeURIComponent(q)}`);

test.each([
  ['Łukasz', 'lukasz'],
  ['Søren Straße', 'soren strasse'],
  ["Ana d'Ávila", 'davila'],
  ["Ana d'Ávila", 'D’AVILA'],
  ['Ana d´Ávila', 'avila'],
  ['✨Inês✨', 'ines'],
  ['Inês', '“inês”,'],
  ['Ma\u00adria', 'maria'],
  ['M.I.A.', 'mia'],
  ['🏳️‍🌈', '🏳️‍🌈'],
])('a person and an artist named %s are found by %s', async (name, q) => {
  const [organizer] = [await site.organizer(), await site.member({ name })];
  await organizer.publish({ lineup: [{ name }] });
  expect(await search(organizer, '/users', q)).toMatchObject([{ displayName: name }]);
  expect(await search(organizer, '/artists', q)).toMatchObject([{ name }]);
});

test('a tag is found without its #, but only whole', async () => {
  const [seeker, person] = [await site.member(), await site.member({ name: 'Ana' })];
  const { tag } = await person.get('/me');
  for (const q of [tag, `ana ${tag.toLowerCase()}`, `ana #${tag.slice(0, 3)}`])
    expect(await search(seeker, '/users', q), q).toMatchObject([{ id: person.id }]);
  if (!tag.startsWith('AN')) expect(await search(seeker, '/users', tag.slice(0, 3))).toEqual([]);
});

test('the kind of apostrophe does not make another artist, and other punctuation does', async () => {
  const names = ["D'Água", 'D’Água', 'MØ', 'M\u200dO', 'Mia.', 'M.I.A.'];
  const { lineup } = await (await site.organizer()).publish({ lineup: names.map((name) => ({ name })) });
  expect(lineup.map(({ name }) => name)).toEqual(["D'Água", 'MØ', 'Mia.', 'M.I.A.']);
});

test('a name needs a visible character, and is saved clean of what pasting brings', async () => {
  const organizer = await site.organizer();
  for (const displayName of ['\u3164\u3164', '\u200b\u200b', '\u2800\u2800', '\u0301\u0301'])
    expect((await organizer.send('PATCH', '/me', { displayName })).error.fields).toEqual({ displayName: 'required' });
  expect((await organizer.patch('/me', { displayName: '\u202aAna\tSilva\u202c' })).displayName).toBe('Ana Silva');
  expect((await organizer.publish({ title: 'Noite\r\nBranca\n' })).title).toBe('Noite Branca');
});

test('universities come with their aliases, which moderators can edit', async () => {
  const aliasesOf = async (shortName) =>
    (await site.list('/universities')).find((row) => row.shortName === shortName).aliases;
  expect(await aliasesOf('ULisboa')).toEqual(expect.arrayContaining(['IST', 'University of Lisbon']));
  await (await site.moderator()).patch(`/moderation/universities/${site.universities.UA}`, { aliases: [' DETI '] });
  expect(await aliasesOf('UA')).toEqual(['DETI']);
});
