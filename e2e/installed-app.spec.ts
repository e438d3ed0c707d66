import { test as base, expect } from './support/fixtures';
import { proxyWithReleases } from './support/releases';
import { button, cards, field, goingSwitch, openTab, text } from './support/screen';

const test = base.extend({
  /** The app on Today, once its service worker has every file. */
  installed: async ({ site, open }, use) => {
    const night = await site.publish();
    const proxy = await proxyWithReleases(site.url);
    const localStorage = [{ name: 'session-token', value: (await site.member()).token }];
    const storageState = { cookies: [], origins: [{ origin: proxy.url, localStorage }] };
    const page = await open(undefined, { baseURL: proxy.url, storageState, serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use({ page, proxy, night });
    proxy.close();
  },
});

const title = (page) => page.getByRole('heading', { level: 1 }).filter({ visible: true });
const keptPaths = (page) =>
  page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return all.flat().map(({ url }) => new URL(url).pathname);
  });
const keptEntry = async (page) =>
  (await keptPaths(page)).filter((path) => path.includes('/index-')).map((path) => path.slice(-5));

async function goOffline(page, proxy) {
  proxy.online = false;
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('it can be installed, keeps nothing of the API, and reopens with no network', async ({ installed }) => {
  const { page, proxy, night } = installed;
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await page.reload();
  await expect(cards(page)).toHaveCount(1);
  expect((await keptPaths(page)).filter((path) => !/^\/(_expo|assets|icons|index)/.test(path))).toEqual([]);

  await goOffline(page, proxy);
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(cards(page)).toHaveText([/Test night/]);
  await openTab(page, 'Profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goto(`/nights/${night.id}`);
  await expect(goingSwitch(page)).toBeDisabled();
});

test('a new release shows on the very next opening, and then offline too', async ({ installed: { page, proxy } }) => {
  await expect(title(page)).toHaveText('Today 1');
  proxy.release = 2;
  await page.reload();
  await expect(title(page)).toHaveText('Today 2');
  await expect.poll(() => keptEntry(page)).toEqual(['02.js']);

  await goOffline(page, proxy);
  await page.reload();
  await expect(title(page)).toHaveText('Today 2');
  await expect(cards(page)).toHaveCount(1);
});

test('an app left open keeps what is being typed, and takes the release at its next move', async ({ installed }) => {
  const { page, proxy } = installed;
  await openTab(page, 'Profile');
  await field(page, 'Display name').fill('Half typed');
  proxy.release = 2;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => keptEntry(page)).toEqual(['02.js']);
  await expect(field(page, 'Display name')).toHaveValue('Half typed');

  await openTab(page, 'Today');
  await expect(title(page)).toHaveText('Today 2');
});

test('a screen whose bundle went with the old release loads the new one', async ({ site, open }) => {
  const proxy = await proxyWithReleases(site.url);
  const localStorage = [{ name: 'session-token', value: (await site.account()).token }];
  const storageState = { cookies: [], origins: [{ origin: proxy.url, localStorage }] };
  const prepare = (blank) => blank.route('**/api/v1/me', (route) => ((proxy.release = 2), route.continue()));
  const page = await open(undefined, { baseURL: proxy.url, storageState, prepare });
  await expect(field(page, 'Display name')).toBeVisible();
  proxy.close();
});

test('while its script is on the way, the page shows the name and fetches the language', async ({ open }) => {
  const page = await open();
  await page.route('**/index-*.js', () => {});
  await Promise.all([page.waitForRequest('**/en-*.js'), page.reload({ waitUntil: 'commit' })]);
  await expect(text(page, 'Nightlife Guide')).toBeVisible();
});
