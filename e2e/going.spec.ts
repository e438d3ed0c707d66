import { expect, test } from './support/fixtures';
import { button, cards, choose, expectToday, field, goingSwitch, openTab, text } from './support/screen';

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("two people become friends, and one's tap changes the other's count and friend list with no reload", async ({
  site,
  open,
}) => {
  await site.publish();
  const watcher = await open(await site.member({ name: 'Watching Person', university: 'UC' }));
  const goer = await open(await site.member({ name: 'João Teste', university: 'UC' }));
  await openTab(watcher, 'Profile');
  await choose(watcher, 'Friends');
  await field(watcher, 'Find people by name').fill('joao');
  await button(watcher, 'Add João Teste').click();
  await openTab(goer, 'Profile, 1 friend request');
  await choose(goer, 'Friends · 1 request');
  await button(goer, 'Accept Watching Person').click();
  await expect(button(watcher, 'Remove João Teste')).toBeVisible();

  for (const page of [watcher, goer]) await openTab(page, 'Today');
  await cards(goer).click();
  await goingSwitch(goer).click();
  await expect(cards(watcher)).toContainText(/1 going · 1 from your university.*João/);
  await cards(watcher).click();
  await expect(text(watcher, 'João Teste')).toBeVisible();
  await goingSwitch(goer).click();
  await expect(text(watcher, 'Nobody is going yet')).toBeVisible();
  await expect(text(watcher, 'João Teste')).toBeHidden();
  await goingSwitch(goer).click();
  await expect(text(watcher, 'João Teste')).toBeVisible();

  await button(goer, 'Back').click();
  await expect(cards(goer)).toContainText("You're going");
  await openTab(goer, 'Profile');
  await button(goer, 'Remove Watching Person').click();
  await button(goer, 'Remove').click();
  await expect(text(watcher, 'João Teste')).toBeHidden();
  await expect(text(watcher, '1 going')).toBeVisible();
});

test('a tap shows at once, rapid taps end right, a refusal rolls back, and the end locks it', async ({
  site,
  open,
}) => {
  const { id } = await site.publish();
  const student = await site.member();
  const page = await open(student, { path: `/nights/${id}` });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/going?*', (route) => held.then(() => route.continue()));
  for (const count of [1, 0, 1, 0]) {
    await goingSwitch(page).click();
    await expect(text(page, count ? '1 going' : 'Nobody is going yet')).toBeVisible();
  }
  const removal = page.waitForResponse((response) => response.request().method() === 'DELETE');
  release();
  await removal;
  expect(await student.get(`/nights/${id}`)).toMatchObject({ going: false, goingCount: 0 });

  site.setClock('2027-01-15T05:00Z');
  await goingSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('This night has ended');
  await expect(goingSwitch(page)).not.toBeChecked();
  await page.clock.setSystemTime(site.now());
  await expect(goingSwitch(page)).toBeDisabled();
});

test('the last list is there before the network answers, and after a restart of the server counts are live again', async ({
  site,
  open,
}) => {
  const night = await site.publish({ title: 'Kept night' });
  const page = await open(await site.member());
  await expect.poll(() => storedText(page)).toContain('Kept night');
  await page.route('**/api/v1/**', () => {});
  await page.reload();
  await expectToday(page, ['Tonight', 'Kept night']);
  await expect(text(page, 'Offline')).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Offline')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(text(page, 'Offline')).toBeHidden();
  await site.stop();
  await expect(text(page, 'Offline')).toBeVisible();
  await site.restart();
  await expect(text(page, 'Offline')).toBeHidden();
  await site.host.go(night);
  await expect(cards(page)).toContainText('1 going');
});

test('when the database is away the app shows what it has', async ({ site, open }) => {
  await site.publish({ title: 'Kept night' });
  const page = await open(await site.member());
  await expect.poll(() => storedText(page)).toContain('Kept night');
  await page.route('**/api/v1/**', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'database_away' } } }),
  );
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expectToday(page, ['Tonight', 'Kept night']);
});

for (const [way, end] of Object.entries({
  'signing out': async (page) => {
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
  },
  'a session ended elsewhere': (_, person) => person.delete('/auth/session'),
  'deleting the account': async (page) => {
    await openTab(page, 'Profile');
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'Your account was deleted')).toBeVisible();
  },
})) {
  test(`${way} leaves nothing on the device`, async ({ site, open }) => {
    await site.publish({ title: 'Kept night' });
    const person = await site.member();
    const page = await open(person);
    await expect.poll(() => storedText(page)).toContain('Kept night');
    await end(page, person);
    await expect(text(page, 'Where to tonight?')).toBeVisible();
    await expect.poll(() => storedText(page)).toBe('{}');
    await expect.poll(async () => (await person.send('GET', '/me')).status).toBe(401);
  });
}
