import { ApiClient } from '../dev/stack/apiClient';
import {
  changeShelterName,
  chooseFromLibrary,
  getButton,
  getVisibleText,
  openCommunityTab,
  openMyContributions,
  SHELTER_NAME,
} from './support/community';
import { expect, test } from './support/fixtures';
import { launchSignedIn, signInAtIssuer } from './support/signIn';

test.use({ dataset: 'empty' });

async function createShelter(stack) {
  const owner = await ApiClient.signIn(stack, 'Test owner');
  const shelterId = await owner.createShelter({ name: SHELTER_NAME });
  return { owner, shelterId, initialUrl: `nearhaven://shelters/${shelterId}` };
}

async function rateAs(stack, displayName, shelterId, rating) {
  const client = await ApiClient.signIn(stack, displayName);
  await client.rateShelter(shelterId, rating);
  return client.session;
}

async function submitStars(page, label) {
  await page.getByRole('radio', { name: label }).click();
  await getButton(page, 'Submit rating').click();
}

test('acceptance check 4: a third rating of 3 gives 4.0 from 3 ratings', async ({
  page,
  device,
  stack,
}) => {
  const { shelterId, initialUrl } = await createShelter(stack);
  await rateAs(stack, 'Test user 1', shelterId, { stars: 4 });
  await rateAs(stack, 'Test user 2', shelterId, { stars: 5 });
  await device.launch({ initialUrl });

  await getButton(page, 'Rate').click();
  await signInAtIssuer(page, 'Test user 3');
  await submitStars(page, '3 stars');

  await expect(page.getByText('4.0 from 3 ratings')).toBeVisible();
});

test('acceptance check 5: rating again keeps the count and updates the average', async ({
  page,
  device,
  stack,
}) => {
  const { shelterId, initialUrl } = await createShelter(stack);
  await rateAs(stack, 'Test user 1', shelterId, { stars: 4 });
  await launchSignedIn(device, await rateAs(stack, 'Test user 2', shelterId, { stars: 5 }), {
    initialUrl,
  });

  await getButton(page, 'Edit your rating').click();
  await submitStars(page, '1 star');

  await expect(page.getByText('2.5 from 2 ratings')).toBeVisible();
});

test('acceptance check 11: a deleted shelter and its media leave the map and the feed', async ({
  page,
  device,
  stack,
}) => {
  const { owner, shelterId } = await createShelter(stack);
  await owner.uploadMedia(shelterId, 'entrance.jpg');
  await launchSignedIn(device, owner.session);
  await openCommunityTab(page);
  await expect(getButton(page, `View photo of ${SHELTER_NAME}`)).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: `Pin: ${SHELTER_NAME}` }).click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete shelter').click();

  await expect(page.getByText('No shelters nearby yet – add one.')).toBeVisible();
  await expect(page.getByRole('button', { name: `Pin: ${SHELTER_NAME}` })).toHaveCount(0);
  await openCommunityTab(page);
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
});

test('an owner who changes the hazards returns a verified shelter to pending', async ({
  page,
  device,
  stack,
}) => {
  const { owner, initialUrl } = await createShelter(stack);
  await stack.query("UPDATE shelters SET status = 'verified'");
  await launchSignedIn(device, owner.session, { initialUrl });

  await getButton(page, 'Edit').click();
  await getButton(page, 'Change: What it offers').click();
  await page.getByRole('checkbox', { name: 'Tornado' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, 'Unverified – community submitted')).toBeVisible();
});

test('closing the editor with unsaved changes asks first', async ({ page, device, stack }) => {
  const { owner, initialUrl } = await createShelter(stack);
  await launchSignedIn(device, owner.session, { initialUrl });
  await getButton(page, 'Edit').click();
  await getButton(page, 'Change: Name and details').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Another name');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: SHELTER_NAME })).toBeVisible();
});

test('an edit replaces a newer one only after a confirmation', async ({ page, device, stack }) => {
  const { owner, initialUrl } = await createShelter(stack);
  await launchSignedIn(device, owner.session, { initialUrl });
  await getButton(page, 'Edit').click();
  await changeShelterName(page, 'Later name');
  await stack.query("UPDATE shelters SET name = 'Earlier name', updated_at = now()");

  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Someone else changed this shelter')).toBeVisible();
  expect(await stack.query('SELECT name FROM shelters')).toEqual([{ name: 'Earlier name' }]);
  await getButton(page, 'Save anyway').click();

  await expect(page.getByRole('heading', { name: 'Later name' })).toBeVisible();
});

test('a report can be edited and deleted in My Contributions', async ({ page, device, stack }) => {
  const { initialUrl } = await createShelter(stack);
  await launchSignedIn(device, await stack.signInUser('Test user 1'), { initialUrl });
  await getButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await getButton(page, 'Submit report').click();
  await expect(page.getByText('Report sent.')).toBeVisible();
  await getButton(page, 'Back').click();
  await openMyContributions(page, 'Reports');

  await getButton(page, `Edit, ${SHELTER_NAME}`).click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await getButton(page, 'Submit report').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, 'Unsafe')).toBeVisible();
  await getButton(page, `Delete, ${SHELTER_NAME}`).click();
  await getButton(page, 'Delete report').click();

  await expect(page.getByText('No reports')).toBeVisible();
});

test("a blocked contributor's posts leave the feed until they are unblocked", async ({
  page,
  device,
  stack,
}) => {
  const { shelterId } = await createShelter(stack);
  await rateAs(stack, 'Test user 2', shelterId, { stars: 1, comment: 'A rude comment' });
  await launchSignedIn(device, await stack.signInUser('Test user 1'));
  await openCommunityTab(page);

  await getButton(page, 'Block Test user 2').click();
  await getButton(page, 'Block').click();
  await expect(getVisibleText(page, 'A rude comment')).toHaveCount(0);

  await openMyContributions(page, 'Blocked');
  await getButton(page, 'Unblock Test user 2').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'A rude comment')).toBeVisible();
});

test('the feed loads older pages as it scrolls', async ({ page, device, stack }) => {
  await stack.query(
    `INSERT INTO shelters (name, lat, lon, created_at)
     SELECT 'Shelter ' || number, 10, number, now() - make_interval(mins => number) FROM generate_series(1, 45) AS number`,
  );
  await device.launch();
  await openCommunityTab(page);
  await page.getByText('Latest contributions').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'Shelter 45')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('an added video is requested only when it is played', async ({ page, device, stack }) => {
  const { initialUrl } = await createShelter(stack);
  const videoRequests = [];
  page.on('request', request => {
    if (request.resourceType() === 'media' && request.url().startsWith(stack.apiUrl))
      videoRequests.push(request);
  });
  await launchSignedIn(device, await stack.signInUser('Test user 1'), { initialUrl });
  await getButton(page, 'Add media').click();
  await chooseFromLibrary(page, ['walkway.mp4']);
  await getButton(page, 'View video 1, 0:04').click();
  await expect(getButton(page, 'Play video')).toBeVisible();
  expect(videoRequests).toHaveLength(0);

  await getButton(page, 'Play video').click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('a rating can be edited and deleted in My Contributions', async ({ page, device, stack }) => {
  const { shelterId } = await createShelter(stack);
  await (await ApiClient.signIn(stack, 'Test user 1')).rateShelter(shelterId, { stars: 5 });
  await launchSignedIn(device, await stack.signInUser('Test user 1'));
  await openMyContributions(page, 'Ratings');

  await getButton(page, `Edit, ${SHELTER_NAME}`).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await getButton(page, 'Submit rating').click();
  await expect(page.getByRole('img', { name: '2 stars' })).toBeVisible();
  await getButton(page, `Delete, ${SHELTER_NAME}`).click();
  await getButton(page, 'Delete rating').click();

  await expect(page.getByText('No ratings yet')).toBeVisible();
});

test('editing a photo in My Contributions replaces it', async ({ page, device, stack }) => {
  const { owner, shelterId } = await createShelter(stack);
  await owner.uploadMedia(shelterId, 'entrance.jpg');
  await launchSignedIn(device, await stack.signInUser('Test owner'));
  await openMyContributions(page, 'Media');

  await getButton(page, `Edit, ${SHELTER_NAME}`).click();
  await chooseFromLibrary(page, ['walkway.mp4']);

  await expect(page.getByText('Replaced.')).toBeVisible();
  expect(await stack.query('SELECT kind FROM media')).toEqual([{ kind: 'video' }]);
});

test('a replacement that fails to upload keeps the photo', async ({ page, device, stack }) => {
  const { owner, shelterId } = await createShelter(stack);
  await owner.uploadMedia(shelterId, 'entrance.jpg');
  await launchSignedIn(device, await stack.signInUser('Test owner'));
  await openMyContributions(page, 'Media');
  await page.route(`${stack.apiUrl}/media?*`, route => route.abort());

  await getButton(page, `Edit, ${SHELTER_NAME}`).click();
  await chooseFromLibrary(page, ['walkway.mp4']);

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  expect(await stack.query('SELECT kind FROM media')).toEqual([{ kind: 'image' }]);
});

test('a swipe in the viewer shows the next photo', async ({ page, device, stack }) => {
  const { owner, shelterId, initialUrl } = await createShelter(stack);
  await owner.uploadMedia(shelterId, 'entrance.jpg');
  await owner.uploadMedia(shelterId, 'cots.jpg');
  await device.launch({ initialUrl });
  await getButton(page, 'View photo 1').click();
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 8 });
  await page.mouse.up();

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});
