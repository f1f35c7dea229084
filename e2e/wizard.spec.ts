import { ApiClient } from '../dev/stack/apiClient';
import {
  chooseFromLibrary,
  completeStepsBeforeMedia,
  continueToStep,
  getButton,
  getVisibleText,
  openCommunityTab,
  openMyContributions,
  SHELTER_NAME,
} from './support/community';
import { expect, test } from './support/fixtures';
import {
  addVirtualAuthenticator,
  createPasskeyAccount,
  launchSignedIn,
  signInAtIssuer,
} from './support/signIn';

test.use({ dataset: 'empty' });

async function openWizard({ device, stack }) {
  await launchSignedIn(device, await stack.signInUser('Test user 1'));
  await openCommunityTab(device.page);
  await getButton(device.page, 'Add Shelter').click();
}

async function openReviewWithPhoto({ device, stack }) {
  await openWizard({ device, stack });
  await completeStepsBeforeMedia(device.page);
  await chooseFromLibrary(device.page, ['entrance.jpg']);
  await expect(getButton(device.page, 'Remove photo 1')).toBeVisible();
  await continueToStep(device.page, 5);
}

/** Lets the server commit each of the first `lossCount` matching requests, then drops the response. */
async function loseResponses(page, url, lossCount) {
  let remainingCount = lossCount;
  await page.route(url, async route => {
    if (route.request().method() !== 'POST' || remainingCount-- <= 0) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

test('acceptance check 2: a visitor signs in with a passkey and adds a pending shelter', async ({
  page,
  device,
  stack,
}) => {
  await addVirtualAuthenticator(page);
  await device.launch();
  await getButton(page, 'Add Shelter').first().click();
  await createPasskeyAccount(page, 'Test user 1');

  await page
    .getByRole('group', { name: 'Map for choosing the location' })
    .click({ position: { x: 120, y: 200 } });
  await continueToStep(page, 2);
  await page.getByRole('textbox', { name: 'Name' }).fill(SHELTER_NAME);
  await page.getByRole('radio', { name: 'School' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).fill('WiFi, showers');
  await continueToStep(page, 3);
  await page.getByRole('checkbox', { name: 'Flood' }).click();
  await page.getByRole('textbox', { name: 'Capacity' }).fill('120');
  await page.getByRole('radiogroup', { name: 'Pets' }).getByRole('radio', { name: 'Yes' }).click();
  await continueToStep(page, 4);
  await chooseFromLibrary(page, ['entrance.jpg', 'walkway.mp4']);
  await expect(getButton(page, 'Remove video 2')).toBeVisible();
  await continueToStep(page, 5);
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: SHELTER_NAME })).toBeVisible();
  await expect(getVisibleText(page, 'Unverified – community submitted')).toBeVisible();
  await expect(page.getByRole('button', { name: /^View (photo|video)/ })).toHaveCount(2);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: `Pin: ${SHELTER_NAME}` })).toHaveAccessibleName(
    /Unverified/,
  );
  await openMyContributions(page);
  await expect(getButton(page, `${SHELTER_NAME}, Pending review`)).toBeVisible();
  expect(
    await stack.query(
      'SELECT category, tags, hazards::text[], capacity, pets, water FROM shelters',
    ),
  ).toEqual([
    {
      category: 'school',
      tags: ['wifi', 'showers'],
      hazards: ['flood'],
      capacity: 120,
      pets: true,
      water: null,
    },
  ]);
});

test('acceptance check 9: offline, Submit is disabled with the reason', async ({
  page,
  device,
  stack,
}) => {
  await openWizard({ device, stack });
  await completeStepsBeforeMedia(page);
  await continueToStep(page, 5);

  await device.setOffline(true);

  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(page.getByText("You can't submit while offline.")).toBeVisible();
});

test('acceptance check 12: a 90 s video is rejected', async ({ page, device, stack }) => {
  await openWizard({ device, stack });
  await completeStepsBeforeMedia(page);

  await chooseFromLibrary(page, ['ninetySeconds.mp4']);

  await expect(page.getByText('Videos must be 60 s or shorter.')).toBeVisible();
  await expect(getButton(page, 'Remove video 1')).toHaveCount(0);
});

test("a draft's photo survives a restart that clears the picker's cache, and uploads", async ({
  page,
  device,
  stack,
}) => {
  await openReviewWithPhoto({ device, stack });

  await device.restart();
  await openCommunityTab(page);
  await page.getByRole('button', { name: /^Continue your draft/ }).click();
  await getButton(page, 'Submit').click();

  await expect(getButton(page, 'View photo 1')).toBeVisible();
});

test('retries after lost responses create one shelter', async ({ page, device, stack }) => {
  await openReviewWithPhoto({ device, stack });
  await loseResponses(page, `${stack.apiUrl}/shelters`, 4);

  await getButton(page, 'Submit').click();
  for (let retryCount = 0; retryCount < 4; retryCount++) {
    await getButton(page, 'Retry').click();
  }

  await expect(getButton(page, 'View photo 1')).toBeVisible();
  expect(await stack.query('SELECT id FROM shelters')).toHaveLength(1);
  expect(await stack.query('SELECT id FROM media')).toHaveLength(1);
});

test('an upload that failed before a restart finishes after it', async ({
  page,
  device,
  stack,
}) => {
  await openReviewWithPhoto({ device, stack });
  await page.route(`${stack.apiUrl}/media?*`, route => route.abort());
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Retry upload')).toBeVisible();

  await page.unrouteAll();
  await device.restart();

  await expect.poll(() => stack.query('SELECT id FROM media')).toHaveLength(1);
});

test('a possible duplicate is submitted only after confirmation', async ({
  page,
  device,
  stack,
}) => {
  await (await ApiClient.signIn(stack, 'Test user 2')).createShelter({ name: SHELTER_NAME });
  await openWizard({ device, stack });
  await completeStepsBeforeMedia(page, 'Oak St Hall');
  await continueToStep(page, 5);

  await getButton(page, 'Submit').click();
  await expect(page.getByRole('dialog', { name: 'Possible duplicate' })).toContainText(
    SHELTER_NAME,
  );
  expect(await stack.query('SELECT id FROM shelters')).toHaveLength(1);
  await getButton(page, 'Submit anyway').click();

  await expect(page.getByRole('heading', { name: 'Oak St Hall' })).toBeVisible();
});

test('a session that ends before Submit resumes the submission after sign-in', async ({
  page,
  device,
  stack,
}) => {
  await openWizard({ device, stack });
  await completeStepsBeforeMedia(page);
  await continueToStep(page, 5);
  await stack.query('DELETE FROM sessions');

  await getButton(page, 'Submit').click();
  await signInAtIssuer(page);

  await expect(page.getByRole('heading', { name: SHELTER_NAME })).toBeVisible();
});
