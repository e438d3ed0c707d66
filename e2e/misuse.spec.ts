import { expect, test } from './support/fixtures';
import { button, choose, confirm, field, text } from './support/screen';

test('a queue that was left open does not undo reports that its moderator never saw', async ({ site, open }) => {
  const [moderator, people] = [await site.moderator(), await site.members(3)];
  const night = await site.publish();
  await people[0].report(night, 'First reason');
  const page = await open(moderator, { path: '/moderation' });
  await expect(text(page, 'By Test Organizer')).toBeVisible();
  for (const person of people.slice(1)) await person.report(night, 'Later reason');
  await button(page, 'Dismiss reports').click();
  await expect(page.getByRole('alert')).toContainText('That changed meanwhile');
  await expect(text(page, 'Later reason')).toHaveCount(2);
  await expect(text(page, 'Hidden by reports')).toBeVisible();
});

test('a moderator hides a night from its detail, and still sees its poster', async ({ site, open }) => {
  const moderator = await site.moderator();
  const night = await site.publish();
  const page = await open(moderator, { path: `/nights/${night.id}` });
  await button(page, 'Hide night').click();
  const poster = page.waitForResponse(/poster\.jpg\?key=/);
  await confirm(page, 'Hide');
  await expect(text(page, 'Hidden from everyone else')).toBeVisible();
  expect((await poster).status()).toBe(200);
});

test("a catalog edit that crosses another's is refused and kept, and so is a second UC", async ({ site, open }) => {
  const moderator = await site.moderator();
  const page = await open(moderator, { path: '/moderation' });
  await choose(page, 'Cities');
  await button(page, 'Aveiro').click();
  await field(page, 'Name').fill('Aveiro Centro');
  await moderator.patch(`/moderation/cities/${site.cities.Aveiro}`, { lat: 40.65 });
  await confirm(page, 'Save');
  await expect(text(page, 'That changed meanwhile')).toBeVisible();
  await expect(field(page, 'Latitude')).toHaveValue('40.65');
  await confirm(page, 'Save');
  await expect
    .poll(() => site.list('/cities'))
    .toContainEqual(expect.objectContaining({ name: 'Aveiro Centro', lat: 40.65 }));

  await choose(page, 'Universities');
  await button(page, 'Add').click();
  await field(page, 'Name').fill('Test University');
  await field(page, 'Short name').fill('UC');
  await field(page, 'City').selectOption({ label: 'Porto' });
  await confirm(page, 'Save');
  await expect(text(page, 'This is already in the catalog')).toBeVisible();
});

test('a student who follows a link to a screen of another role is refused', async ({ site, open }) => {
  const page = await open(await site.member());
  for (const path of ['/moderation', '/my-nights', '/editor']) {
    await page.goto(path);
    await expect(text(page, 'You are not allowed to do that')).toBeVisible();
    await expect(page.getByRole('radio').or(button(page, 'New night'))).toHaveCount(0);
  }
});

test('a daily limit is named with when it lifts, and what was typed stays', async ({ site, open }) => {
  const organizer = await site.organizer();
  for (let count = 0; count < 60; count++) await organizer.post('/nights', { title: 'Test draft' });
  site.setClock('2027-01-15T16:30Z');
  const page = await open(organizer, { path: '/editor', locale: 'pt-PT' });
  await field(page, 'Título').fill('Mais um');
  await button(page, 'Guardar rascunho').click();
  await expect(text(page, 'Podes criar 60 rascunhos por dia. Tenta de novo daqui a 3 h.')).toBeInViewport();
  await expect(field(page, 'Título')).toHaveValue('Mais um');
});

test('two alert switches whose saves fail both show the true state', async ({ site, open }) => {
  const page = await open(await site.member(), { path: '/profile' });
  const switches = ['Friend requests', 'Friends going to a night'].map((name) => page.getByRole('switch', { name }));
  let fail;
  const held = new Promise((resolve) => (fail = resolve));
  await page.route(/\/me\??$/, (route) =>
    route.request().method() === 'PATCH' ? held.then(() => route.fulfill({ status: 500, json: {} })) : route.continue(),
  );
  for (const control of switches) await control.uncheck();
  fail();
  for (const control of switches) await expect(control).toBeChecked();
});

test('signing out offline ends the session once the server answers, also after a restart of the app', async ({
  site,
  open,
}) => {
  const person = await site.member();
  const page = await open(person, { path: '/profile' });
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.route('**/api/v1/**', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(text(page, 'Where to tonight?')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Where to tonight?')).toBeVisible();
  expect((await person.send('GET', '/me')).status).toBe(200);

  await page.unrouteAll();
  await page.clock.runFor(5000);
  await expect.poll(async () => (await person.send('GET', '/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.token);
});
