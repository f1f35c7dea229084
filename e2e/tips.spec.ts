import { getTab } from './support/alerts';
import { expect, test } from './support/fixtures';

test('an article edited on the server replaces the bundled one', async ({
  page,
  device,
  stack,
}) => {
  await stack.query(
    `UPDATE tip_articles SET body_markdown = 'Updated advice.', version = version + 1000
     WHERE id = 'flood' AND locale = 'en'`,
  );
  await device.launch({ initialUrl: 'nearhaven://tips' });

  await page.getByRole('button', { name: /^Flood,/ }).click();

  await expect(page.getByText('Updated advice.')).toBeVisible();
});

test('the go-bag keeps its progress across an offline restart', async ({ page, device }) => {
  await device.launch({ initialUrl: 'nearhaven://tips' });
  await page.getByRole('button', { name: /^Your go-bag/ }).click();
  await page.getByRole('checkbox', { name: /^Water/ }).click();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('Inhaler');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.waitForFunction(() => localStorage.getItem('persist:goBag')?.includes('Inhaler'));

  await device.setOffline(true);
  await device.restart();
  await getTab(page, 'Tips').click();

  await expect(page.getByText('1 of 15 packed')).toBeVisible();
});
