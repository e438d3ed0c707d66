import { COIMBRA, kmNorthOf, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, cards, choose, expectToday, goingSwitch, openTab, text, toggle } from './support/screen';

const list = (page) => page.getByTestId('today-list');
const scrollTop = (page) => list(page).evaluate((element) => element.scrollTop);
const isKept = (page, words) => expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(words);

async function scrollTo(page, target) {
  await expect(async () => {
    await list(page).evaluate((element) => {
      element.scrollBy(0, 700);
      element.querySelector('[aria-label^="Show more"]:not([disabled]), [aria-expanded=false]')?.click();
    });
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
}

async function publishMany(site, count, fields) {
  for (let at = 1; at <= count; at++)
    await site.publish({ title: `Night ${at}.`, ...kmNorthOf(COIMBRA, 1 + at / 10), ...fields });
}

async function reopenOffline(page) {
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
}

test('Today and a night left open follow a move, a mark on another device and a deletion', async ({ site, open }) => {
  const night = await site.publish({ title: 'Moving' });
  const student = await site.member();
  const [today, detail] = [await open(student), await open(student, { path: `/nights/${night.id}?date=2027-01-14` })];
  await expectToday(today, ['Tonight', 'Moving']);
  await expect(goingSwitch(detail)).toBeVisible();
  const aMinute = () => Promise.all([today, detail].map((page) => site.wait(page, 60)));

  await site.host.patch(`/nights/${night.id}`, { startAt: '2027-01-16T22:00' });
  await student.go(night);
  await aMinute();
  await expectToday(today, ['Tonight', 'Weekend', 'Moving']);
  await expect(cards(today)).toContainText("You're going");
  await expect(text(detail, 'Sat 16 Jan, 22:00')).toBeVisible();
  await expect(goingSwitch(detail)).toBeChecked();
  await expect(detail).toHaveURL(/date=2027-01-16/);
  await goingSwitch(detail).click();
  await expect.poll(() => student.list('/me/going')).toEqual([]);

  await site.host.delete(`/nights/${night.id}`);
  await aMinute();
  await expect(text(today, 'Nothing listed yet')).toBeVisible();
  await expect(text(detail, 'This night is not available')).toBeVisible();
});

test('Profile, Friends and Alerts left open are at most a minute old', async ({ site, open }) => {
  const [student, friend] = [await site.member(), await site.member({ name: 'Old Name' })];
  await student.befriend(friend);
  const [ending, later] = [
    await site.publish({ startAt: '2027-01-14T19:01', endAt: '2027-01-14T19:02' }),
    await site.publish(),
  ];
  await Promise.all([student.go(ending), student.go(later)]);
  const page = await open(student, { path: '/profile' });
  await expect(text(page, 'Level 1', { exact: true })).toBeVisible();
  await student.patch('/me', { alerts: { friend_going: false } });
  await site.wait(page, 130);
  await expect(text(page, 'Level 2', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Friends going to a night' })).not.toBeChecked();

  await choose(page, 'Friends');
  await expect(text(page, 'Old Name')).toBeVisible();
  await friend.patch('/me', { displayName: 'New Name' });
  await site.wait(page, 60);
  await expect(text(page, 'New Name')).toBeVisible();

  await choose(page, 'Alerts');
  await expect(text(page, 'No alerts yet')).toBeVisible();
  await site.host.delete(`/nights/${later.id}`);
  await site.wait(page, 60);
  await expect(text(page, 'Cancelled')).toBeVisible();
});

test.describe('with many nights', () => {
  test.use({ serverSettings: { RATE_LIMIT_SCALE: '10' } });

  test('all 100 that start while Today is open can be reached', async ({ site, open }) => {
    await publishMany(site, 100, { startAt: '2027-01-14T23:30' });
    site.setClock('2027-01-14T23:29:40Z');
    const page = await open(await site.member({ locationEnabled: true }), { at: COIMBRA });
    await expect(cards(page).first()).toContainText('Night 1.');
    await site.wait(page, 35);
    await expect(button(page, /More on now \(27\+\)/)).toBeVisible();
    await scrollTo(page, text(page, 'Night 100.'));
  });

  test('a move keeps your place in a long list, and a new filter starts at its top', async ({ site, open }) => {
    await publishMany(site, 45, {});
    const page = await open(await site.member({ locationEnabled: true }), { at: COIMBRA });
    const last = cards(page).filter({ hasText: 'Night 45.' });
    await scrollTo(page, last);
    await expect(last).toContainText('5.5 km');
    const { lat, lng } = kmNorthOf(COIMBRA, -0.22);
    await page.context().setGeolocation({ latitude: lat, longitude: lng });
    await Promise.all([page.waitForResponse(/nights\?lat=40\.207/), button(page, 'Refresh').click()]);
    await expect(last).toContainText('5.8 km');
    await expect(last).toBeInViewport();

    await toggle(page, 'Party');
    await expect(cards(page).first()).toContainText('Night 1.');
    expect(await scrollTop(page)).toBe(0);
  });
});

test("with the phone's clock three seconds fast, the sections still change at midnight", async ({ site, open }) => {
  await site.publish({ title: 'Friday', startAt: '2027-01-15T23:00' });
  const student = await site.member();
  site.setClock('2027-01-14T23:59:30Z');
  const page = await open(student, { prepare: (blank) => blank.clock.setSystemTime(site.now() + 3000) });
  await expectToday(page, ['Tonight', 'Weekend', 'Friday']);
  await site.wait(page, 25);
  await expectToday(page, ['Tonight', 'Friday']);
});

test("offline on a later day and in another city, the kept list is in that day's sections with the right distances", async ({
  site,
  open,
}) => {
  await site.publish({ title: 'Thursday' });
  await site.publish({ title: 'Friday', startAt: '2027-01-15T23:00' });
  await site.publish({ title: 'In Porto', startAt: '2027-01-15T23:30', ...kmNorthOf(PORTO, 2) });
  const page = await open(await site.member({ locationEnabled: true }), { at: COIMBRA });
  await isKept(page, 'In Porto');
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.parse('2027-01-15T21:00Z'));
  await reopenOffline(page);
  await expectToday(page, ['Tonight', 'Friday']);
  await expect(text(page, 'Nothing else starts tonight')).toBeHidden();

  await page.context().setGeolocation({ latitude: PORTO.lat, longitude: PORTO.lng });
  await page.reload();
  await expectToday(page, ['Tonight', 'In Porto']);
  await expect(cards(page)).toContainText('2.0 km');
  await expect(button(page, 'Change place: Near you')).toBeVisible();
});

test('offline, the chips and Profile work on what is kept', async ({ site, open }) => {
  await site.publish({ title: 'Open' });
  await site.publish({ title: 'Ours', universityIds: [site.universities.UC], startAt: '2027-01-14T23:30' });
  const [student, friend] = [await site.member({ university: 'UC' }), await site.member({ name: 'Kept Friend' })];
  await friend.befriend(student);
  const page = await open(student);
  for (const words of ['Ours', 'Universidade de Coimbra', 'Kept Friend', 'friend_request']) await isKept(page, words);
  await reopenOffline(page);
  await toggle(page, 'My university');
  await expectToday(page, ['Tonight', 'Ours']);
  await openTab(page, 'Profile');
  await expect(text(page, 'Universidade de Coimbra')).toBeVisible();
  for (const part of ['You', 'Friends', 'Alerts']) {
    await choose(page, part);
    if (part !== 'You') await expect(text(page, 'Kept Friend')).toBeVisible();
    await expect(button(page, 'Retry')).toBeHidden();
  }
});

test('at LX Factory the saved city is Lisboa, also once the fix is lost', async ({ site, open }) => {
  const student = await site.member({ locationEnabled: true });
  const page = await open(student, { at: { lat: 38.703, lng: -9.179 } });
  await expect.poll(async () => (await student.get('/me')).cityId).toBe(site.cities.Lisboa);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 2 })));
  await page.reload();
  await expect(text(page, 'Nothing listed yet in Lisboa')).toBeVisible();
});
