import { expect } from '../support/fixtures';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'articles and go-bag',
    options: { baseMap: 'blank' },
    async run({ page, device, capture }) {
      await device.launch({ initialUrl: 'nearhaven://tips' });
      await page.getByRole('button', { name: /^Your go-bag/ }).click();
      for (const name of [/^Water/, /^Food/, /^Flashlight/, /^First aid/]) {
        await page.getByRole('checkbox', { name }).click();
      }
      await capture('go-bag');

      const addButton = page.getByRole('button', { name: 'Add', exact: true });
      for (const label of [
        'Inhaler',
        'Copies of passports, insurance cards and the lease',
        'inhaler',
      ]) {
        await page.getByRole('textbox', { name: 'Add an item' }).fill(label);
        await addButton.click();
      }
      await expect(page.getByText('That is already on your list.')).toBeVisible();
      await capture('go-bag-own-items');

      await page.getByRole('button', { name: 'Back' }).click();
      await capture('home');
      await device.setOffline(true);
      await page.getByRole('button', { name: /^Flood,/ }).click();
      await capture('article-offline');
    },
  },
];
