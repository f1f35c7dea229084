import { denyNotificationPermission, enableNotifications, savePlace } from '../support/alerts';
import { expect } from '../support/fixtures';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'preferences',
    options: { baseMap: 'blank' },
    async run({ page, device, capture }) {
      await device.launch();
      await savePlace(page, 'Grandparents on the north side');
      await enableNotifications(page);
      await capture('home');

      await page.getByRole('button', { name: /^Data credits/ }).click();
      await capture('credits');
      await page.getByRole('button', { name: 'Back' }).click();
      await capture('display');

      await page.getByRole('button', { name: /^Hazards to alert on/ }).click();
      await page.getByRole('checkbox', { name: 'Hurricane' }).click();
      await capture('hazards');

      await denyNotificationPermission(page);
      await device.launch({ initialUrl: 'nearhaven://settings' });
      await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
      await capture('permission-denied');
    },
  },
  {
    name: 'saved place',
    async run({ page, device, capture }) {
      await device.launch({ initialUrl: 'nearhaven://settings' });
      await page.getByRole('button', { name: /^Add a place,/ }).click();
      await page.getByRole('button', { name: 'Save place' }).click();
      await capture('place-errors');

      await page.getByRole('button', { name: 'Home', exact: true }).click();
      await page.getByRole('button', { name: 'Use my current location' }).click();
      await expect(page.getByText('Tap the map to move the pin.')).toBeVisible();
      await capture('place');
    },
  },
];
