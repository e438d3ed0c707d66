import { setTimeout as pause } from 'node:timers/promises';
import { PASSWORD } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, choose, field, goingSwitch, openHostedPage, text } from './support/screen';

// Every control that changes something is tapped twice on one spot, whatever is under it by then.

const toggleOf = (page, name) => page.getByRole('switch', { name });
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

async function tapTwice(control, apartMs = 200) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => control.page().mouse.click(x + width / 2, y + height / 2);
  await Promise.all([tap(), pause(apartMs).then(tap)]);
}

/** Taps twice, and expects exactly these changes to be sent. */
async function expectOnce(control, ...routes) {
  const page = control.page();
  const sent = [];
  const note = (request) => {
    const path = new URL(request.url()).pathname.replace('/api/v1', '').replace(/[\da-f-]{36}|\d{4}-\d\d-\d\d/g, '*');
    if (request.method() !== 'GET') sent.push(`${request.method()} ${path}`);
  };
  page.on('request', note);
  await tapTwice(control);
  await expect.poll(() => sent.length).toBeGreaterThanOrEqual(routes.length);
  await pause(500);
  page.off('request', note);
  expect(sent).toEqual(routes);
}

test('on the hosted page, a second tap still shows a recovery code that works', async ({ open }) => {
  let code;
  for (const [link, action] of [
    ['Create account', 'Create account'],
    ['Forgot your password?', 'Recover account'],
    ['Forgot your password?', 'Recover account'],
  ]) {
    const hosted = await openHostedPage(await open());
    await hosted.getByRole('link', { name: link }).click();
    await hosted.getByLabel('Username').fill('double-tapper');
    await hosted.getByLabel(/password/i).fill(PASSWORD);
    if (code) await hosted.getByLabel('Recovery code').fill(code);
    // The first answer comes late, as on a phone's network, so the second tap replaces it.
    await hosted.route(
      '**/auth/{sign-up,recover}',
      async (route) => (await route.fetch(), pause(400).then(() => route.abort().catch(() => {}))),
      { times: 1 },
    );
    await tapTwice(button(hosted, action), 150);
    code = await hosted.locator('#recovery-code').textContent();
  }
  expect(code).toMatch(/^(\w{4}-){4}\w{4}$/);
});

test('friends: accept, decline, add, withdraw, remove, report, block and unblock', async ({ site, open }) => {
  const person = await site.member();
  for (const name of ['Test Ana', 'Test Bia', 'Test Eva'])
    await (await site.member({ name })).post('/friends/requests', { userId: person.id });
  await site.member({ name: 'Test Rui' });
  const page = await open(person, { path: '/profile/friends' });
  await expectOnce(button(page, 'Accept Test Ana'), 'PATCH /friends/requests/*');
  await expectOnce(button(page, 'Decline Test Bia'), 'PATCH /friends/requests/*');
  expect(await person.get('/friends')).toMatchObject({
    friends: [{ displayName: 'Test Ana' }],
    incoming: [{ user: { displayName: 'Test Eva' } }],
  });
  await expectOnce(button(page, 'Remove Test Ana'));
  await expectOnce(inDialog(page, 'Remove'), 'DELETE /friends/*');

  await field(page, 'Find people by name').fill('rui');
  await expectOnce(button(page, 'Add Test Rui'), 'POST /friends/requests');
  await expectOnce(button(page, 'Withdraw Test Rui'), 'DELETE /friends/*');
  for (const answer of ['A moderator will look at it', 'You had already reported this']) {
    await expectOnce(button(page, 'More options for Test Rui'));
    await expectOnce(inDialog(page, 'Report'));
    await field(page, 'What did this person do?').fill('Test reason');
    await expectOnce(inDialog(page, 'Send report'), 'POST /users/*/report');
    await expect(text(page, answer)).toBeVisible();
  }
  await expectOnce(button(page, 'More options for Test Rui'));
  await expectOnce(inDialog(page, 'Block'));
  await expectOnce(inDialog(page, 'Block'), 'POST /blocks/*');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await field(page, 'Find people by name').fill('');
  await expectOnce(button(page, 'Unblock Test Rui'), 'DELETE /blocks/*');
});

test('a night: going, follow, report and the filters', async ({ site, open }) => {
  const night = await site.publish({ weekly: true, lineup: [{ name: 'Test Artist' }] });
  const page = await open(await site.member());
  await expectOnce(page.getByRole('checkbox', { name: 'Party', exact: true }));
  await expect(page.getByRole('checkbox', { name: 'Party', exact: true })).toBeChecked();
  await page.goto(`/nights/${night.id}`);
  await expectOnce(goingSwitch(page), 'POST /nights/*/going');
  await expectOnce(goingSwitch(page), 'DELETE /nights/*/going');
  await expectOnce(toggleOf(page, /Going on Thu 21 Jan/), 'POST /nights/*/going');
  await expectOnce(button(page, 'Follow Test Artist'), 'POST /artists/*/follow');
  await expectOnce(button(page, 'Following Test Artist'), 'DELETE /artists/*/follow');
  await expectOnce(button(page, 'Report'));
  await field(page, 'What is wrong with it?').fill('Test reason');
  await expectOnce(inDialog(page, 'Send report'), 'POST /nights/*/report');
});

test('sharing a night or an invitation opens one sheet, and a poster or a pin stays open', async ({ site, open }) => {
  const night = await site.publish();
  const prepare = (blank) =>
    blank.addInitScript(() => (navigator.share = async () => void (window.sheets = (window.sheets ?? 0) + 1)));
  const page = await open(await site.member(), { path: '/profile/friends', prepare });
  await expectOnce(button(page, 'Invite a friend'));
  expect(await page.evaluate('sheets')).toBe(1);
  await page.goto(`/nights/${night.id}`);
  await expectOnce(button(page, 'Share'));
  expect(await page.evaluate('sheets')).toBe(1);
  await expectOnce(button(page, 'Enlarge the poster'));
  await expect(inDialog(page, 'Close')).toBeVisible();
  await page.goto('/map');
  await expectOnce(button(page, /1 night$/));
  await expect(button(page, 'Details, Test night')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/map');
});

test('Profile: name, university, city, alerts, password, recovery code, terms and deletion', async ({ site, open }) => {
  const page = await open(await site.member(), { path: '/profile' });
  await field(page, 'Display name').fill('Renamed Person');
  await expectOnce(button(page, 'Save name'), 'PATCH /me');
  await expectOnce(button(page, /^University/));
  await field(page, 'University').fill('evora');
  await expectOnce(inDialog(page, /Universidade de Évora/), 'PATCH /me');
  await expectOnce(button(page, /^City/));
  await field(page, 'City').selectOption({ label: 'Porto' });
  await expectOnce(inDialog(page, 'Show this city'), 'PATCH /me');
  await expectOnce(toggleOf(page, 'Friend requests'), 'PATCH /me');
  await expect(toggleOf(page, 'Friend requests')).not.toBeChecked();

  await expectOnce(button(page, 'New recovery code'));
  await field(page, 'Current password').fill(PASSWORD);
  await expectOnce(inDialog(page, 'Get a new code'), 'POST /me/recovery-code');
  await expect(page.getByTestId('recovery-code')).toBeVisible();
  await expectOnce(inDialog(page, 'I have saved it'));
  await expectOnce(button(page, 'Change password'));
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('another test password');
  await expectOnce(inDialog(page, 'Save'), 'POST /me/password');

  await expectOnce(button(page, 'Become organizer'));
  await expectOnce(inDialog(page, 'Accept the terms'), 'POST /me/organizer');
  await button(page, 'Back').click();
  await expectOnce(button(page, 'Delete my account'));
  await expectOnce(inDialog(page, 'Delete'), 'DELETE /me');
  await expectOnce(button(await open(await site.member(), { path: '/profile' }), 'Sign out'), 'DELETE /auth/session');
});

test('the editor: draft, publish, save, cancel a date and delete', async ({ site, open }) => {
  const { id } = await site.publish({ status: 'draft' });
  const page = await open(site.host, { path: '/editor' });
  await field(page, 'Title').fill('Test draft');
  await expectOnce(button(page, 'Save draft'), 'POST /nights');

  await page.goto(`/editor/${id}`);
  await expectOnce(toggleOf(page, 'Repeats every week'));
  await expectOnce(button(page, 'Publish'), 'PATCH /nights/*');
  await page.goto(`/editor/${id}`);
  await field(page, 'Title').fill('Changed night');
  await expectOnce(button(page, 'Save changes'));
  await expectOnce(inDialog(page, /^This date/), 'PATCH /nights/*/dates/*');
  await page.goto(`/editor/${id}`);
  await expectOnce(button(page, 'Cancel this date'));
  await expectOnce(inDialog(page, 'Cancel this date'), 'DELETE /nights/*/dates/*');
  await page.goto(`/editor/${id}`);
  await expectOnce(button(page, 'Delete all dates'));
  await expectOnce(inDialog(page, /^Delete/), 'DELETE /nights/*');
});

test('moderation: dismiss, hide, restore, suspend, lift and the catalog', async ({ site, open }) => {
  const [moderator, reporter] = [await site.moderator(), await site.member()];
  for (const title of ['First', 'Second', 'Third'])
    await reporter.report(await site.publish({ title, lineup: [{ name: `${title} Act` }] }));
  const page = await open(moderator, { path: '/moderation' });
  await expectOnce(button(page, 'Dismiss reports').first(), 'POST /moderation/nights/*/restore');
  await expectOnce(button(page, 'Hide').first(), 'POST /moderation/nights/*/hide');
  await expectOnce(button(page, /^Suspend this report's author/));
  await expectOnce(inDialog(page, 'Suspend'), 'POST /moderation/suspensions');
  await choose(page, 'Hidden');
  await expectOnce(button(page, 'Suspend organizer'));
  await expectOnce(inDialog(page, 'Suspend'), 'POST /moderation/suspensions');
  await choose(page, 'Suspended');
  await expectOnce(button(page, /^Lift, Test Organizer/), 'DELETE /moderation/suspensions/*');
  await expect(button(page, 'Lift, The author of a report')).toBeVisible();
  await choose(page, 'Hidden');
  await expectOnce(button(page, 'Restore'), 'POST /moderation/nights/*/restore');

  await choose(page, 'Artists');
  await expectOnce(button(page, 'Add'));
  await field(page, 'Name').fill('Test Act');
  await expectOnce(inDialog(page, 'Save'), 'POST /moderation/artists');
  await expectOnce(button(page, 'First Act'));
  await expectOnce(inDialog(page, 'Merge with another artist'));
  await field(page, 'Who takes the place of First Act?').fill('test');
  await expectOnce(inDialog(page, 'Test Act'));
  await expectOnce(inDialog(page, 'Merge'), 'POST /moderation/artists/*/merge');
  await expectOnce(button(page, 'Second Act'));
  await expectOnce(inDialog(page, 'Delete'));
  await expectOnce(inDialog(page, 'Delete'), 'DELETE /moderation/artists/*');
  await choose(page, 'History');
  await expect(text(page, 'Artists merged: First Act → Test Act')).toBeVisible();
});
