import { expect, type Page } from '@playwright/test';

import type { TestSession } from '../../dev/servers/oidc/signIn';
import type { Device, LaunchOptions } from './device';

/** Launches the app with `session` already in its keychain. A later sign-out survives a restart. */
export async function launchSignedIn(
  device: Device,
  session: TestSession,
  options?: LaunchOptions,
): Promise<void> {
  const storedState = JSON.stringify({
    current: JSON.stringify(session),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  await device.page.addInitScript(value => {
    const key = 'keychain:persist:session';
    if (location.protocol === 'http:' && localStorage.getItem(key) === null) {
      localStorage.setItem(key, value);
    }
  }, storedState);
  await device.launch(options);
}

async function waitUntilSignInCloses(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Help others find shelter' })).toHaveCount(0);
}

/** On the Sign In screen, chooses one of the issuer's test accounts. */
export async function signInAtIssuer(page: Page, displayName = 'Test user 1'): Promise<void> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Test accounts' }).click();
  await (await popup).getByRole('button', { name: displayName }).click({ noWaitAfter: true });
  await waitUntilSignInCloses(page);
}

/** Gives the page a platform authenticator that approves every passkey prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      automaticPresenceSimulation: true,
    },
  });
}

/** On the Sign In screen, registers a passkey. Call `addVirtualAuthenticator` first. */
export async function createPasskeyAccount(page: Page, displayName: string): Promise<void> {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Create passkey' }).click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveCount(0);
  await waitUntilSignInCloses(page);
}
