import { expect } from '../support/fixtures';
import { holdNextRequest } from '../support/requests';
import type { Scene } from '../support/scenes';
import { launchSignedIn } from '../support/signIn';

const OPTIONS = { dataset: 'empty', baseMap: 'blank' } as const;
const SETTINGS = { initialUrl: 'nearhaven://settings' };

export const scenes: Scene[] = [
  {
    name: 'sign in',
    options: OPTIONS,
    async run({ page, device, capture }) {
      const firstRequest = holdNextRequest(page, '**/auth/methods');
      await device.launch(SETTINGS);
      await page.getByRole('button', { name: /^Sign in/ }).click();
      const heldRequest = await firstRequest;
      await capture('sign-in-loading');

      await heldRequest.abort();
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      await capture('sign-in-error');

      await page.getByRole('button', { name: 'Retry' }).click();
      await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
      await capture('sign-in');

      await page.getByRole('button', { name: 'Create an account' }).click();
      await page.getByRole('button', { name: 'Create passkey' }).click();
      await expect(page.getByText('Use 2 to 40 characters.')).toBeVisible();
      await capture('create-account');

      await page.keyboard.press('Escape');
      await device.setOffline(true);
      await expect(page.getByText('You need a connection to sign in.')).toBeVisible();
      await capture('sign-in-offline');
    },
  },
  {
    name: 'account settings',
    options: OPTIONS,
    async run({ page, device, stack, capture }) {
      const session = await stack.signInModerator('Test moderator with the longest name 040');
      await launchSignedIn(device, session, SETTINGS);
      const deleteButton = page.getByRole('button', { name: 'Delete account' });
      await deleteButton.scrollIntoViewIfNeeded();
      await capture('settings');

      await deleteButton.click();
      await capture('delete-account');

      await stack.query('UPDATE users SET suspended_at = now()');
      await device.launch(SETTINGS);
      await page.getByText('Account suspended').scrollIntoViewIfNeeded();
      await capture('suspended');
    },
  },
];
