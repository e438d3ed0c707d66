import { expect } from '@playwright/test';
import { PASSWORD } from '../../backend/testing/client';

// Screens under the one in view stay in the page, hidden.
export const text = (page, words, options) => page.getByText(words, options).filter({ visible: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const cards = (page) => page.getByTestId('night-card').filter({ visible: true });
export const goingSwitch = (page) => page.getByRole('switch', { name: "I'm going" });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const toggle = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
export const choose = (page, name) => page.getByRole('radio', { name }).click();

/** Today's headings and card titles, from top to bottom. */
export async function expectToday(page, lines) {
  const read = () =>
    page
      .getByTestId('today-list')
      .locator('[role=heading], [data-testid=night-card]')
      .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')?.split(',')[0] ?? row.textContent));
  await expect.poll(read).toEqual(lines);
}

export async function pickCity(page, city) {
  await field(page, 'City').selectOption({ label: city });
  await button(page, 'Show this city').click();
}

export async function openHostedPage(page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Continue').click()]);
  return popup;
}

export async function submitHostedForm(hosted, action, username) {
  await hosted.getByLabel('Username').fill(username);
  await hosted.getByLabel('Password').fill(PASSWORD);
  await button(hosted, action).click({ noWaitAfter: true });
}

export async function signUp(page, username) {
  const hosted = await openHostedPage(page);
  await hosted.getByRole('link', { name: 'Create account' }).click();
  await submitHostedForm(hosted, 'Create account', username);
  await hosted.getByRole('link', { name: 'Continue' }).click({ noWaitAfter: true });
}

export async function fillAboutYou(page, [day, month, year]) {
  for (const [label, value] of Object.entries({ 'Display name': 'New Person', Day: day, Month: month, Year: year }))
    await field(page, label).fill(value);
  await page.getByRole('switch', { name: 'I accept the terms' }).check();
}
export const confirm = (page, name) => button(page.getByRole('dialog'), name).click();
