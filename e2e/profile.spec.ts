import { expect, test } from './support/fixtures';
import { button, choose, field, openTab, text } from './support/screen';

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
