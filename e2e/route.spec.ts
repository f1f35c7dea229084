import { rm } from 'node:fs/promises';

import { getGridCoordinates } from '../dev/sampleTown';
import { writeSampleSpeeds } from '../dev/sampleTown/traffic';
import { expect, test } from './support/fixtures';
import {
  launchShelterDetail,
  openRoutePicker,
  SPEEDS_PATH,
  waitForRouteField,
} from './support/routePicker';

test('acceptance check 10: the chosen app opens with the shelter as its destination', async ({
  page,
  device,
  stack,
}) => {
  const { lat, lon } = await launchShelterDetail(device, stack);

  await openRoutePicker(device);
  await page.getByRole('radio', { name: /^Drive · \d+ min$/ }).click();
  await page.getByRole('button', { name: 'Open in Google Maps' }).click();

  await expect
    .poll(() => device.getDeviceActions())
    .toEqual([
      {
        type: 'navigate',
        value: `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)},${lon.toFixed(6)}&travelmode=driving&dir_action=navigate`,
      },
    ]);
});

test('both modes have a time, and the route is on the map', async ({ page, device, stack }) => {
  await launchShelterDetail(device, stack);

  await openRoutePicker(device);

  await expect(page.getByRole('radio', { name: /^Drive · \d+ min$/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Walk · \d+ min$/ })).toBeVisible();
  await expect(page.getByText('Without live traffic')).toBeVisible();
  await expect(page.getByTestId('map-polyline').first()).toBeAttached();
});

test('offline, the straight line is labelled and hand-off works', async ({
  page,
  device,
  stack,
}) => {
  const { lat, lon } = await launchShelterDetail(device, stack);
  await device.setOffline(true);

  await openRoutePicker(device);
  await page.getByRole('button', { name: 'Open in Waze' }).click();

  await expect(page.getByText(/^Straight-line distance to/)).toBeVisible();
  await expect(page.getByText(/^0\.\d mi northeast$/)).toBeVisible();
  await expect
    .poll(() => device.getDeviceActions())
    .toEqual([
      { type: 'navigate', value: `waze://?ll=${lat.toFixed(6)},${lon.toFixed(6)}&navigate=yes` },
    ]);
});

test('outside the road graph, the straight line is labelled', async ({ page, device, stack }) => {
  await launchShelterDetail(device, stack, { position: { lat: 30.6, lon: -88.735 } });

  await openRoutePicker(device);

  await expect(page.getByText(/outside our road map/)).toBeVisible();
  await expect(page.getByText(/^\d+ mi south$/)).toBeVisible();
});

test('the route goes around a flood warning', async ({ page, device, stack }) => {
  stack.nws.issueAlert({ center: getGridCoordinates({ column: 29, row: 9 }), radiusKm: 0.15 });
  const shelter = await launchShelterDetail(device, stack);
  await waitForRouteField(stack, shelter, 'avoidedWarnings');

  await openRoutePicker(device);

  await expect(page.getByText('Avoids warning area')).toBeVisible();
  await expect(page.getByTestId('map-polygon').last()).toBeAttached();
});

test.describe('with a speed file', () => {
  test.use({ serverEnvironment: { TRAFFIC_SPEEDS_SOURCE: SPEEDS_PATH } });
  test.afterEach(() => rm(SPEEDS_PATH));

  test('the delay and the age of the traffic data are shown', async ({ page, device, stack }) => {
    await writeSampleSpeeds(SPEEDS_PATH);
    const shelter = await launchShelterDetail(device, stack);
    await waitForRouteField(stack, shelter, 'traffic');

    await openRoutePicker(device);

    await expect(page.getByText(/^\+\d+ min congestion$/)).toBeVisible();
    await expect(page.getByText(/^Traffic updated/)).toBeVisible();
  });
});
