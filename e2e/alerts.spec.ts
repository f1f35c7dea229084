import { getAlertCard, getTab, savePlace } from './support/alerts';
import { expect, test } from './support/fixtures';

const TORONTO = { lat: 43.6532, lon: -79.3832 };
const HOUSTON = { lat: 29.7604, lon: -95.3698 };

test('acceptance check 7: an active alert is listed with its severity and expiry time', async ({
  page,
  device,
  stack,
}) => {
  stack.nws.issueAlert({ event: 'Flash Flood Warning', severity: 'Severe' });
  await stack.nws.waitForIngestion();
  const response = await page.request.get(`${stack.apiUrl}/alerts?lat=30.37&lon=-88.738`);
  const [{ expires }] = (await response.json()).items;
  const expiryTime = new Date(expires)
    .toLocaleTimeString('en-US', { timeZone: 'America/Chicago', timeStyle: 'short' })
    .replace(/\s/g, ' ');

  await device.launch();
  await getTab(page, 'Alerts').click();

  const card = getAlertCard(page, 'Flash Flood Warning');
  await expect(card).toContainText('Severe');
  await expect(card).toContainText(expiryTime);
});

test('acceptance check 8: outside the USA the notice is shown and no request is made', async ({
  page,
  device,
}) => {
  const alertRequests = [];
  page.on('request', request => {
    if (new URL(request.url()).pathname === '/alerts') alertRequests.push(request.url());
  });

  await device.launch({ position: TORONTO });
  await getTab(page, 'Alerts').click();
  await expect(page.getByText('Alerts are currently available in the USA only.')).toBeVisible();
  await page.getByRole('button', { name: 'Check for alerts now' }).click();

  await expect(page.getByRole('button', { name: 'Check for alerts now' })).toBeEnabled();
  expect(alertRequests).toEqual([]);
});

test('an alert appears and disappears without a refresh', async ({ page, device, stack }) => {
  await device.launch({ initialUrl: 'nearhaven://alerts' });
  await expect(page.getByText('No active alerts')).toBeVisible();

  const alertId = stack.nws.issueAlert({ event: 'Tornado Warning' });
  await expect(getAlertCard(page, 'Tornado Warning')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alerts, 1 active' })).toBeVisible();

  stack.nws.cancelAlert(alertId);
  await expect(page.getByText('No active alerts')).toBeVisible();
});

test('an NWS outage is never shown as "no alerts"', async ({ page, device, stack }) => {
  await device.launch({ initialUrl: 'nearhaven://alerts' });
  await expect(page.getByText('No active alerts')).toBeVisible();

  stack.nws.setFailure('unavailable');
  await expect(page.getByRole('heading', { name: "Can't check alerts" })).toBeVisible();
  await expect(page.getByText(/Last successful check: .* C[SD]T/)).toBeVisible();
  await expect(page.getByText('No active alerts')).toBeHidden();

  stack.nws.setFailure(null);
  await expect(page.getByText('No active alerts')).toBeVisible();
});

test('an active alert can be read after an offline restart', async ({ page, device, stack }) => {
  stack.nws.issueAlert({ event: 'Tornado Warning' });
  await device.launch({ initialUrl: 'nearhaven://alerts' });
  await expect(getAlertCard(page, 'Tornado Warning')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('persist:alertCache')?.includes('Tornado'));

  await device.setOffline(true);
  await device.restart();
  await getTab(page, 'Alerts').click();
  await expect(page.getByText("Can't check alerts")).toBeVisible();
  await getAlertCard(page, 'Tornado Warning').click();

  await expect(page.getByRole('heading', { name: 'Take cover now' })).toBeVisible();
});

test("the map's banner opens the alert, with the shelters for its hazard", async ({
  page,
  device,
  stack,
}) => {
  stack.nws.issueAlert({ event: 'Tornado Warning' });
  await device.launch();

  await page.getByRole('button', { name: /^Take cover now, Tornado Warning/ }).click();

  await expect(page.getByText('Do not drive to a distant shelter.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Depot Storm Shelter/ })).toBeVisible();
});

test('an open alert says so when it is cancelled', async ({ page, device, stack }) => {
  const alertId = stack.nws.issueAlert({ event: 'Tornado Warning' });
  await device.launch({ initialUrl: 'nearhaven://alerts' });
  await getAlertCard(page, 'Tornado Warning').click();
  await expect(page.getByRole('heading', { name: 'Take cover now' })).toBeVisible();

  stack.nws.cancelAlert(alertId);

  await expect(page.getByRole('heading', { name: 'This alert has ended' })).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a saved place in Houston lists its alert with the time's zone", async ({
    page,
    device,
    stack,
  }) => {
    stack.nws.issueAlert({ event: 'Tornado Warning', center: HOUSTON });
    // The first search waits for the gazetteer index, which can outlast the app's request timeout.
    await page.request.get(`${stack.apiUrl}/geocode?q=Houston`, { timeout: 0 });
    await device.launch({ position: { lat: 40.7128, lon: -74.006 } });
    await savePlace(page, 'Family', 'Houston, TX');

    await getTab(page, 'Alerts').click();
    await page.getByRole('radio', { name: 'Family · 1' }).click();

    await expect(getAlertCard(page, 'Tornado Warning')).toContainText(/M E[SD]T/);
  });
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-US' });

  test('the event and action are translated and the original is labelled', async ({
    page,
    device,
    stack,
  }) => {
    stack.nws.issueAlert({ event: 'Tornado Warning' });
    await device.launch({ initialUrl: 'nearhaven://alerts' });

    await getAlertCard(page, 'Alerta de tornado').click();

    await expect(page.getByRole('heading', { name: 'Protéjase ahora' })).toBeVisible();
    await expect(page.getByText('Original en inglés')).toBeVisible();
  });
});
