import { createRequire } from 'node:module';
import axe from 'axe-core';
import { COIMBRA, PORTO } from '../backend/testing/client';
import { expect, test } from './support/fixtures';
import { button, cards, field } from './support/screen';

// The app's workspace is CommonJS.
const require = createRequire(import.meta.url);
const { english } = require('../frontend/locales/en.ts');
const { portuguese } = require('../frontend/locales/pt.ts');

const LOOKS = {
  'phone, light, Portuguese': { words: portuguese, locale: 'pt-PT', colorScheme: 'light' },
  'desktop, dark, English': { words: english, colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
};

for (const [look, { words, ...options }] of Object.entries(LOOKS)) {
  test(`no screen has a serious accessibility fault: ${look}`, async ({ site, open }, testInfo) => {
    const [person, friend, stranger] = [
      await site.moderator(),
      await site.member({ name: 'Test Friend' }),
      await site.member(),
    ];
    await person.patch('/me', { universityId: site.universities.UC, locationEnabled: true });
    const night = await site.publish({ lineup: [{ name: 'Test Artist' }], weekly: true });
    const own = await person.publish({ ...PORTO, startAt: '2027-01-16T22:00', weekly: true });
    await friend.befriend(person);
    await friend.go(night);
    await stranger.post('/friends/requests', { userId: person.id });
    await stranger.post(`/nights/${night.id}/report`, { reason: 'Test reason' });

    async function audit(page, name, ready) {
      await expect(ready.first()).toBeVisible();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect.soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
    }

    const welcome = await open(undefined, options);
    await audit(welcome, 'welcome', button(welcome, words.common.continue));
    const [hosted] = await Promise.all([welcome.waitForEvent('popup'), button(welcome, words.common.continue).click()]);
    await audit(hosted, 'sign-in', hosted.locator('form'));
    await welcome.goto(`/nights/${night.id}`);
    await audit(welcome, 'link', welcome.locator('time'));
    const onboarding = await open(await site.account(), options);
    await button(onboarding, words.common.continue).click();
    await audit(onboarding, 'onboarding', onboarding.getByRole('alert'));

    const page = await open(person, { ...options, at: COIMBRA });
    await audit(page, 'today', cards(page));
    await button(page, /Coimbra$/).click();
    await audit(page, 'place', field(page, words.place.city));
    for (const [name, path, ready] of [
      ['night', `/nights/${night.id}`, page.getByTestId('mini-map')],
      ['artists', '/artists', button(page, 'Test Artist')],
      ['artist', `/artists/${night.lineup[0].id}`, cards(page)],
      ['profile', '/profile', page.getByText('Universidade de Coimbra')],
      ['friends', '/profile/friends', page.getByText('Test Friend')],
      ['alerts', '/profile/alerts', page.getByText('Test night')],
      ['terms', '/legal/terms', page.locator('li')],
      ['invite', `/invite/${site.host.id}`, page.getByText('Test Organizer')],
      ['my-nights', '/my-nights', cards(page)],
      ['editor', `/editor/${own.id}`, field(page, words.editor.title)],
      ['search', '/search', field(page, words.search.label)],
      ['moderation', '/moderation', page.getByText('Test reason')],
      ['map', '/map', button(page, /Test venue/)],
    ]) {
      await page.goto(path);
      await audit(page, name, ready);
    }
    await button(page, /Test venue/)
      .first()
      .click();
    await expect(button(page, `${words.night.details}, Test night`)).toBeInViewport({ ratio: 1 });
    await audit(page, 'sheet', button(page, words.common.close));
  });
}
