import { COIMBRA, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, cards, choose, field, goingSwitch, text } from './support/screen';

const on = (person, night, day) => person.get(`/nights/${night.id}?occurrenceDate=2027-01-${day}`);
const save = (page) => button(page, 'Save changes').click();

test("Detail offers a weekly night's dates, each with its own count and mark, and says when a date does not exist", async ({
  site,
  open,
}) => {
  const night = await site.publish({ weekly: true, description: 'Free until midnight' });
  await site.host.patch(`/nights/${night.id}/dates/2027-01-28`, { venueName: 'Other hall' });
  await site.host.go(night, '2027-01-21');
  const student = await site.member();
  const page = await open(student, { path: `/nights/${night.id}?date=2027-01-15` });
  await expect(text(page, '“Test night” is not on that date')).toBeVisible();
  await button(page, 'See Thu 14 Jan').click();
  await expect(text(page, 'Free until midnight')).toBeVisible();

  await page.getByRole('switch', { name: 'Going on Thu 21 Jan' }).click();
  await expect(button(page, 'Thu 21 Jan, 23:00, 2 going')).toBeVisible();
  await expect(goingSwitch(page)).not.toBeChecked();
  await button(page, 'Thu 28 Jan, 23:00, Other hall · Nobody is going yet').click();
  await expect(page.getByRole('heading', { name: 'Other hall' })).toBeVisible();
  expect((await student.list('/me/going')).map(({ occurrenceDate }) => occurrenceDate)).toEqual(['2027-01-21']);
});

test('the editor changes one date or those from it on, sends only what changed, and cancels one', async ({
  site,
  open,
}) => {
  const night = await site.publish({ weekly: true });
  await (await site.member()).go(night, '2027-01-28');
  site.setClock('2027-01-14T23:30Z');
  const page = await open(site.host, { path: '/my-nights' });
  await cards(page).click();
  await expect(field(page, 'Start')).toHaveValue('2027-01-21T23:00');
  await field(page, 'Title').fill('New title');
  await save(page);
  const [request] = await Promise.all([
    page.waitForRequest((sent) => sent.method() === 'PATCH'),
    button(page, 'From this date on').click(),
  ]);
  expect(request.postDataJSON()).toEqual({ title: 'New title', version: night.version, fromDate: '2027-01-21' });

  await cards(page).click();
  await choose(page, 'Thu 28 Jan');
  await expect(field(page, 'Start')).toHaveValue('2027-01-28T23:00');
  await field(page, 'Venue name').fill('Guest hall');
  await save(page);
  await button(page, 'This date').click();
  await expect(cards(page)).toContainText('every Thursday');
  expect([
    await on(site.host, night, 14),
    await on(site.host, night, 21),
    await on(site.host, night, 28),
  ]).toMatchObject([
    { title: 'Test night', venueName: 'Test venue' },
    { title: 'New title', venueName: 'Test venue' },
    { title: 'New title', venueName: 'Guest hall' },
  ]);

  await cards(page).click();
  await choose(page, 'Thu 28 Jan');
  await expect(field(page, 'Venue name')).toHaveValue('Guest hall');
  await button(page, 'Cancel this date').click();
  await expect(text(page, '1 person is going and will be told')).toBeVisible();
  await button(page.getByRole('dialog'), 'Cancel this date').click();
  await expect(cards(page)).toHaveCount(1);
  expect((await site.host.list(`/nights/${night.id}/dates?limit=3`)).map(({ sequence }) => sequence)).toEqual([
    0, 1, 3,
  ]);
});

test('an editor left open undoes no other edit, and says when its date has begun', async ({ site, open }) => {
  const night = await site.publish({ weekly: true });
  const page = await open(site.host, { path: `/editor/${night.id}` });
  await field(page, 'Title').fill('My title');
  await site.host.patch(`/nights/${night.id}`, { venueName: 'Their venue' });
  await save(page);
  await button(page, 'From this date on').click();
  await expect(text(page, 'This night was edited meanwhile')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('My title');
  await expect(field(page, 'Venue name')).toHaveValue('Their venue');

  await field(page, 'Start').fill('2027-01-15T01:00');
  site.setClock('2027-01-14T23:01Z');
  await save(page);
  await button(page, 'From this date on').click();
  await expect(text(page, 'This night has begun')).toBeVisible();
  expect((await site.host.list(`/nights/${night.id}/dates?limit=2`)).map(({ localStart }) => localStart)).toEqual([
    '2027-01-14T23:00',
    '2027-01-21T23:00',
  ]);

  await field(page, 'Start').fill('2027-01-14T23:00');
  await page.route(`**/api/v1/nights/${night.id}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await save(page);
  await button(page, 'From the next date on').click();
  await expect(text(page, 'Saved', { exact: true })).toBeVisible();
  expect(await on(site.host, night, 21)).toMatchObject({ title: 'My title', venueName: 'Their venue' });
});

test('a retyped address, a half-typed artist and a typed end are each settled before saving', async ({
  site,
  open,
}) => {
  await site.publish({ ...PORTO, lineup: [{ name: 'Ana Moura' }], startAt: '2027-02-01T22:00' });
  const night = await site.publish({ address: 'Old street', endAt: '2027-01-15T05:00' });
  const page = await open(site.host, { path: `/editor/${night.id}` });
  await field(page, 'End (optional)').fill('2027-01-15T07:00');
  await field(page, 'Start').fill('2027-01-15T01:00');
  await expect(field(page, 'End (optional)')).toHaveValue('2027-01-15T07:00');

  await field(page, 'Address').fill('Old street, side door');
  await field(page, 'Add an artist').fill('ana mou');
  await field(page, 'Description (optional)').fill('At the foot of the form');
  await save(page);
  await expect(page.getByRole('alert').filter({ hasText: 'its pin did not' })).toBeInViewport();
  await button(page, 'Keep the pin').click();
  await save(page);
  await expect(text(page, 'or add “ana mou” as a new one')).toBeInViewport();
  await button(page, 'Ana Moura').click();
  await field(page, 'Title').fill('');
  await field(page, 'Description (optional)').scrollIntoViewIfNeeded();
  await save(page);
  await expect(text(page, 'This is needed.')).toBeInViewport();
  await field(page, 'Title').fill('Settled');
  await save(page);
  await expect(text(page, 'Saved', { exact: true })).toBeVisible();
  expect(await on(site.host, night, 15)).toMatchObject({
    ...COIMBRA,
    address: 'Old street, side door',
    localEnd: '2027-01-15T07:00',
    lineup: [{ name: 'Ana Moura' }],
  });
  expect(await site.host.list('/artists')).toHaveLength(1);
});

test('limiting a night, ending its repeats or changing university first says what is lost', async ({ site, open }) => {
  const night = await site.publish({ weekly: true });
  const [outsider, insider] = [await site.member(), await site.member({ university: 'UC' })];
  await Promise.all([outsider.go(night), insider.go(night), site.host.go(night, '2027-01-21')]);
  const page = await open(site.host, { path: `/editor/${night.id}` });
  await page.getByRole('switch', { name: 'Repeats every week' }).click();
  await expect(text(page, 'Thu 14 Jan will be the last date.')).toBeVisible();
  await page.getByRole('switch', { name: 'Only for chosen universities' }).click();
  await field(page, 'Add a university').fill('FCTUC');
  await button(page, /Universidade de Coimbra/).click();
  await save(page);
  await expect(text(page, '2 people who are going will be taken off and told')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect.poll(outsider.alertKinds).toEqual(['night_cancelled']);

  const profile = await open(insider, { path: '/profile' });
  await button(profile, /^University/).click();
  await button(profile, 'No university').click();
  await expect(text(profile, 'Test night · Thu 14 Jan, 23:00')).toBeVisible();
  expect(await insider.list('/me/going')).toHaveLength(1);
  await button(profile, 'Change anyway').click();
  await expect(button(profile, 'University, No university')).toBeVisible();
  expect((await on(site.host, night, 14)).goingCount).toBe(0);
});

test('Duplicate makes an eight-night week in under 50 interactions, and My Nights keeps them in order', async ({
  site,
  open,
}) => {
  const weekly = await site.publish({ title: 'Thursdays', weekly: true });
  await site.host.go(weekly);
  await site.publish({ title: 'Long gone' });
  await site.publish({ title: 'Unfinished', status: 'draft' });
  await site.publish({ title: 'Day 1', startAt: '2027-01-22T22:00', endAt: '2027-01-23T06:00' });
  site.setClock('2027-01-16T12:00Z');
  const page = await open(site.host, { path: '/my-nights', viewport: { width: 390, height: 2400 } });

  // Four for each copy, after the seventeen that the first night takes.
  for (let day = 2; day <= 8; day++) {
    await button(page, `Duplicate, Day ${day - 1}`).click();
    await field(page, 'Title').fill(`Day ${day}`);
    await button(page, 'Publish').click();
    await button(page, 'Done').click();
  }
  const days = [1, 2, 3, 4, 5, 6, 7, 8].map((day) => new RegExp(`Day ${day}.* ${21 + day} Jan, 22:00`));
  await expect(cards(page)).toContainText(['Unfinished', /Thursdays.*every Thursday/, ...days, 'Long gone']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Drafts', 'Upcoming', 'Past']);
  await button(page, 'Past dates, Thursdays').click();
  await expect(button(page, 'Thu 14 Jan, 23:00, 1 went')).toBeVisible();
  await button(page, 'View, Day 8').click();
  await expect(text(page, 'Fri 29 Jan, 22:00 – 06:00')).toBeVisible();
});
