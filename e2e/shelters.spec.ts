import { SAMPLE_POSITION } from '../dev/sampleTown';
import { expect, test } from './support/fixtures';
import { getShelterLink, getShelterPin, getShelterRow, searchPlace } from './support/shelters';

const OPEN_SHELTER = 'Bayview Community Center';
const STANDBY_SHELTER = 'Heron Middle School';
const PENDING_SHELTER = 'Harbor Chapel Hall';

test.describe('with an empty database', () => {
  test.use({ dataset: 'empty' });

  test('acceptance check 1: the map centres on the user and invites a first shelter', async ({
    page,
    device,
  }) => {
    await device.launch({ position: SAMPLE_POSITION });

    await expect(page.getByText('No shelters nearby yet – add one.')).toBeVisible();
    const userPosition = page.getByTestId('map-user-position');
    await expect(userPosition).toBeInViewport();
    const box = await userPosition.boundingBox();
    expect(box!.x + box!.width / 2).toBeCloseTo(page.viewportSize()!.width / 2, 0);
  });
});

test('a pin opens its detail', async ({ page, device }) => {
  await device.launch();

  await getShelterPin(page, PENDING_SHELTER).click();

  await expect(page.getByRole('heading', { name: PENDING_SHELTER })).toBeVisible();
  await expect(
    page.getByText('Unverified – community submitted').filter({ visible: true }),
  ).toBeVisible();
});

test('the list is still open after returning from a detail', async ({ page, device }) => {
  await device.launch();

  await getShelterRow(page, STANDBY_SHELTER).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getShelterRow(page, PENDING_SHELTER)).toBeInViewport();
});

test('a deep link opens the detail, and Back leads to the map', async ({ page, device, stack }) => {
  await device.launch({ initialUrl: await getShelterLink(stack, OPEN_SHELTER) });
  await expect(page.getByRole('heading', { name: OPEN_SHELTER })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getShelterPin(page, PENDING_SHELTER)).toBeInViewport();
});

test('a deep link to a hidden or malformed shelter reveals nothing', async ({
  page,
  device,
  stack,
}) => {
  for (const initialUrl of [
    await getShelterLink(stack, 'Cannery Loft'),
    'nearhaven://shelters/12',
  ]) {
    await device.launch({ initialUrl });

    await expect(page.getByText('This shelter is no longer listed.')).toBeVisible();
  }
});

test('Call and Share hand the shelter to the system', async ({ page, device, stack }) => {
  const link = await getShelterLink(stack, OPEN_SHELTER);
  await device.launch({ initialUrl: link });

  await page.getByRole('button', { name: 'Call this shelter' }).click();
  await page.getByRole('button', { name: 'Share this shelter' }).click();

  expect(await device.getDeviceActions()).toMatchObject([
    { type: 'dialPhone', value: '228-555-0100' },
    { type: 'shareText', value: expect.stringMatching(`^${OPEN_SHELTER}\\n[^]*\\n${link}$`) },
  ]);
});

test('without location, the search box is focused and the map reopens on the last search', async ({
  page,
  device,
}) => {
  await device.launch({ position: null });
  await expect(page.getByText('Enable location or search a place.')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();

  await searchPlace(page, 'pascagoula');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Near Pascagoula, MS')).toBeVisible();
  await device.restart();

  await expect(page.getByText('Near Pascagoula, MS')).toBeVisible();
  await expect(getShelterRow(page, 'Ferry Road Clinic')).toBeAttached();
});

test('the wheelchair filter lists yes, offers unknown separately and never lists no', async ({
  page,
  device,
  stack,
}) => {
  await stack.query(
    'UPDATE shelters SET accessible = CASE name WHEN $1 THEN true WHEN $2 THEN NULL ELSE false END',
    [STANDBY_SHELTER, PENDING_SHELTER],
  );
  const rows = page.getByRole('button', { name: /, [\d.]+ mi, / });
  await device.launch();

  await page.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await expect(rows).toHaveText([new RegExp(STANDBY_SHELTER)]);
  await page.getByRole('button', { name: 'Show unconfirmed shelters too' }).click();

  await expect(rows).toHaveText([
    new RegExp(STANDBY_SHELTER),
    new RegExp(`${PENDING_SHELTER}.*Not confirmed: Wheelchair`),
  ]);
});

test('the filter sheet narrows the list and the pins', async ({ page, device }) => {
  await device.launch();
  await expect(getShelterPin(page, PENDING_SHELTER)).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Verified only' }).click();
  await page.getByRole('button', { name: 'Show shelters' }).click();

  await expect(getShelterRow(page, STANDBY_SHELTER)).toBeVisible();
  await expect(getShelterRow(page, PENDING_SHELTER)).toBeHidden();
  await expect(getShelterPin(page, PENDING_SHELTER)).toBeHidden();
});

test('occupancy above capacity shows as full on an open map, without a reload', async ({
  page,
  device,
  stack,
}) => {
  await device.launch();
  await expect(getShelterRow(page, OPEN_SHELTER)).toContainText('Open');

  await stack.query('UPDATE shelters SET capacity = 100, occupancy = 120 WHERE name = $1', [
    OPEN_SHELTER,
  ]);

  await expect(getShelterRow(page, OPEN_SHELTER)).toContainText('Full');
  await expect(getShelterPin(page, OPEN_SHELTER)).toHaveAccessibleName(/, Full$/);
});

test('the map style follows the system theme until another is chosen', async ({ page, device }) => {
  await device.launch();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('[data-map=dark]')).toBeVisible();

  await page.getByRole('button', { name: 'Map style' }).click();
  await page.getByRole('radio', { name: 'Satellite' }).click();

  await expect(page.locator('[data-map=satellite]')).toBeVisible();
});

test('when the map fails to load, pins and the list remain with a retry toast', async ({
  page,
  device,
}) => {
  await device.launch({ baseMap: 'failing' });

  await expect(page.getByText("The map couldn't load.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(getShelterPin(page, PENDING_SHELTER)).toBeVisible();
  await getShelterRow(page, STANDBY_SHELTER).click();
  await expect(page.getByRole('heading', { name: STANDBY_SHELTER })).toBeVisible();
});

test('a shelter can be found and routed to by focus and labels alone, without the map', async ({
  page,
  device,
}) => {
  await device.launch({ baseMap: 'failing' });
  await expect(getShelterRow(page, STANDBY_SHELTER)).toHaveAccessibleName(
    `${STANDBY_SHELTER}, 0.2 mi, Opens when activated, Verified`,
  );

  await page.getByRole('button', { name: /^Nearest shelters/, expanded: false }).press('Enter');
  await expect(
    page.getByRole('button', { name: /^Nearest shelters/, expanded: true }),
  ).toBeFocused();
  await getShelterRow(page, OPEN_SHELTER).press('Enter');
  await expect(page.getByRole('img', { name: 'Pets: Yes' })).toBeAttached();
  await page.getByRole('button', { name: 'Route', exact: true }).press('Enter');

  await expect(page.getByText('Open in…')).toBeVisible();
});

test.describe('with the national registry', () => {
  test.use({ dataset: 'real' });

  test("a search for Houston lists Houston's shelters", async ({ page, device }) => {
    await device.launch();

    await searchPlace(page, 'Houston');
    await page.getByRole('button', { name: 'Houston, TX', exact: true }).click();
    await expect(page.getByText('Near Houston, TX')).toBeVisible();
    await page
      .getByRole('button', { name: /, [\d.]+ mi, .*Verified$/ })
      .first()
      .click();

    await expect(page.getByText(/, Houston, TX/i)).toBeAttached();
  });
});
