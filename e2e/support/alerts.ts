import type { Locator, Page } from '@playwright/test';

import { NOTIFICATION_PERMISSION_KEY } from '../../dev/services/notifications';
import type { LocalNotification } from '../../src/services/notifications';
import type { Device } from './device';
import { expect } from './fixtures';

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export function getAlertCard(page: Page, eventName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${eventName},`) });
}

/** Turns notifications on in Settings and waits until the server holds the registration. */
export async function enableNotifications(page: Page): Promise<void> {
  await getTab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Alert notifications' }).click();
  await expect(page.getByRole('button', { name: 'Send a test notification' })).toBeEnabled();
}

/** Saves a place from Settings, at the first result for `query` or else at the device position. */
export async function savePlace(page: Page, label: string, query?: string): Promise<void> {
  await getTab(page, 'Settings').click();
  await page.getByRole('button', { name: /^Add a place,/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  if (query) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').press('Enter');
  } else {
    await page.getByRole('button', { name: 'Use my current location' }).click();
  }
  await expect(page.getByText('Tap the map to move the pin.')).toBeVisible();
  await page.getByRole('button', { name: 'Save place' }).click();
}

/** Returns the notifications that the app has displayed since it started. */
export async function getNotifications(device: Device): Promise<LocalNotification[]> {
  const actions = await device.getDeviceActions();
  return actions
    .filter(action => action.type === 'notification')
    .map(action => JSON.parse(action.value ?? '') as LocalNotification);
}

export async function denyNotificationPermission(page: Page): Promise<void> {
  await page.evaluate(key => localStorage.setItem(key, 'denied'), NOTIFICATION_PERMISSION_KEY);
}
