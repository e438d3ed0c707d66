import { samplePoster } from '../backend/demo/sample-poster';
import { COIMBRA, kmNorthOf, PORTO } from '../backend/testing/client';
import { expect, test, TONIGHT } from './support/fixtures';
import { button, cards, choose, confirm, expectToday, field, openTab, text } from './support/screen';

async function choosePoster(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /(Choose|Change) poster/).click(),
  ]);
  await chooser.setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });
}

test('a new organizer publishes with an image file and a typed address, and a student nearby sees it', async ({
  site,
  open,
}) => {
  const page = await open(await site.member(), { path: '/profile' });
  await button(page, 'Become organizer').click();
  await button(page, 'Accept the terms').click();
  await button(page, 'New night').click();
  await field(page, 'Title').fill('Café & Cª');
  await button(page, 'Publish').click();
  await expect(text(page, 'This is needed.')).toHaveCount(4);

  await choosePoster(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  await expect(text(page, 'This is a HEIC picture')).toBeVisible();
  await choosePoster(page, await samplePoster(3));
  await expect(button(page, 'Change poster')).toBeEnabled();
  await field(page, 'Type').selectOption({ label: 'Academic night' });
  await field(page, 'Start').fill(TONIGHT);
  await field(page, 'End (optional)').fill('2027-01-16T23:00');
  await field(page, 'Venue name').fill('Test hall');
  await field(page, 'Address').fill('pç. republica 12');
  await button(page, 'Praça da República, Coimbra').click();
  await expect(text(page, 'City: Coimbra')).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('Praça da República 12, Coimbra');
  await field(page, 'Add an artist').fill('New Act');
  await button(page, /as a new artist/).click();
  await page.getByRole('switch', { name: 'Only for chosen universities' }).click();
  await field(page, 'Add a university').fill('uc');
  await button(page, 'Universidade de Coimbra, UC').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'A night lasts at most 24 hours')).toBeVisible();
  await button(page, 'Clear the end').click();

  // The server stores the night, but its answer is lost.
  await page.route('**/api/v1/nights', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(text(page, 'Its link opens only for people at the universities')).toBeVisible();
  await confirm(page, 'Done');
  await expect(cards(page)).toHaveText([/Café & Cª.*0 going/]);

  const student = await open(await site.member({ locationEnabled: true, university: 'UC' }), {
    at: kmNorthOf(COIMBRA, 3),
  });
  await expect(cards(student)).toHaveText([/Café & Cª.*23:00.*(2\.9|3\.0|3\.1) km.*Test hall/]);
  await expect
    .poll(() =>
      cards(student)
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(228);
  await cards(student).click();
  await expect(button(student, 'Follow New Act')).toBeVisible();
});

test('a draft takes pasted coordinates or the present position, and leaving with changes asks first', async ({
  site,
  open,
}) => {
  const page = await open(await site.organizer(), { path: '/my-nights', at: PORTO });
  await button(page, 'New night').click();
  await field(page, 'Title').fill('Only a draft');
  await field(page, 'Address').fill('38,8790; -6,9700');
  await button(page, /Use these coordinates/).click();
  await expect(text(page, 'This place is not in Portugal')).toBeVisible();
  await field(page, 'Address').fill(`38°34'15.2"N 7°54'34.2"W`);
  await button(page, /Use these coordinates/).click();
  await expect(text(page, 'City: Évora')).toBeVisible();
  await button(page, 'Change place').click();
  await field(page, 'Address').fill('Back door, 3rd floor');
  await button(page, 'Use my position').click();
  await expect(text(page, 'City: Porto')).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('Back door, 3rd floor');
  await field(page, 'End (optional)').fill('2027-01-15T05:00');

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await field(page, 'Add an artist').fill('Typed only');
  await button(page, /as a new artist/).click();
  await button(page, 'Save draft').click();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeVisible();
  await cards(page).click();
  await expect(button(page, 'Remove Typed only')).toBeVisible();
  await expect(field(page, 'End (optional)')).toHaveValue('2027-01-15T05:00');
  await field(page, 'Title').fill('Thrown away');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(cards(page)).toHaveText([/Only a draft/]);
});

test('deleting counts the people on every date, tells them, and finishes though its answer is lost', async ({
  site,
  open,
}) => {
  const night = await site.publish({ weekly: true });
  const people = await site.members(2);
  const page = await open(site.host, { path: '/my-nights' });
  await cards(page).click();
  await expect(field(page, 'Title')).toBeVisible();
  await Promise.all([
    people[0].go(night, '2027-01-21'),
    people[0].go(night, '2027-01-28'),
    people[1].go(night, '2027-02-04'),
  ]);
  await button(page, 'Delete all dates').click();
  await expect(text(page, '2 people are going and will be told')).toBeVisible();
  await page.route(`**/api/v1/nights/${night.id}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'You have no nights yet')).toBeVisible();
  const alerts = await open(people[0], { path: '/profile/alerts' });
  await expect(text(alerts, 'Thu 21 Jan, 23:00 and 1 later date')).toBeVisible();
  await expect(text(alerts, 'Cancelled')).toBeVisible();
});

test('a third report hides a night, and a moderator restores it and edits the catalog', async ({ site, open }) => {
  const moderator = await site.moderator();
  const night = await site.publish({ title: 'Disputed night' });
  for (const person of await site.members(2))
    await person.post(`/nights/${night.id}/report`, { reason: 'Earlier report' });
  const student = await open(await site.member());
  await cards(student).click();
  await button(student, 'Report').click();
  await field(student, 'What is wrong with it?').fill('The venue is closed');
  await button(student, 'Send report').click();
  await expect(text(student, 'A moderator will look at it')).toBeVisible();
  await button(student, 'Back').click();
  await expect(text(student, 'Nothing listed yet')).toBeVisible();
  await expect(cards(await open(site.host, { path: '/my-nights' }))).toContainText('Hidden');

  const page = await open(moderator);
  await openTab(page, 'Profile');
  await expect(page.getByRole('tab', { name: 'Profile, 1 waiting' })).toBeVisible();
  await button(page, 'Moderation, 1 waiting').click();
  await expect(text(page, 'The venue is closed')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, 'No reports are waiting')).toBeVisible();
  await button(student, 'Refresh').click();
  await expectToday(student, ['Tonight', 'Disputed night']);

  await choose(page, 'Cities');
  await button(page, 'Add').click();
  for (const [label, value] of Object.entries({ Name: 'Lousã', Latitude: '40,11', Longitude: '8,25' }))
    await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(text(page, 'not in Portugal').first()).toBeVisible();
  await field(page, 'Longitude').fill('-8,25');
  await button(page, 'Save').click();
  await field(page, 'Search').fill('lousa');
  await expect(button(page, 'Lousã')).toBeVisible();
  await field(page, 'Search').fill('coimbra');
  await button(page, 'Coimbra').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(text(page, 'It is in use')).toBeVisible();
});
