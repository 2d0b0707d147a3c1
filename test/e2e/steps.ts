// User actions that the end-to-end tests and the screenshot scenes share.
import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../dev/testLogins';

/** A string must equal the button's accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function signInAs(page: Page, login: keyof typeof TEST_LOGINS) {
  await waitForText(page, 'Continue with email');
  await page.evaluate(email => window.previewApp.signInTestLogin(email), TEST_LOGINS[login].email);
  await page.getByRole('heading', { name: 'Discover' }).waitFor();
}

export function setNetworkConnected(page: Page, isConnected: boolean) {
  return page.evaluate(
    value => window.previewApp.fakes.networkMonitor.setConnected(value),
    isConnected,
  );
}

export async function chooseCity(page: Page, searchText: string, resultName: RegExp) {
  await pressButton(page, /^City:/);
  await fillField(page, 'Search cities', searchText);
  await pressButton(page, resultName);
}

export async function requestCode(page: Page) {
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email', `${randomUUID().slice(0, 8)}@example.com`);
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your email');
}

export async function openAgeGate(page: Page) {
  await requestCode(page);
  const { code } = await (await page.request.get('/api/dev/sign-in-code')).json();
  await fillField(page, 'Code', code);
  await waitForText(page, 'When were you born?');
}

export async function submitBirthDate(page: Page, birthDate: string) {
  await pressButton(page, /^Date of birth/);
  await fillField(page, 'Date of birth', birthDate);
  await pressButton(page, 'Done');
  await pressButton(page, 'Create account');
}
