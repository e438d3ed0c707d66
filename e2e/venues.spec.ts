import { expect, test } from './support/fixtures';
import { button, field, text } from './support/screen';

test('picking a venue fills its name unless one was typed, and its point can be moved on the map', async ({
  site,
  open,
}) => {
  const { id } = await site.publish({ status: 'draft' });
  const page = await open(site.host, { path: `/editor/${id}` });
  async function pick(typed, result) {
    await field(page, 'Address').fill(typed);
    await button(page, result).first().click();
  }
  await pick('Sala 2 do Teatro Garcia de Resende', /^Teatro Garcia de Resende/);
  await expect(field(page, 'Venue name')).toHaveValue('Teatro Garcia de Resende');
  await expect(field(page, 'Address')).toHaveValue('Évora');
  await expect(text(page, 'Évora, at Teatro Garcia de Resende')).toBeVisible();

  await field(page, 'Venue name').fill('Typed name');
  await pick('tagv', /^Teatro Académico Gil Vicente/);
  await expect(field(page, 'Venue name')).toHaveValue('Typed name');
  await expect(text(page, '40.20929, -8.42058')).toBeVisible();

  const map = page.getByTestId('mini-map');
  await map.click({ position: { x: 60, y: 60 } });
  await expect(text(page, /^Coimbra, \d+0 m from /)).toBeVisible();
  const pin = await map.locator('.map-mark').boundingBox();
  await page.mouse.move(pin.x + 22, pin.y + 22);
  await page.mouse.down();
  await page.mouse.move(pin.x + 22, pin.y + 150, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Save draft').click();
  await expect(text(page, 'Saved', { exact: true })).toBeVisible();
  const { lat, lng, venueName } = await site.host.get(`/nights/${id}`);
  expect([venueName, lat < 40.2085 && lat > 40.205, lng < -8.422 && lng > -8.427]).toEqual(['Typed name', true, true]);
});

test('a link without a point says so, and one with a marker gives the marker', async ({ site, open }) => {
  const page = await open(await site.organizer(), { path: '/editor' });
  await field(page, 'Address').fill('https://maps.app.goo.gl/AbC123');
  await expect(text(page, 'Short links never do')).toBeVisible();
  await field(page, 'Address').fill('https://www.google.com/maps/dir/Porto/Sala/@40.7,-8.5,9z');
  await expect(text(page, 'link of a route')).toBeVisible();
  await field(page, 'Address').fill('https://www.google.com/maps/search/?api=1&query=40.2033,-8.4301');
  await button(page, /Use these coordinates/).click();
  await expect(text(page, /^Coimbra, \d+ m from /)).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('');
});
