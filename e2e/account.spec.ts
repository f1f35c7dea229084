import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addVirtualAuthenticator,
  createPasskeyAccount,
  launchSignedIn,
  signInAtIssuer,
} from './support/signIn';

test.use({ dataset: 'empty' });

const SETTINGS = { initialUrl: 'nearhaven://settings' };
const VISITOR_ROW = /^Sign in, Only needed/;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function expectSignedInAs(page: Page, displayName: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText(displayName, { exact: true })).toBeVisible();
}

async function confirmDeletion(page: Page): Promise<void> {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
}

test('a passkey creates an account and later signs in without a name', async ({
  page,
  device,
  stack,
}) => {
  await addVirtualAuthenticator(page);
  await device.launch(SETTINGS);
  await pressButton(page, VISITOR_ROW);
  await createPasskeyAccount(page, 'Test user 7');
  await pressButton(page, 'Sign out');

  await pressButton(page, VISITOR_ROW);
  await pressButton(page, 'Sign in with a passkey');

  await expectSignedInAs(page, 'Test user 7');
  expect(await stack.query('SELECT display_name FROM users')).toEqual([
    { display_name: 'Test user 7' },
  ]);
});

test('a federated session survives an offline restart', async ({ page, device }) => {
  await device.launch(SETTINGS);
  await pressButton(page, VISITOR_ROW);
  await signInAtIssuer(page, 'Test user 2');
  await expectSignedInAs(page, 'Test user 2');

  await device.setOffline(true);
  await device.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expectSignedInAs(page, 'Test user 2');
});

test('closing the page of the issuer leaves Sign In usable', async ({ page, device }) => {
  await device.launch(SETTINGS);
  await pressButton(page, VISITOR_ROW);
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Continue with Test accounts');

  await (await popup).close();

  await signInAtIssuer(page);
  await expectSignedInAs(page, 'Test user 1');
});

test('a change resumes after a 401 in mid-flow', async ({ page, device, stack }) => {
  await launchSignedIn(device, await stack.signInUser('Test user 1'), SETTINGS);
  await pressButton(page, 'Change display name');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Test user 8');
  await stack.query('DELETE FROM sessions');

  await pressButton(page, 'Save name');
  await signInAtIssuer(page, 'Test user 1');

  await expectSignedInAs(page, 'Test user 8');
});

test('a deletion does not resume for another account', async ({ page, device, stack }) => {
  await launchSignedIn(device, await stack.signInUser('Test user 1'), SETTINGS);
  await pressButton(page, 'Delete account');
  await stack.query('DELETE FROM sessions');

  await pressButton(page, 'Delete my account');
  await signInAtIssuer(page, 'Test user 2');

  await expectSignedInAs(page, 'Test user 2');
  expect(await stack.query('SELECT id FROM users')).toHaveLength(2);
});

test('deleting the account signs out and removes it from the server', async ({
  page,
  device,
  stack,
}) => {
  await launchSignedIn(device, await stack.signInUser('Test user 1'), SETTINGS);

  await confirmDeletion(page);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: VISITOR_ROW })).toBeVisible();
  expect(await stack.query('SELECT id FROM users')).toEqual([]);
});

test('set-role shows in Settings without a new sign-in', async ({ page, device, stack }) => {
  const session = await stack.signInUser('Test user 1');
  await launchSignedIn(device, session);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await stack.runServerCommand(['set-role', session.user.id, 'moderator']);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByText('Moderator', { exact: true })).toBeVisible();
});

test.describe('at the sign-up limit', () => {
  test.use({ serverEnvironment: { SIGN_UP_LIMIT_PER_HOUR: '0' } });

  test('creating an account explains the refusal and keeps the name', async ({ page, device }) => {
    await device.launch(SETTINGS);
    await pressButton(page, VISITOR_ROW);
    await pressButton(page, 'Create an account');
    const field = page.getByRole('textbox', { name: 'Display name' });
    await field.fill('Test user 1');

    await pressButton(page, 'Create passkey');

    await expect(page.getByText(/Too many accounts were created/)).toBeVisible();
    await expect(field).toHaveValue('Test user 1');
  });
});
