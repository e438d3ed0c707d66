import { expect, test } from './support/fixtures';
import {
  button,
  choose,
  confirm,
  field,
  fillAboutYou,
  goingSwitch,
  openHostedPage,
  pickCity,
  signUp,
  submitHostedForm,
  text,
} from './support/screen';

const link = (page, name) => page.getByRole('link', { name });
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function signIn(page, { username }) {
  await submitHostedForm(await openHostedPage(page), 'Sign in', username);
}

test("with scripts off, a link shows the night in the reader's language, with its poster and directions", async ({
  site,
  browser,
}) => {
  const night = await site.publish({ title: 'Café & Cª', lineup: [{ name: 'Test Artist' }] });
  const page = await browser.newPage({ javaScriptEnabled: false, locale: 'pt-PT' });
  const [poster] = await Promise.all([
    page.waitForResponse(/poster\.jpg/),
    page.goto(`${site.url}/nights/${night.id}`),
  ]);
  expect(poster.status()).toBe(200);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Café & Cª');
  await expect(page.locator('time')).toHaveText('quinta-feira, 14 de janeiro de 2027, 23:00 – 05:00');
  await expect(text(page, 'Test Artist')).toBeVisible();
  await expect(link(page, 'Como chegar')).toHaveAttribute('href', /daddr=40\.2094,-8\.4198/);
  await page.close();
});

test('a shared date reads without an account, and signing up comes back to it', async ({ site, open }) => {
  const night = await site.publish({ weekly: true });
  const sharer = await open(await site.member(), { path: `/nights/${night.id}?date=2027-01-21`, ...CLIPBOARD });
  await button(sharer, 'Share').click();
  await expect(text(sharer, 'Link copied')).toBeVisible();
  const path = await copied(sharer);
  expect(path).toBe(`${site.url}/nights/${night.id}?date=2027-01-21`);

  const scripts = [];
  const page = await open(undefined, {
    path,
    prepare: (blank) =>
      blank.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url())),
  });
  await expect(page.locator('time')).toContainText('21 January');
  expect(scripts).toEqual([]);
  await link(page, 'Sign in to see who is going').click();
  await signUp(page, 'invited');
  await fillAboutYou(page, ['1', '2', '2003']);
  await button(page, 'Continue').click();
  await pickCity(page, 'Coimbra');
  await expect(text(page, 'Thu 21 Jan, 23:00 – 05:00')).toBeVisible();
  await expect(goingSwitch(page)).toBeEnabled();
  expect(page.url()).toBe(path);
});

test("a limited night's link shows nothing until someone whom it admits signs in", async ({ site, open }) => {
  const night = await site.publish({ title: 'Limited night', universityIds: [site.universities.UC] });
  for (const [university, seen] of [
    ['UC', 'Limited night'],
    ['UP', 'This night is not available'],
  ]) {
    const page = await open(undefined, { path: `/nights/${night.id}` });
    await expect(page.getByRole('heading')).toHaveText('Sign in to see this night');
    expect(await page.content()).not.toContain('Limited night');
    await link(page, 'Sign in').click();
    await signIn(page, await site.member({ university }));
    await expect(text(page, seen)).toBeVisible();
  }
});

test("publishing offers the system's share sheet, and closing that sheet is no error", async ({ site, open }) => {
  const { id } = await site.publish({ status: 'draft' });
  const prepare = (blank) =>
    blank.addInitScript(
      () =>
        (navigator.share = async (data) =>
          Promise.reject(((window.shared = data), new DOMException('', 'AbortError')))),
    );
  const page = await open(site.host, { path: `/editor/${id}`, prepare });
  await button(page, 'Publish').click();
  await confirm(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({ text: 'Test night', url: `${site.url}/nights/${id}` });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await confirm(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('an invitation shows nothing before sign-in, then its sender with Add, and still needs accepting', async ({
  site,
  open,
}) => {
  const [sender, guest] = [await site.member({ name: 'Test Sender' }), await site.member({ name: 'Test Guest' })];
  const own = await open(sender, { path: '/profile', ...CLIPBOARD });
  await choose(own, 'Friends');
  await button(own, 'Invite a friend').click();
  await expect(text(own, 'Link copied')).toBeVisible();
  const path = await copied(own);

  const page = await open(undefined, { path });
  await expect(button(page, 'Continue')).toBeVisible();
  expect(await page.content()).not.toContain('Test Sender');
  await signIn(page, guest);
  await button(page, 'Add Test Sender').click();
  await expect(button(page, 'Withdraw Test Sender')).toBeVisible();
  expect((await sender.get('/friends')).friends).toEqual([]);
  await button(own, 'Accept Test Guest').click();
  await expect(button(page, 'Remove Test Sender')).toBeVisible();

  await own.goto(path);
  await expect(text(own, 'This is your own link')).toBeVisible();
  await sender.post(`/blocks/${guest.id}`);
  await expect(text(page, 'This invitation is no longer available')).toBeVisible();
});

test('the poster fills the screen on a tap', async ({ site, open }) => {
  const page = await open(await site.member(), { path: `/nights/${(await site.publish()).id}` });
  await button(page, 'Enlarge the poster').click();
  const poster = page.getByRole('dialog').getByAltText('Poster of Test night');
  await expect.poll(async () => (await poster.boundingBox()).height).toBeGreaterThan(700);
  await confirm(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('with an operator', () => {
  test.use({ serverSettings: { OPERATOR_NAME: 'Test Association' } });

  test('the terms open from Welcome, onboarding needs them accepted, and it can delete the account', async ({
    site,
    open,
  }) => {
    const welcome = await open();
    const [terms] = await Promise.all([welcome.context().waitForEvent('page'), link(welcome, 'Terms').click()]);
    await expect(text(terms, 'What may not be posted')).toBeVisible();
    await expect(text(terms, 'Test Association')).toBeVisible();

    const account = await site.account();
    const page = await open(account);
    await fillAboutYou(page, ['1', '2', '2003']);
    await page.getByRole('switch', { name: 'I accept the terms' }).uncheck();
    await button(page, 'Continue').click();
    await expect(text(page, 'Accept the terms to continue')).toBeVisible();
    await expect(field(page, 'Display name')).toHaveValue('New Person');
    expect((await account.get('/me')).onboarded).toBe(false);

    await button(page, 'Delete my account').click();
    await confirm(page, 'Delete');
    await expect(text(page, 'Your account was deleted')).toBeVisible();
    expect((await account.send('GET', '/me')).status).toBe(401);
  });
});
