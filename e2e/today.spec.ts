import { COIMBRA, kmNorthOf, PONTA_DELGADA, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, cards, expectToday, openHostedPage, pickCity, submitHostedForm, text, toggle } from './support/screen';

const isListCall = (url) => /\/api\/v1\/(today|nights\?)/.test(url);

/** The browser never answers a request for the position, until `window.deliverFix` is called. */
const withholdFix = (page) =>
  page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (deliver) =>
      (window.deliverFix = ({ lat, lng }) => deliver({ coords: { latitude: lat, longitude: lng } }));
  });

test('one list call, with a rounded position, draws four cards on the first screen', async ({ site, open }) => {
  await site.publish({ title: 'Running', startAt: '2027-01-14T19:30' });
  for (let km = 1; km <= 4; km++) await site.publish({ title: `At ${km} km`, ...kmNorthOf(COIMBRA, km) });
  site.setClock('2027-01-14T20:00Z');
  const calls = [];
  const page = await open(await site.member({ locationEnabled: true, university: 'UC' }), {
    at: { lat: 40.20941, lng: -8.41977 },
    prepare: (blank) =>
      blank.on('request', (request) => isListCall(request.url()) && calls.push(new URL(request.url()).search)),
  });
  await expectToday(page, ['Now', 'Running', 'Tonight', 'At 1 km', 'At 2 km', 'At 3 km', 'At 4 km']);
  await expect(cards(page).nth(3)).toBeInViewport({ ratio: 1 });
  expect(calls).toEqual(['?lat=40.209&lng=-8.42']);
});

test('nights move between sections as time passes', async ({ site, open }) => {
  await site.publish({ title: 'Short', startAt: '2027-01-14T19:30', endAt: '2027-01-14T19:45' });
  await site.publish({ title: 'Saturday', startAt: '2027-01-16T23:00' });
  const page = await open(await site.member());
  await expect(cards(page)).toContainText([/19:30 · in (29|30) min/, 'Sat 23:00']);
  await site.wait(page, 31 * 60);
  await expectToday(page, ['Now', 'Short', 'Tonight', 'Weekend', 'Saturday']);
  site.setClock('2027-01-16T00:01Z');
  await page.clock.setSystemTime(site.now());
  await expectToday(page, ['Tonight', 'Saturday']);
});

test('chips filter, far nights and a long Now fold, and long sections page', async ({ site, open }) => {
  site.host = await site.moderator();
  for (let at = 1; at <= 4; at++)
    await site.publish({ title: `Now ${at}`, type: 'samba', startAt: `2027-01-14T19:1${at}` });
  await site.publish({ title: 'Azores', type: 'samba', ...PONTA_DELGADA });
  for (let at = 1; at <= 33; at++)
    await site.publish({
      title: `Saturday ${at}`,
      type: 'concert',
      ...kmNorthOf(COIMBRA, at),
      startAt: '2027-01-16T22:00',
    });
  site.setClock('2027-01-14T20:00Z');
  const page = await open(await site.member({ locationEnabled: true }), { at: COIMBRA });

  await toggle(page, 'Samba');
  await expectToday(page, ['Now', 'Now 1', 'Now 2', 'Now 3', 'Tonight']);
  await expect(page.getByRole('checkbox', { name: 'My university' })).toBeHidden();
  await button(page, /More on now \(1\)/).click();
  await button(page, /Further away \(1\)/).click();
  await expect(cards(page).nth(4)).toContainText(/23:00 \(Azores time\).*Ponta Delgada/);

  await toggle(page, 'Samba');
  await toggle(page, 'Concert');
  const scrollTo = (target) =>
    expect(async () => {
      await page.getByTestId('today-list').evaluate((list) => list.scrollBy(0, 700));
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
  await scrollTo(button(page, 'Show more, Weekend'));
  await button(page, 'Show more, Weekend').click();
  await scrollTo(text(page, 'Saturday 33'));
});

test('a move reorders the list, and the saved city follows', async ({ site, open }) => {
  await site.publish({ title: 'In Coimbra' });
  await site.publish({ title: 'In Porto', ...PORTO });
  const student = await site.member({ locationEnabled: true });
  const page = await open(student, { at: COIMBRA });
  await expectToday(page, ['Tonight', 'In Coimbra']);
  await page.context().setGeolocation({ latitude: PORTO.lat, longitude: PORTO.lng });
  await page.clock.fastForward('01:01');
  await expectToday(page, ['Tonight', 'In Porto']);
  await expect(button(page, 'Change place: Near you · Porto')).toBeVisible();
  await expect.poll(async () => (await student.get('/me')).cityId).toBe(site.cities.Porto);
});

test('without a fix the saved city shows, and a late fix does not undo a choice', async ({ site, open }) => {
  await site.publish({ title: 'In Coimbra' });
  await site.publish({ title: 'In Porto', ...PORTO });
  const student = await site.member({ locationEnabled: true });
  const page = await open(student, { at: COIMBRA, prepare: withholdFix });
  await expect(text(page, 'Finding your location')).toBeVisible();
  await expectToday(page, ['Tonight', 'In Coimbra']);
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Your location could not be found')).toBeVisible();
  await expect(cards(page)).not.toContainText(/\d k?m/);

  await button(page, /Change place/).click();
  await pickCity(page, 'Porto');
  await page.evaluate((point) => window.deliverFix(point), COIMBRA);
  await expectToday(page, ['Tonight', 'In Porto']);
  await expect.poll(() => student.get('/me')).toMatchObject({ locationEnabled: false, cityId: site.cities.Porto });
});

test('without a fix or a saved city the picker opens, and a late fix closes it', async ({ site, open }) => {
  await site.publish();
  const page = await open(await site.member({ locationEnabled: true, city: null }), {
    at: COIMBRA,
    prepare: withholdFix,
  });
  await expect(text(page, 'Finding your location')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate((point) => window.deliverFix(point), kmNorthOf(COIMBRA, 5));
  await expect(cards(page)).toContainText('5.0 km');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('someone abroad sees the nearest nights, and someone with nothing near is told so', async ({ site, open }) => {
  await site.publish({ title: 'In Porto', ...PORTO });
  const abroad = await open(await site.member({ locationEnabled: true }), { at: { lat: 40.417, lng: -3.704 } });
  await expect(text(abroad, 'Nothing within 50 km of you')).toBeVisible();
  await expect(cards(abroad)).toContainText(/42\d km.*Porto/);
  const inFaro = await open(await site.member({ locationEnabled: true }), { at: { lat: 37.02, lng: -7.93 } });
  await expect(text(inFaro, 'Nothing listed yet in Faro')).toBeVisible();
  await expect(button(inFaro, /Further away/)).toBeVisible();
});

test('a failed load offers Retry, and never the empty message', async ({ site, open }) => {
  const page = await open(await site.member(), {
    prepare: (blank) => blank.route('**/today?*', (route) => route.fulfill({ status: 500, json: {} }), { times: 1 }),
  });
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, 'Nothing listed')).toBeHidden();
  await button(page, 'Retry').click();
  await expect(text(page, 'Nothing listed yet in Coimbra')).toBeVisible();
});

for (const popups of ['allowed', 'blocked']) {
  test(`a night's link survives sign-in and a reload, with pop-ups ${popups}`, async ({ site, open }) => {
    const { id } = await site.publish({ title: '<b>Linked</b> {{night}}' });
    const { username } = await site.member();
    const page = await open(undefined, { path: `/nights/${id}` });
    await page.getByRole('link', { name: 'Sign in to see who is going' }).click();
    await expect(button(page, 'Continue')).toBeVisible();
    if (popups === 'blocked') {
      await page.evaluate(() => (window.open = () => null));
      await button(page, 'Continue').click();
    }
    await submitHostedForm(popups === 'blocked' ? page : await openHostedPage(page), 'Sign in', username);
    await expect(page.getByRole('heading', { name: '<b>Linked</b> {{night}}' })).toBeVisible();
    await page.reload();
    await button(page, 'Back').click();
    await expect(cards(page)).toHaveCount(1);
  });
}
