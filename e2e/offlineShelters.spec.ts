import { expect, test } from './support/fixtures';
import {
  getShelterPin,
  getShelterRow,
  searchPlace,
  waitForCachedShelter,
} from './support/shelters';

const SHELTER = 'Heron Middle School';

test.beforeEach(async ({ page, device }) => {
  await device.launch();
  await waitForCachedShelter(page, SHELTER);
});

test('acceptance check 9: offline, the map shows cached pins and the banner', async ({
  page,
  device,
}) => {
  await device.setOffline(true);
  await device.restart();

  await expect(page.getByText('Offline – data may be outdated.')).toBeVisible();
  await expect(getShelterPin(page, SHELTER)).toBeVisible();
  await expect(getShelterRow(page, SHELTER)).toBeVisible();
});

test('offline, a search without accents opens the cached detail', async ({ page, device }) => {
  await device.setOffline(true);

  await searchPlace(page, 'SENORA');
  await page.getByRole('button', { name: /^Iglesia Nuestra Señora del Mar, .*Sample Bay/ }).click();

  await expect(page.getByRole('heading', { name: 'Iglesia Nuestra Señora del Mar' })).toBeVisible();
});

test('a server that never answers leaves the cached list and detail usable', async ({
  page,
  device,
  stack,
}) => {
  await page.route(`${stack.apiUrl}/**`, () => {});
  await device.restart();

  await expect(page.getByText(/^Saved (just now|\d+ min ago)$/)).toBeVisible();
  await getShelterRow(page, SHELTER).click();

  await expect(page.getByRole('heading', { name: SHELTER })).toBeVisible();
});

test('a hidden shelter is evicted from storage at the next sync', async ({
  page,
  device,
  stack,
}) => {
  const distantShelter = 'Youth Sports Complex';
  await waitForCachedShelter(page, distantShelter);

  await stack.query("UPDATE shelters SET status = 'hidden' WHERE name = $1", [distantShelter]);
  await device.restart();

  await waitForCachedShelter(page, distantShelter, false);
  await waitForCachedShelter(page, SHELTER);
});

test('the app opens when every storage entry is corrupt', async ({ page, device }) => {
  await page.addInitScript(() => {
    Object.keys(localStorage).forEach(key => localStorage.setItem(key, '{"truncated'));
  });

  await device.restart();

  await expect(getShelterRow(page, SHELTER)).toBeVisible();
});
