import { COIMBRA, LISBOA, PORTO } from '../backend/testing/client';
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
  text,
  toggle,
} from './support/screen';

test('on a quiet Tuesday, Today shows what is coming and which friends are going', async ({ site, open }) => {
  site.setClock('2027-01-12T12:00Z');
  const wednesday = await site.publish({ title: 'Wednesday', startAt: '2027-01-13T23:00' });
  await site.publish({ title: 'Next week', startAt: '2027-01-19T23:00' });
  const student = await site.member();
  for (const name of ['Ana Silva', 'Ana Costa', 'Ana Reis', 'Ana Luz']) {
    const friend = await site.member({ name });
    await student.befriend(friend);
    await friend.go(wednesday);
  }
  const page = await open(student);
  await expectToday(page, ['Tonight', 'Coming up', 'Tomorrow · Wed 13 Jan', 'Wednesday', 'Tue 19 Jan', 'Next week']);
  await expect(cards(page).first()).toContainText('Ana, Ana and 2 more');
  await expect(text(page, 'Nothing listed yet')).toBeHidden();
  await toggle(page, 'Friends going');
  await expectToday(page, ['Coming up', 'Tomorrow · Wed 13 Jan', 'Wednesday']);
});

test('search finds a night in another city, and "I\'m going" then lists it, offline too', async ({ site, open }) => {
  await site.publish({ title: 'Here' });
  await site.publish({ title: 'Noite Branca', ...PORTO, startAt: '2027-02-05T22:00', lineup: [{ name: 'MØ' }] });
  const page = await open(await site.member());
  await toggle(page, "I'm going");
  await expect(text(page, "You aren't going anywhere yet")).toBeVisible();
  await button(page, 'Search nights').click();
  await field(page, 'Search all of Portugal').fill('nothing like it');
  await expect(text(page, 'Nothing matches that')).toBeVisible();
  await field(page, 'Search all of Portugal').fill('mo porto');
  await cards(page)
    .filter({ hasText: /Fri 5 Feb, 22:00.*Porto/ })
    .click();
  await goingSwitch(page).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Noite Branca');

  await page.route('**/api/v1/**', (route) => route.abort());
  await page.goto('/');
  await toggle(page, "I'm going");
  await expectToday(page, ['Coming up', 'Fri 5 Feb', 'Noite Branca']);
  await expect(cards(page)).toContainText(/Porto.*1 going.*You're going/);
});

test('the chips keep to one row on a wide screen, where arrows reach the last', async ({ site, open }) => {
  const page = await open(await site.member({ university: 'UC' }), { viewport: { width: 1280, height: 800 } });
  await expect(page.getByRole('checkbox')).toHaveCount(17);
  const tops = await page
    .getByRole('checkbox')
    .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().top));
  expect(new Set(tops).size).toBe(1);
  await expect(async () => {
    await button(page, 'More choices').click();
    await expect(page.getByRole('checkbox', { name: 'Samba' })).toBeInViewport({ timeout: 700 });
  }).toPass();
});

test('alerts are grouped by night, say who and when, and have a badge until they are seen', async ({ site, open }) => {
  const night = await site.publish({ title: 'Busy night' });
  const [student, friend] = [await site.member(), await site.member({ name: 'Rui Teste' })];
  await student.befriend(friend);
  await Promise.all([student.go(night), friend.go(night)]);
  await site.host.patch(`/nights/${night.id}`, { ...LISBOA, venueName: 'Lisboa hall' });
  const page = await open(student);
  await openTab(page, 'Profile, 2 new alerts');
  await choose(page, 'Alerts · 2 new');
  await expect(page.getByRole('heading', { name: 'Busy night' })).toHaveCount(1);
  for (const said of ['Rui Teste is going', 'It moved to Lisboa hall'])
    await expect(button(page, new RegExp(`${said}, Thu 14 Jan, 23:00`))).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile', exact: true })).toBeVisible();
  await expect(text(page, 'New', { exact: true })).toHaveCount(2);
  await friend.delete(`/nights/${night.id}/going`);
  await expect(text(page, 'Rui Teste is going')).toBeHidden();
});

test("an artist's page has live counts", async ({ site, open }) => {
  const night = await site.publish({ ...COIMBRA, lineup: [{ name: 'Test Artist' }] });
  const page = await open(await site.member(), { path: `/artists/${night.lineup[0].id}` });
  await expect(cards(page)).toContainText('Nobody is going yet');
  await site.host.go(night);
  await expect(cards(page)).toContainText('1 going');
});

test('a university that is typed but not tapped is taken if it is plain, and asked about if not', async ({
  site,
  open,
}) => {
  const person = await site.account();
  const page = await open(person);
  await fillAboutYou(page, ['3', '3', '2005']);
  await field(page, 'University (optional)').fill('ESTG');
  await button(page, 'Continue').click();
  await expect(text(page, 'Pick your university from the list')).toBeVisible();
  await field(page, 'University (optional)').fill('universidade de lisboa');
  await button(page, 'Continue').click();
  await expect
    .poll(() => person.get('/me'))
    .toMatchObject({ onboarded: true, universityId: site.universities.ULisboa });
});
