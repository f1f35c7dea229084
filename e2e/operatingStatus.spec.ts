import { getButton, getVisibleText } from './support/community';
import { expect, test } from './support/fixtures';
import {
  confirmSheet,
  getSheet,
  openQueue,
  SHELTER_NAME,
  submitVerifiedShelter,
} from './support/moderation';
import { getShelterRow } from './support/shelters';
import { launchSignedIn } from './support/signIn';

test.use({ dataset: 'empty' });

function openAllShelters(stack, hoursAgo) {
  return stack.query(
    "UPDATE shelters SET operating_status = 'open', operating_status_confirmed_at = now() - make_interval(hours => $1)",
    [hoursAgo],
  );
}

test('two taps open a shelter, and the open-now list of another device follows', async ({
  page,
  device,
  stack,
  createDevice,
}) => {
  const shelterId = await submitVerifiedShelter(stack);
  const visitor = await createDevice();
  await visitor.launch();
  await visitor.page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(visitor.page.getByText('No shelters match your filters.')).toBeVisible();
  await launchSignedIn(device, await stack.signInUser('Test user 1'), {
    initialUrl: `nearhaven://shelters/${shelterId}`,
  });

  await getButton(page, 'Update status').click();
  await getSheet(page)
    .getByRole('button', { name: /^Open,/ })
    .click();

  await expect(getShelterRow(visitor.page, SHELTER_NAME)).toContainText('Open');
});

test('one tap renews a status that was last confirmed 30 hours ago', async ({
  page,
  device,
  stack,
}) => {
  const shelterId = await submitVerifiedShelter(stack);
  await openAllShelters(stack, 30);
  await launchSignedIn(device, await stack.signInUser('Test user 1'), {
    initialUrl: `nearhaven://shelters/${shelterId}`,
  });
  await expect(page.getByText('It may have closed since.')).toBeVisible();

  await getButton(page, 'Still open').click();

  await expect(getVisibleText(page, 'Open · just now')).toBeVisible();
});

test('an arrival report reaches another device and leaves the status open', async ({
  page,
  device,
  stack,
  createDevice,
}) => {
  const initialUrl = `nearhaven://shelters/${await submitVerifiedShelter(stack)}`;
  await openAllShelters(stack, 1);
  const visitor = await createDevice();
  await visitor.launch({ initialUrl });
  await expect(visitor.page.getByText('No reports in the last 6 hours.')).toBeVisible();
  await launchSignedIn(device, await stack.signInUser('Test user 2'), { initialUrl });

  await page.getByRole('radio', { name: 'Locked' }).click();

  await expect(visitor.page.getByText('1 person · just now')).toBeVisible();
  await expect(getVisibleText(visitor.page, 'Open · 1 h ago')).toBeVisible();
});

test('a moderator closes the shelters that match a filter', async ({ page, device, stack }) => {
  for (const name of ['North School', 'South School', 'Harbor Hall']) {
    await submitVerifiedShelter(stack, { name });
  }
  await openAllShelters(stack, 1);
  await openQueue(device, stack);
  await getButton(page, 'Close shelters').click();

  await page.getByRole('textbox', { name: 'Filter by name or address' }).fill('school');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Close 2 shelters').click();
  await confirmSheet(page, 'Mark as closed');

  expect(await stack.query("SELECT name FROM shelters WHERE operating_status = 'open'")).toEqual([
    { name: 'Harbor Hall' },
  ]);
});
