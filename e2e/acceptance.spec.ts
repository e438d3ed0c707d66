import { COIMBRA, kmNorthOf, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import {
  button,
  cards,
  choose,
  expectToday,
  field,
  fillAboutYou,
  goingSwitch,
  openTab,
  pickCity,
  signUp,
  text,
} from './support/screen';

test('1. Under-age refusal', async ({ site, open }) => {
  const page = await open();
  await signUp(page, 'too-young');
  await fillAboutYou(page, ['14', '1', '2012']);
  await button(page, 'Continue').click();
  await expect(text(page, 'You must be 16 or older to use this app')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Where to tonight?')).toBeVisible();
  expect((await site.submit('sign-in', { username: 'too-young' })).status).toBe(401);
});

test('2. Location ordering', async ({ site, open }) => {
  await site.publish({ title: 'Twenty away', ...kmNorthOf(COIMBRA, 20), startAt: '2027-01-14T21:00' });
  await site.publish({ title: 'Two away', ...kmNorthOf(COIMBRA, 2) });
  const page = await open(undefined, { at: COIMBRA });
  await signUp(page, 'new-student');
  await fillAboutYou(page, ['3', '03', '2005']);
  await field(page, 'University (optional)').fill('  univ COIMBRA');
  await button(page, /Universidade de Coimbra/).click();
  await button(page, 'Continue').click();
  await button(page, 'Use my location').click();
  await expectToday(page, ['Tonight', 'Two away', 'Twenty away']);
  await expect(cards(page)).toContainText([/23:00.*2\.0 km.*Nobody is going yet/, /20 km/]);
});

test('3. City fallback', async ({ site, open }) => {
  await site.publish({ title: 'In Coimbra' });
  await site.publish({ title: 'In Porto', ...PORTO });
  const page = await open(await site.member({ city: null }));
  await button(page, 'Use my location').click();
  await expect(page.getByRole('dialog')).toContainText('Location was not allowed');
  await pickCity(page, 'Coimbra');
  await expectToday(page, ['Tonight', 'In Coimbra']);
  await expect(cards(page)).not.toContainText(/\d k?m/);
});

test('4. Friend names only', async ({ site, open }) => {
  const [a, b, c] = await Promise.all(['Person A', 'Person B', 'Person C'].map((name) => site.member({ name })));
  const night = await site.publish();
  await Promise.all([a.befriend(b), b.go(night), c.go(night)]);
  const page = await open(a);
  await expect(cards(page)).toContainText(/2 going.*Person$/);
  await cards(page).click();
  await expect(text(page, 'Person B')).toBeVisible();
  await expect(text(page, '2 going')).toBeVisible();
  expect(await page.content()).not.toContain('Person C');
});

test('5. University count', async ({ site, open }) => {
  const night = await site.publish();
  for (const university of ['UC', 'UC', 'UP']) await (await site.member({ university })).go(night);
  const page = await open(await site.member({ university: 'UC' }), { path: `/nights/${night.id}` });
  await expect(text(page, '3 going')).toBeVisible();
  await expect(text(page, '2 from your university')).toBeVisible();
});

test('6. University targeting', async ({ site, open }) => {
  await site.publish({ title: 'For everyone', venueName: 'Open venue' });
  await site.publish({
    title: 'For UC only',
    venueName: 'Limited venue',
    ...kmNorthOf(COIMBRA, 3),
    universityIds: [site.universities.UC],
    startAt: '2027-01-14T23:30',
  });
  for (const [university, titles] of [
    ['UP', ['For everyone']],
    ['UC', ['For everyone', 'For UC only']],
  ]) {
    const page = await open(await site.member({ university }));
    await expectToday(page, ['Tonight', ...titles]);
    await openTab(page, 'Map');
    await expect(button(page, /venue, 1 night/)).toHaveCount(titles.length);
    await expect(button(page, /Limited venue/)).toHaveCount(titles.length - 1);
  }
});

test('7. Level rule', async ({ site, open }) => {
  const student = await site.member();
  for (const hour of [20, 21, 22]) await student.go(await site.publish({ startAt: `2027-01-14T${hour}:00` }));
  site.setClock('2027-01-15T19:00Z');
  await site.publish({ startAt: '2027-01-15T23:00' });
  const page = await open(student);

  async function tapGoing(attendees) {
    await openTab(page, 'Today');
    await cards(page).click();
    await Promise.all([page.waitForResponse(/\/going/), goingSwitch(page).click()]);
    await expect(text(page, attendees ? '1 going' : 'Nobody is going yet')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Profile');
    await expect(text(page, 'Level 2', { exact: true })).toBeVisible();
    await expect(text(page, '3 nights attended')).toBeVisible();
  }
  for (const attendees of [1, 0, 1]) await tapGoing(attendees);

  site.setClock('2027-01-16T05:00Z');
  await openTab(page, 'Today');
  await openTab(page, 'Profile');
  await expect(text(page, 'Level 3', { exact: true })).toBeVisible();
});

test('8. Weekly night', async ({ site, open }) => {
  await site.publish({ title: 'Thursdays', weekly: true });
  site.setClock('2027-01-21T15:00Z');
  const page = await open(await site.member());
  await expectToday(page, ['Tonight', 'Thursdays', 'Coming up', 'Thu 28 Jan', 'Thursdays']);
  await expect(cards(page).first()).toContainText('23:00 · every Thursday');
  await cards(page).first().click();
  await expect(text(page, 'Thu 21 Jan, 23:00 – 05:00')).toBeVisible();
  await expect(text(page, 'every Thursday')).toBeVisible();
});

test('9. Artist alert', async ({ site, open }) => {
  await site.publish({ title: 'Elsewhere', lineup: [{ name: 'Artista Zé' }, { name: 'Someone else' }] });
  const page = await open(await site.member({ city: 'Porto', pushToken: 'phone-in-porto' }));
  await openTab(page, 'Artists');
  await field(page, 'Search artists').fill('ZE');
  await expect(text(page, 'Someone else')).toBeHidden();
  await button(page, 'Follow Artista Zé').click();
  await expect(button(page, 'Following Artista Zé')).toBeVisible();

  const night = await site.publish({ title: 'Zé in Porto', ...PORTO, lineup: [{ name: 'artista ze' }] });
  await expect.poll(site.pushes).toEqual([
    {
      token: 'phone-in-porto',
      kind: 'artist_nearby',
      nightId: night.id,
      occurrenceDate: expect.stringMatching(/^2027-01-1[45]$/),
    },
  ]);
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('nightlife:push', { detail })), site.pushes()[0]);
  await expect(page.getByRole('heading', { name: 'Zé in Porto' })).toBeVisible();
  await button(page, 'Artista Zé').click();
  await expect(cards(page)).toContainText(['Zé in Porto', 'Elsewhere']);
  expect(site.pushes()).toHaveLength(1);
});

test('10. Offline', async ({ site, open }) => {
  await site.publish({ title: 'Kept night' });
  const page = await open(await site.member());
  await expectToday(page, ['Tonight', 'Kept night']);
  await page.context().setOffline(true);
  await expect(text(page, 'Offline · updated just now')).toBeVisible();
  await cards(page).click();
  await expect(page.getByRole('heading', { name: 'Kept night' })).toBeVisible();
  await expect(goingSwitch(page)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(goingSwitch(page)).toBeEnabled();
  await expect(text(page, 'Offline')).toBeHidden();
});

test('11. Organizer edit', async ({ site, open }) => {
  const night = await site.publish({ title: 'Moving night', endAt: '2027-01-15T03:00' });
  const student = await site.member({ pushToken: 'attendee-phone' });
  await student.go(night);

  const editor = await open(site.host, { path: '/profile' });
  await button(editor, 'My Nights').click();
  await cards(editor).click();
  await expect(field(editor, 'Start')).toHaveValue('2027-01-14T23:00');
  await field(editor, 'Start').fill('2027-01-15T01:00');
  await button(editor, 'Save changes').click();
  await expect(cards(editor)).toContainText(/Fri 15 Jan, 01:00.*1 going/);

  await expect.poll(site.pushes).toEqual([
    {
      token: 'attendee-phone',
      kind: 'night_changed',
      nightId: night.id,
      occurrenceDate: expect.stringMatching(/^2027-01-1[45]$/),
    },
  ]);
  const page = await open(student, { path: '/profile' });
  await choose(page, 'Alerts');
  await button(page, /It has a new time, Fri 15 Jan, 01:00/).click();
  await expect(text(page, 'Fri 15 Jan, 01:00 – 05:00')).toBeVisible();
  await expect(goingSwitch(page)).toBeChecked();
});

test('12. Empty start', async ({ site, open }) => {
  const page = await open(await site.member({ city: null }));
  await pickCity(page, 'Évora');
  await expect(text(page, 'Nothing listed yet in Évora — check the map or change city.')).toBeVisible();
});
