import { SAMPLE_POSITION } from '../dev/sampleTown';
import { enableNotifications, getAlertCard, getTab, savePlace } from './support/alerts';
import { expect, test } from './support/fixtures';

const KILOMETERS_PER_DEGREE = 111.195;

/** Inserts an open, verified shelter `distanceKm` north of the device and returns its latitude. */
async function insertShelter(stack, name, distanceKm, fields = {}) {
  const { category = 'school', accessible = null, pets = null } = fields;
  const lat = Number((SAMPLE_POSITION.lat + distanceKm / KILOMETERS_PER_DEGREE).toFixed(4));
  await stack.query(
    `INSERT INTO shelters (name, lat, lon, category, accessible, pets, hazards, status,
                           operating_status, operating_status_source, operating_status_confirmed_at)
     VALUES ($1, $2, $3, $4, $5, $6, '{flood,tornado}', 'verified', 'open', 'moderator', now())`,
    [name, lat, SAMPLE_POSITION.lon, category, accessible, pets],
  );
  return lat;
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function getActionValues(device, type) {
  const actions = await device.getDeviceActions();
  return actions.filter(action => action.type === type).map(action => action.value);
}

test.describe('with shelters of known facilities', () => {
  test.use({ dataset: 'empty' });

  test('a wheelchair user with a pet in a flash flood gets a shelter for both, outside the warning', async ({
    page,
    device,
    stack,
  }) => {
    const suitable = { accessible: true, pets: true };
    await insertShelter(stack, 'Flooded hall', 0.3, suitable);
    await insertShelter(stack, 'Basement hall', 1.5, { ...suitable, category: 'basement' });
    await insertShelter(stack, 'Stairs hall', 1.8, { accessible: false, pets: true });
    await insertShelter(stack, 'No pets hall', 2, { accessible: true, pets: false });
    await insertShelter(stack, 'Unsure hall', 2.5, { accessible: true });
    await insertShelter(stack, 'Suitable hall', 3, suitable);
    stack.nws.issueAlert({ event: 'Flash Flood Warning', center: SAMPLE_POSITION, radiusKm: 1 });
    await device.launch({ initialUrl: 'nearhaven://settings' });
    await getButton(page, /^Your needs/).click();
    await page.getByRole('checkbox', { name: /^Wheelchair/ }).click();
    await page.getByRole('checkbox', { name: /^Pets/ }).click();
    await getButton(page, 'Back').click();

    await getTab(page, 'Map').click();

    await expect(
      getButton(page, /^Best match for you: Suitable hall, .*outside the warning area/),
    ).toBeVisible();
    await expect(getButton(page, /^Backup: Unsure hall, .*Pets: Call to check/)).toBeAttached();
  });

  test('a tornado warning says to take cover and does not suggest a drive', async ({
    page,
    device,
    stack,
  }) => {
    await insertShelter(stack, 'Distant bunker', 2, { category: 'bunker' });
    stack.nws.issueAlert({ event: 'Tornado Warning' });

    await device.launch();

    await expect(page.getByRole('heading', { name: 'Take cover where you are' })).toBeVisible();
    await expect(getButton(page, /^Distant bunker/)).toBeAttached();
    await expect(getButton(page, /^(Route to|Walk there)/)).toHaveCount(0);
  });

  test('navigation to the best match starts in two taps from launch', async ({
    page,
    device,
    stack,
  }) => {
    const lat = await insertShelter(stack, 'Near hall', 1);
    await device.launch();

    await getButton(page, 'Route to Near hall').click();
    await getButton(page, 'Open in Google Maps').click();

    await expect
      .poll(() => getActionValues(device, 'navigate'))
      .toEqual([expect.stringContaining(String(lat))]);
  });

  test('a destination that fills on the way notifies and offers the backup', async ({
    page,
    device,
    stack,
  }) => {
    await insertShelter(stack, 'Near hall', 1);
    await insertShelter(stack, 'Far hall', 2);
    await device.launch();
    await enableNotifications(page);
    await getTab(page, 'Map').click();
    await getButton(page, 'Route to Near hall').click();
    await expect(getButton(page, 'Open in Google Maps')).toBeVisible();

    await stack.query("UPDATE shelters SET operating_status = 'full' WHERE name = 'Near hall'");
    await page
      .getByRole('complementary')
      .getByRole('button', { name: 'Your shelter is full' })
      .click();

    await expect(page.getByText('Near hall is now full.', { exact: true })).toBeVisible();
    await expect(getButton(page, /^Go here instead: Far hall/)).toBeVisible();
  });

  test.describe('in Spanish', () => {
    test.use({ locale: 'es-US' });

    test('a Spanish speaker gets the action and the best match in Spanish', async ({
      page,
      device,
      stack,
    }) => {
      await insertShelter(stack, 'Escuela Central', 3);
      stack.nws.issueAlert({ event: 'Flash Flood Warning', center: SAMPLE_POSITION, radiusKm: 1 });
      await device.launch({ initialUrl: 'nearhaven://alerts' });

      await getAlertCard(page, 'Alerta de inundación repentina').click();

      await expect(page.getByRole('heading', { name: 'Vaya a un lugar alto' })).toBeVisible();
      await expect(
        getButton(page, /^La mejor opción para usted: Escuela Central, .*fuera de la zona/),
      ).toBeVisible();
    });
  });
});

test('a plan opens offline with its route and shares as one short text', async ({
  page,
  device,
}) => {
  await device.launch();
  await savePlace(page, 'Home');
  await getTab(page, 'Tips').click();
  await getButton(page, /^Your plan/).click();
  await getButton(page, /^Home/).click();
  await getButton(page, 'Suggest shelters').click();
  await page.waitForFunction(() => localStorage.getItem('persist:plans')?.includes('polyline'));

  await device.setOffline(true);
  await device.restart();
  await getTab(page, 'Tips').click();
  await getButton(page, /^Your plan/).click();
  await getButton(page, /^Home, 2 shelters saved/).click();
  await expect(page.getByText(/min by car/)).toBeVisible();
  await getButton(page, 'Share this plan').click();

  const [message] = await getActionValues(device, 'shareText');
  expect(message).toMatch(
    /^Emergency plan for Home\nGo to: .+555-.+\nBackup: .+\nGo-bag: 0 of 14 packed$/,
  );
  expect(message.length).toBeLessThan(320);
});

test('"I\'m safe" shares the time and the position', async ({ page, device }) => {
  await device.launch();
  await expect(page.getByTestId('map-user-position')).toBeAttached();
  await getTab(page, 'Tips').click();
  await getButton(page, /^Your plan/).click();

  await getButton(page, "I'm safe").click();

  expect(await getActionValues(device, 'shareText')).toEqual([
    expect.stringMatching(/^I'm safe \(.+C[SD]T\)\.\nMy position: 30\.3\d+, -88\.7\d+$/),
  ]);
});
