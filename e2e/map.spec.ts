import { samplePoster } from '../backend/demo/sample-poster';
import { COIMBRA, kmNorthOf, LISBOA, PONTA_DELGADA, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, cards, choose, goingSwitch, openTab, text, toggle } from './support/screen';

const marks = (page) => page.locator('.map-mark [role=img]');
const expectMarks = (page, labels) =>
  expect.poll(() => marks(page).evaluateAll((all) => all.map((mark) => mark.ariaLabel).sort())).toEqual(labels);

test("nights at one venue share a pin, whose sheet has Today's cards, Details and Directions", async ({
  site,
  open,
}) => {
  const venue = { venueName: '<b>Café</b> & Cª', ...PONTA_DELGADA };
  const first = await site.publish({ title: 'First', weekly: true, ...venue });
  await site.publish({ title: 'Second', ...venue, startAt: '2027-03-01T22:00' });
  const [person, friend] = [await site.member({ locationEnabled: true }), await site.member({ name: 'Ana Teste' })];
  await person.befriend(friend);
  await friend.go(first);

  const page = await open(person, { path: '/map', at: kmNorthOf(PONTA_DELGADA, 2) });
  await expect(page.getByRole('radio', { name: 'Near you' })).toBeChecked();
  await button(page, '<b>Café</b> & Cª, 2 nights').click();
  await expect(cards(page)).toHaveText([
    /First.*every Thursday.*2\.0 km.*Ponta Delgada.*1 going.*Ana/,
    /Second.*Nobody is going/,
  ]);
  await site.host.go(first);
  await expect(cards(page).first()).toContainText('2 going');

  await page.evaluate(() => (window.open = (url) => void (window.opened = String(url))));
  await button(page, /Directions/)
    .first()
    .click();
  expect(await page.evaluate(() => window.opened)).toContain('ll=37.7392,-25.6622&q=%3Cb%3ECaf%C3%A9');
  await button(page, 'Details, Second').click();
  await expect(text(page, 'Mon 1 Mar, 22:00 – 04:00 (Azores time)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '2 nights here')).toBeVisible();
  await choose(page, 'Madeira');
  await expect(text(page, '2 nights here')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Madeira' })).toBeChecked();
  await button(page, 'Zoom out').click();
  await expect(page.getByRole('radio', { name: 'Madeira' })).not.toBeChecked();
});

test("it opens on the whole country when no night is near, a bubble parts on a tap, and Today's chips apply", async ({
  site,
  open,
}) => {
  await site.publish({ venueName: 'Tonight', ...PORTO, type: 'samba' });
  const saturday = await site.publish({ venueName: 'Saturday', ...kmNorthOf(PORTO, 1), startAt: '2027-01-16T23:00' });
  const march = await site.publish({ venueName: 'March', ...PONTA_DELGADA, startAt: '2027-03-01T23:00' });
  const [person, friend] = await site.members(2);
  await person.befriend(friend);
  await Promise.all([friend.go(march), person.go(saturday)]);

  const page = await open(person, { path: '/map' });
  await expect(page.getByRole('radio', { name: 'Whole country' })).toBeChecked();
  await expectMarks(page, ['2 nights, zoom in', 'March, 1 night']);
  for (const [tap, undo, label] of [
    [() => choose(page, 'Tonight'), () => choose(page, 'All'), 'Tonight'],
    [() => choose(page, 'Weekend'), () => choose(page, 'All'), 'Saturday'],
    ...[
      ["I'm going", 'Saturday'],
      ['Friends going', 'March'],
      ['Samba', 'Tonight'],
    ].map(([chip, venue]) => [() => toggle(page, chip), () => toggle(page, chip), venue]),
  ]) {
    await tap();
    await expectMarks(page, [`${label}, 1 night`]);
    await undo();
  }
  await toggle(page, 'Bonfire');
  await button(page, 'Clear filters').click();
  await button(page, '2 nights, zoom in').press('Enter');
  await expectMarks(page, ['Saturday, 1 night', 'Tonight, 1 night']);
});

test('a map left open follows a deletion, a limit and a new night, and offline drops the nights that end', async ({
  site,
  open,
}) => {
  const [deleted, limited] = [await site.publish({ title: 'Deleted' }), await site.publish({ title: 'Limited' })];
  await site.publish({ title: 'Ending', startAt: '2027-01-14T23:10' });
  const page = await open(await site.member(), { path: '/map' });
  await button(page, /3 nights$/).click();
  await expect(cards(page)).toHaveCount(3);

  await site.host.delete(`/nights/${deleted.id}`);
  await site.host.patch(`/nights/${limited.id}`, { universityIds: [site.universities.UP] });
  await site.publish({ venueName: 'New', ...kmNorthOf(COIMBRA, 0.3), startAt: '2027-01-16T23:00' });
  await site.wait(page, 61);
  await expect(cards(page)).toHaveText([/Ending/]);
  await expect(marks(page)).toHaveCount(2);

  await page.route('**/api/v1/**', (route) => route.abort());
  await site.wait(page, 24 * 3600);
  await expectMarks(page, ['New, 1 night']);
  await expect(cards(page)).toHaveCount(0);
  await expect(text(page, /^Offline/)).toBeVisible();
});

test('without tiles, names never cover each other or a pin, and a mini map shows surroundings or is left out', async ({
  site,
  open,
}) => {
  for (const km of [0.3, 0.8, 3]) await site.publish(kmNorthOf(PORTO, km));
  const inTown = await site.publish(PORTO);
  const remote = await site.publish({ lat: 37.6, lng: -7.9 });
  const page = await open(await site.member({ city: 'Porto' }), { path: '/map' });
  const overlaps = () =>
    page.locator('.map-name, .map-mark span, .leaflet-control').evaluateAll((all) => {
      const touch = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      const names = all.filter((one) => one.matches('.map-name'));
      const covered = (name) =>
        name.scrollWidth > name.clientWidth + 1 ||
        all.some((other) => other !== name && touch(name.getBoundingClientRect(), other.getBoundingClientRect()));
      return names.filter(covered).map((name) => name.textContent);
    });
  for (const [region, name] of [
    ['Porto', 'Paranhos'],
    ['Mainland', 'Coimbra'],
    ['Azores', 'Ponta Delgada'],
  ]) {
    await choose(page, region);
    await expect(page.locator('.map-name').getByText(name, { exact: true })).toBeVisible();
    expect(await overlaps()).toEqual([]);
  }

  await page.goto(`/nights/${inTown.id}`);
  await expect(page.getByTestId('mini-map').locator('.map-name.spot').first()).toBeVisible();
  expect(await overlaps()).toEqual([]);
  await page.goto(`/nights/${remote.id}`);
  await expect(button(page, 'Directions')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByTestId('mini-map')).toHaveCount(0);
});

test('someone who used only Today has the pins offline, with their age, and opens a night from one', async ({
  site,
  open,
}) => {
  await site.publish({ title: 'Far night', venueName: 'Far venue', ...LISBOA });
  const page = await open(await site.member());
  await page.waitForResponse('**/nights/pins?');
  const [refresh] = await Promise.all([page.waitForResponse('**/nights/pins?'), site.wait(page, 600)]);
  expect(refresh.status()).toBe(304);
  await page.waitForTimeout(1000);

  await page.route('**/api/v1/**', (route) => route.abort());
  await site.wait(page, 2 * 3600 + 60);
  await page.reload();
  await openTab(page, 'Map');
  await expect(text(page, 'Offline · updated 2 h ago')).toBeVisible();
  await button(page, 'Far venue, 1 night').click();
  await expect(cards(page)).not.toContainText('going');
  await button(page, 'Details, Far night').click();
  await expect(text(page, 'Thu 14 Jan, 23:00 – 05:00')).toBeVisible();
  await expect(goingSwitch(page)).toBeDisabled();
  await expect(text(page, 'Nobody is going')).toHaveCount(0);
});

test.describe('with a Mapbox token', () => {
  test.use({ serverSettings: { MAPBOX_TOKEN: 'pk.test' } });

  test('no tile in time gives a list, and some tiles give a map with the logo and credits', async ({ site, open }) => {
    await site.publish({ title: 'Pinned night', ...COIMBRA });
    // Tile requests are answered in the browser; none leaves it.
    let [tile, asked] = [undefined, 0];
    const prepare = (blank) =>
      blank.route(/api\.mapbox\.com/, (route) => (tile && asked++ % 2 ? route.fulfill({ body: tile }) : route.abort()));
    const page = await open(await site.member(), { path: '/map', prepare });
    await expect(marks(page)).toBeVisible();
    await site.wait(page, 10);
    await expect(text(page, 'shown as a list')).toBeVisible();
    await expect(button(page, 'Details, Pinned night')).toBeVisible();

    tile = await samplePoster(0);
    await button(page, 'Retry').click();
    await expect(page.locator('.leaflet-tile-loaded').first()).toHaveAttribute('src', /access_token=pk\.test/);
    await site.wait(page, 20);
    await expect(page.getByRole('link', { name: 'Improve this map' })).toBeVisible();
    await expect.poll(() => page.getByAltText('Mapbox').evaluate((logo) => logo.naturalWidth)).toBe(88);
  });
});
