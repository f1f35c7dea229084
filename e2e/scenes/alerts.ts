import { getAlertCard, getTab, savePlace } from '../support/alerts';
import { expect } from '../support/fixtures';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'active alerts',
    async run({ page, device, stack, capture }) {
      const tornadoId = stack.nws.issueAlert({
        event: 'Tornado Warning',
        radiusKm: 2,
        center: { lat: 30.375, lon: -88.735 },
      });
      stack.nws.issueAlert({ event: 'Flood Watch', isCountyWide: true, durationMinutes: 1200 });
      stack.nws.issueAlert({ event: 'Wind Advisory', isCountyWide: true });
      await device.launch();
      await expect(page.getByRole('button', { name: /^Take cover now.*2 more/ })).toBeVisible();
      await capture('map-banner');

      await savePlace(page, 'Home');
      await getTab(page, 'Alerts').click();
      await expect(page.getByRole('radio', { name: 'Home · 3' })).toBeVisible();
      await capture('list');

      await getAlertCard(page, 'Flood Watch').click();
      await capture('detail-watch');
      await page.getByRole('button', { name: 'Back' }).click();
      await getAlertCard(page, 'Tornado Warning').click();
      await capture('detail');
      await page.getByRole('button', { name: /^More tips/ }).scrollIntoViewIfNeeded();
      await capture('detail-shelters');

      stack.nws.cancelAlert(tornadoId);
      await page.getByRole('heading', { name: 'This alert has ended' }).scrollIntoViewIfNeeded();
      await capture('detail-ended');

      await page.getByRole('button', { name: 'See current alerts' }).click();
      await device.setOffline(true);
      await expect(page.getByText("Can't check alerts")).toBeVisible();
      await capture('list-offline');
    },
  },
  {
    name: 'no alerts',
    options: { baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      await device.launch({ position: null, initialUrl: 'nearhaven://alerts' });
      await expect(page.getByRole('button', { name: 'Turn on location' })).toBeVisible();
      await capture('no-location');

      await device.launch({ initialUrl: 'nearhaven://alerts' });
      await expect(page.getByText('No active alerts')).toBeVisible();
      await capture('empty');

      stack.nws.setFailure('unavailable');
      await expect(page.getByRole('heading', { name: "Can't check alerts" })).toBeVisible();
      await capture('outage');

      await device.launch({
        position: { lat: 43.65, lon: -79.38 },
        initialUrl: 'nearhaven://alerts',
      });
      await expect(page.getByText('Alerts are currently available in the USA only.')).toBeVisible();
      await capture('outside-usa');

      await device.openDeepLink('nearhaven://alerts/unknown');
      await expect(page.getByText('This alert is no longer available')).toBeVisible();
      await capture('detail-missing');

      await page.route(`${stack.apiUrl}/alerts/*`, route => route.abort());
      await page.route(`${stack.apiUrl}/alerts?*`, () => undefined);
      await device.launch({ position: { lat: 35, lon: -90 }, initialUrl: 'nearhaven://alerts' });
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await capture('loading');

      await device.openDeepLink('nearhaven://alerts/unknown');
      await expect(page.getByText("Can't load this alert")).toBeVisible();
      await capture('detail-failed');
    },
  },
];
