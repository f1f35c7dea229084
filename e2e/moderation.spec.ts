import { ApiClient } from '../dev/stack/apiClient';
import {
  changeShelterName,
  getButton,
  getVisibleText,
  openMyContributions,
} from './support/community';
import { expect, test } from './support/fixtures';
import {
  confirmSheet,
  decideAsOtherModerator,
  getSheet,
  openQueue,
  openQueueItem,
  reportShelter,
  SHELTER_NAME,
  submitShelter,
  submitVerifiedShelter,
} from './support/moderation';
import { getShelterPin, getShelterRow } from './support/shelters';
import { launchSignedIn } from './support/signIn';

const CLOSED = { reason: 'closed' } as const;

test.use({ dataset: 'empty' });

test('acceptance check 3: an approval shows the verification badge on another device', async ({
  page,
  device,
  stack,
  createDevice,
}) => {
  const shelterId = await submitShelter(stack);
  const visitor = await createDevice();
  await visitor.launch({ initialUrl: `nearhaven://shelters/${shelterId}` });
  await expect(getVisibleText(visitor.page, 'Unverified – community submitted')).toBeVisible();

  await openQueue(device, stack);
  await openQueueItem(page);
  await getButton(page, 'Approve').click();
  await confirmSheet(page, 'Approve shelter');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(getVisibleText(visitor.page, 'Verified')).toBeVisible();
  await expect(getVisibleText(visitor.page, 'Unverified – community submitted')).toHaveCount(0);
});

test('acceptance check 6: the third report removes a shelter from the map of another device', async ({
  page,
  device,
  stack,
  createDevice,
}) => {
  const shelterId = await submitVerifiedShelter(stack);
  await reportShelter(stack, shelterId, [CLOSED, CLOSED]);
  const visitor = await createDevice();
  await visitor.launch();
  await expect(getShelterPin(visitor.page, SHELTER_NAME)).toBeVisible();

  await launchSignedIn(device, await stack.signInUser('Test user 4'), {
    initialUrl: `nearhaven://shelters/${shelterId}`,
  });
  await page.getByRole('button', { name: /^Report a problem/ }).click();
  await getSheet(page).getByRole('radio', { name: 'Closed' }).click();
  await getButton(getSheet(page), 'Submit report').click();

  await expect(getShelterPin(visitor.page, SHELTER_NAME)).toHaveCount(0);
  await expect(getShelterRow(visitor.page, SHELTER_NAME)).toHaveCount(0);
  expect(await stack.query('SELECT status FROM shelters')).toEqual([{ status: 'hidden' }]);
});

test('a moderator restores a shelter that reports hid', async ({ page, device, stack }) => {
  await reportShelter(stack, await submitVerifiedShelter(stack), [CLOSED, CLOSED, CLOSED]);
  await openQueue(device, stack);
  await openQueueItem(page);

  await getButton(page, 'Restore').click();
  await confirmSheet(page, 'Restore shelter');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await stack.query('SELECT status FROM shelters')).toEqual([{ status: 'verified' }]);
});

test('the owner sees why a shelter was hidden', async ({ page, device, stack, createDevice }) => {
  await submitShelter(stack);
  await openQueue(device, stack);
  await openQueueItem(page);
  await getButton(page, 'Hide').click();
  await confirmSheet(page, 'Hide shelter', 'Confidential address');

  const owner = await createDevice();
  await launchSignedIn(owner, await stack.signInUser('Test user 1'));
  await openMyContributions(owner.page);

  await expect(owner.page.getByText('Confidential address')).toBeVisible();
});

test('the second moderator to decide gets a conflict and then sees the first decision', async ({
  page,
  device,
  stack,
}) => {
  const shelterId = await submitShelter(stack);
  await openQueue(device, stack);
  await openQueueItem(page);
  await getButton(page, 'Approve').click();

  await decideAsOtherModerator(stack, shelterId, 'hide');
  await getButton(page, 'Approve shelter').click();

  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await getButton(page, 'See what changed').click();
  await expect(page.getByText(`Hid ${SHELTER_NAME}`)).toBeVisible();
  expect(await stack.query('SELECT status FROM shelters')).toEqual([{ status: 'hidden' }]);
});

test('a moderator merges a duplicate', async ({ page, device, stack }) => {
  await submitVerifiedShelter(stack, { name: 'Pine Street School Gym' });
  await submitShelter(stack);
  await openQueue(device, stack);
  await openQueueItem(page);

  await getButton(page, 'Merge into this: Pine Street School Gym').click();
  await confirmSheet(page, 'Merge shelters');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await stack.query('SELECT name FROM shelters')).toEqual([
    { name: 'Pine Street School Gym' },
  ]);
});

test('a moderator removes a comment', async ({ page, device, stack }) => {
  const shelterId = await submitShelter(stack);
  const rating = { stars: 1, comment: 'Cheap watches here' };
  await (await ApiClient.signIn(stack, 'Test user 2')).rateShelter(shelterId, rating);
  await openQueue(device, stack);
  await openQueueItem(page);

  await getButton(page, 'Remove the comment by Test user 2').click();
  await confirmSheet(page, 'Remove comment', 'Spam');

  await expect(getVisibleText(page, rating.comment)).toHaveCount(0);
  await expect(page.getByText(`Removed a comment on ${SHELTER_NAME}`)).toBeVisible();
});

test('a suspension can be undone from the log', async ({ page, device, stack }) => {
  await submitShelter(stack);
  await openQueue(device, stack);
  await openQueueItem(page);
  await getButton(page, 'Suspend Test user 1').click();
  await confirmSheet(page, 'Suspend account', 'Spam');
  await expect(getVisibleText(page, 'Suspended')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Moderation log').click();
  await getButton(page, 'Reinstate Test user 1').click();
  await confirmSheet(page, 'Reinstate account');

  await expect(page.getByText('Reinstated Test user 1')).toBeVisible();
});

test('a moderator removes a photo', async ({ page, device, stack }) => {
  const shelterId = await submitShelter(stack);
  await (await ApiClient.signIn(stack, 'Test user 2')).uploadMedia(shelterId, 'entrance.jpg');
  await openQueue(device, stack);
  await openQueueItem(page);

  await getButton(page, 'Remove photo 1').click();
  await confirmSheet(page, 'Remove for everyone', 'Personal information');

  await expect(getButton(page, 'Remove photo 1')).toHaveCount(0);
  expect(await stack.query('SELECT id FROM media')).toEqual([]);
});

test('a moderator corrects a shelter and then approves it', async ({ page, device, stack }) => {
  await submitShelter(stack);
  await openQueue(device, stack);
  await openQueueItem(page);

  await page.getByRole('button', { name: /^Correct details/ }).click();
  await changeShelterName(page, 'Pine Street School');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Corrected Pine Street Gym')).toBeVisible();
  await getButton(page, 'Approve').click();
  await confirmSheet(page, 'Approve shelter');

  expect(await stack.query('SELECT name, status FROM shelters')).toEqual([
    { name: 'Pine Street School', status: 'verified' },
  ]);
});
