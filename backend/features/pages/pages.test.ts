import { expect, test } from 'vitest';
import { PONTA_DELGADA } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({
  PUBLIC_URL: 'https://nights.example',
  OPERATOR_NAME: 'Test <Association>',
  OPERATOR_CONTACT: 'nights@example.org',
});

async function read(path, headers = {}) {
  const response = await fetch(site.url + path, { headers: { 'accept-language': 'en-GB,pt;q=0.5', ...headers } });
  const { date, ...rest } = Object.fromEntries(response.headers);
  return { status: response.status, headers: rest, text: (await response.text()).replace(/\s+/g, ' ') };
}

test("a night's link holds its title, time, poster, venue, lineup and description, and nobody who is going", async () => {
  const [organizer, attendee] = [await site.organizer(), await site.member({ name: 'Secret Attendee' })];
  const night = await organizer.publish({
    ...PONTA_DELGADA,
    startAt: '2027-01-14T23:00',
    weekly: true,
    description: 'Bring a coat',
    lineup: [{ name: 'Test Artist' }],
  });
  await attendee.go(night);

  const { text, headers } = await read(`/nights/${night.id}`);
  for (const part of [
    '<meta property="og:title" content="Test night" />',
    `<meta property="og:image" content="https://nights.example${night.posterUrl}" />`,
    '14 January 2027, 23:00 – 05:00 (Azores time) · every Thursday',
    'Test venue',
    'Ponta Delgada',
    'Test Artist',
    'Bring a coat',
    `href="/app/nights/${night.id}"`,
  ])
    expect(text).toContain(part);
  expect(text).not.toMatch(new RegExp(`Secret|Test Organizer|${attendee.id}|${organizer.id}|1 going`));
  expect(headers['x-robots-tag']).toBe('noindex');
  expect((await fetch(site.url + night.posterUrl)).status).toBe(200);
  expect((await read(`/nights/${night.id.toUpperCase()}/`)).text).toBe(text);

  for (const language of ['pt-PT,en;q=0.5', 'pt-BR', '*'])
    expect((await read(`/nights/${night.id}`, { 'accept-language': language })).text).toContain(
      '14 de janeiro de 2027',
    );
  expect((await read(`/nights/${night.id}`, { 'user-agent': 'Linux; Android 15' })).text).toContain(
    'href="geo:37.7392',
  );
});

test('a link shows its own date, and says so when the night is not on that date or has ended', async () => {
  const organizer = await site.organizer();
  const { id } = await organizer.publish({ startAt: '2027-01-14T23:00', weekly: true });
  await organizer.patch(`/nights/${id}/dates/2027-01-21`, { title: 'Special date' });
  await organizer.delete(`/nights/${id}/dates/2027-01-28`);
  const on = async (date) => (await read(`/nights/${id}?date=${date}`)).text;

  expect(await on('2027-01-21')).toMatch(/<h1>Special date<.*21 January.*href="[^"]+\?date=2027-01-21"/);
  expect(await on('2027-01-21')).not.toContain('role="status"');
  for (const date of ['2027-01-28', '2027-01-15', '2028-01-13', 'soon', '1&date=2'])
    expect(await on(date)).toMatch(/not on the date in the link.*14 January/);
  setClock('2027-01-16T12:00');
  expect(await on('2027-01-14')).toContain('This night has ended.');
});

test('every other id, real or not, gets one and the same page', async () => {
  const [organizer, moderator] = [await site.organizer(), await site.moderator()];
  const [draft, limited, hidden, deleted] = [
    await organizer.publish({ status: 'draft' }),
    await organizer.publish({ universityIds: [site.universities.UC] }),
    await organizer.publish(),
    await organizer.publish(),
  ];
  await moderator.post(`/moderation/nights/${hidden.id}/hide`);
  await organizer.delete(`/nights/${deleted.id}`);

  const missing = await read(`/nights/${crypto.randomUUID()}`);
  expect(missing.text).toContain('Sign in to see this night');
  for (const id of [draft.id, limited.id, `${limited.id}?date=2027-01-13`, hidden.id, deleted.id, '%3Cb%3E', '%00', ''])
    expect(await read(`/nights/${id}`)).toEqual(missing);
});

test('what an organizer typed stays text, and the longest night is under 30 KB', async () => {
  const typed = (length, at = '') => `${at}"><script>'&`.padEnd(length, '"');
  const night = await (
    await site.organizer()
  ).publish({
    title: typed(80),
    venueName: typed(80),
    address: typed(200),
    description: typed(500),
    lineup: Array.from({ length: 30 }, (_, at) => ({ name: typed(80, at) })),
  });
  const { text } = await read(`/nights/${night.id}`);
  expect(text.match(/<script/g)).toHaveLength(1);
  expect(Buffer.byteLength(text)).toBeLessThan(30_000);
});

test.each([
  ['privacy', 'What is stored', 'O que guardamos'],
  ['terms', 'What may not be posted', 'O que não podes publicar'],
  ['delete-account', 'Delete my account', 'Eliminar a minha conta'],
  ['credits', 'SMTUC', 'Contornos'],
])('/legal/%s is public, in both languages, and names the operator', async (name, english, portuguese) => {
  const { text } = await read(`/legal/${name}`);
  expect(text).toContain(english);
  expect(text).toMatch(/Test &lt;Association&gt;.*nights@example\.org/);
  expect((await read(`/legal/${name}?lang=pt-PT`)).text).toContain(portuguese);
});
