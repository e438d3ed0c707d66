import { samplePoster } from '../backend/demo/sample-poster';
import { PONTA_DELGADA } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, choose, field, openTab, text } from './support/screen';

test('nights at one venue share a pin, whose sheet leads to each night and to directions', async ({ site, open }) => {
  await site.publish({ title: 'First', venueName: 'Café & Cª', ...PONTA_DELGADA });
  await site.publish({ title: 'Second', venueName: 'Café & Cª', ...PONTA_DELGADA, startAt: '2027-03-01T22:00' });
  const page = await open(await site.member(), { path: '/map' });
  await choose(page, 'Azores');
  await button(page, 'Café & Cª, 2 nights').click();
  await expect(text(page, '2 nights here')).toBeVisible();
  await page.evaluate(() => (window.open = (url) => void (window.opened = String(url))));
  await button(page, /Directions/)
    .first()
    .click();
  expect(await page.evaluate(() => window.opened)).toContain(
    'daddr=37.7392,-25.6622&ll=37.7392,-25.6622&q=Caf%C3%A9%20%26%20C%C2%AA',
  );
  await button(page, 'Details, Second').click();
  await expect(text(page, 'Mon 1 Mar, 22:00 – 04:00 (Azores time)')).toBeVisible();
  await expect(page.getByTestId('mini-map')).toBeVisible();
});

test.describe('with a Mapbox token', () => {
  test.use({ serverSettings: { MAPBOX_TOKEN: 'pk.test' } });

  test('failing tiles give a list, working ones a map, and pins are there offline', async ({ site, open }) => {
    await site.publish({ title: 'Pinned night' });
    // Tile requests are answered in the browser; none leaves it.
    let tile;
    const page = await open(await site.member(), {
      path: '/map',
      prepare: (blank) =>
        blank.route(/api\.mapbox\.com/, (route) => (tile ? route.fulfill({ body: tile }) : route.abort())),
    });
    await expect(text(page, 'shown as a list')).toBeVisible();
    await expect(button(page, 'Details, Pinned night')).toBeVisible();
    tile = await samplePoster(0);
    await button(page, 'Retry').click();
    await expect(page.locator('.leaflet-tile-loaded').first()).toHaveAttribute('src', /access_token=pk\.test/);

    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith(':pins')));
    await page.route('**/api/v1/**', (route) => route.abort());
    await page.reload();
    await expect(text(page, 'Offline')).toBeVisible();
    await expect(button(page, 'Test venue, 1 night')).toBeVisible();
  });
});

test('Profile changes the name, university, alerts and language, and they stay', async ({ site, open }) => {
  const person = await site.member({ university: 'UC' });
  const page = await open(person, { path: '/profile' });
  await field(page, 'Display name').fill('Renamed Person');
  await button(page, 'Save name').click();
  await button(page, 'University, Universidade de Coimbra').click();
  await field(page, 'University').fill('evora');
  await button(page, /Universidade de Évora/).click();
  await page.getByRole('switch', { name: 'Friends going to a night' }).click();
  await expect
    .poll(() => person.get('/me'))
    .toMatchObject({
      displayName: 'Renamed Person',
      universityId: site.universities.UÉvora,
      alerts: { friend_going: false },
    });
  await choose(page, 'Português');
  await page.reload();
  await openTab(page, 'Hoje');
  await expect(text(page, 'Ainda não há nada em Coimbra')).toBeVisible();
});
