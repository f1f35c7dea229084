import {
  denyNotificationPermission,
  enableNotifications,
  getNotifications,
  getTab,
  savePlace,
} from './support/alerts';
import { expect, test } from './support/fixtures';

async function getTitles(device) {
  return (await getNotifications(device)).map(notification => notification.title);
}

/** Deliveries arrive in order, so every earlier one has been displayed when the test one is. */
async function getTitlesBeforeTest(device) {
  await getTab(device.page, 'Settings').click();
  await device.page.getByRole('button', { name: 'Send a test notification' }).click();
  await expect.poll(() => getTitles(device)).toContain('Test notification');
  return (await getTitles(device)).filter(title => title !== 'Test notification');
}

test('a test notification arrives over the socket', async ({ page, device }) => {
  const frames = [];
  page.on('websocket', socket => socket.on('framereceived', frame => frames.push(frame.payload)));
  await device.launch();
  await enableNotifications(page);

  await page.getByRole('button', { name: 'Send a test notification' }).click();

  await expect.poll(() => getTitles(device)).toEqual(['Test notification']);
  expect(frames.map(frame => JSON.parse(frame).type)).toContain('delivery');
});

test('an alert over the device and a saved place notifies once, also after a restart', async ({
  page,
  device,
  stack,
}) => {
  await device.launch();
  await savePlace(page, 'Home');
  await enableNotifications(page);

  stack.nws.issueAlert({ event: 'Tornado Warning' });
  await stack.nws.waitForIngestion();
  await expect.poll(() => getTitles(device)).toContain('Tornado Warning');
  expect(await getTitlesBeforeTest(device)).toEqual(['Tornado Warning']);

  await device.restart();
  expect(await getTitlesBeforeTest(device)).toEqual([]);
});

test('pressing a notification opens its alert', async ({ page, device, stack }) => {
  await device.launch();
  await enableNotifications(page);
  stack.nws.issueAlert({ event: 'Tornado Warning' });

  await page.getByRole('complementary').getByRole('button', { name: 'Tornado Warning' }).click();

  await expect(page.getByRole('heading', { name: 'Take cover now' })).toBeVisible();
});

test('an escalation notifies again, as an emergency', async ({ page, device, stack }) => {
  await device.launch();
  await enableNotifications(page);
  const alertId = stack.nws.issueAlert({ event: 'Flash Flood Warning' });
  await expect.poll(() => getTitles(device)).toHaveLength(1);

  stack.nws.escalateAlert(alertId);

  await expect
    .poll(() => getTitles(device))
    .toEqual(['Flash Flood Warning', 'Emergency: Flash Flood Warning']);
});

test('an alert issued while the device is offline arrives on reconnect', async ({
  page,
  device,
  stack,
}) => {
  await device.launch();
  await enableNotifications(page);
  await device.setOffline(true);
  stack.nws.issueAlert({ event: 'Tornado Warning' });
  await stack.nws.waitForIngestion();
  expect(await getTitles(device)).toEqual([]);

  await device.setOffline(false);

  await expect.poll(() => getTitles(device)).toEqual(['Tornado Warning']);
});

test('an evacuation order notifies although no hazard is chosen', async ({
  page,
  device,
  stack,
}) => {
  await device.launch({ initialUrl: 'nearhaven://settings' });
  await page.getByRole('button', { name: /^Hazards to alert on/ }).click();
  await page.getByRole('checkbox', { name: /^All hazards/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await enableNotifications(page);

  stack.nws.issueAlert({ event: 'Flash Flood Warning' });
  stack.nws.issueAlert({ event: 'Evacuation Immediate' });
  await expect.poll(() => getTitles(device)).toContain('Evacuation Immediate');

  expect(await getTitlesBeforeTest(device)).toEqual(['Evacuation Immediate']);
});

test('a denied permission reverts the toggle and links to the system settings', async ({
  page,
  device,
}) => {
  await device.launch({ initialUrl: 'nearhaven://settings' });
  await denyNotificationPermission(page);
  const toggle = page.getByRole('switch', { name: 'Alert notifications' });

  await toggle.click();
  await page.getByRole('button', { name: 'Open system settings' }).click();

  await expect(toggle).not.toBeChecked();
  expect(await device.getDeviceActions()).toEqual([{ type: 'openAppSettings' }]);
});

test('turning notifications off deletes the registration', async ({ page, device, stack }) => {
  const listRegistrations = () => stack.query('SELECT 1 FROM push_registrations');
  await device.launch();
  await enableNotifications(page);
  expect(await listRegistrations()).toHaveLength(1);

  await page.getByRole('switch', { name: 'Alert notifications' }).click();

  await expect.poll(listRegistrations).toHaveLength(0);
});
