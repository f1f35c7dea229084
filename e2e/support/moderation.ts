import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_POSITION } from '../../dev/sampleTown';
import type { Stack } from '../../dev/stack';
import { ApiClient } from '../../dev/stack/apiClient';
import type { Decision, NewShelter, ReportInput } from '../../src/api/generated/api';
import { getButton, getVisibleText, openCommunityTab } from './community';
import type { Device } from './device';
import { launchSignedIn } from './signIn';

export const SHELTER_NAME = 'Pine Street Gym';

/** Submits a pending shelter 200 m north of the device as "Test user 1" and returns its id. */
export async function submitShelter(
  stack: Stack,
  fields: Partial<NewShelter> = {},
): Promise<string> {
  const owner = await ApiClient.signIn(stack, 'Test user 1');
  return owner.createShelter({
    name: SHELTER_NAME,
    lat: SAMPLE_POSITION.lat + 0.0018,
    category: 'school',
    capacity: 100,
    duplicateConfirmed: true,
    ...fields,
  });
}

export async function submitVerifiedShelter(
  stack: Stack,
  fields?: Partial<NewShelter>,
): Promise<string> {
  const id = await submitShelter(stack, fields);
  await stack.query("UPDATE shelters SET status = 'verified' WHERE id = $1", [id]);
  return id;
}

/** Files each report as a distinct user, starting with "Test user 2". */
export async function reportShelter(
  stack: Stack,
  shelterId: string,
  reports: ReportInput[],
): Promise<void> {
  for (const [index, report] of reports.entries()) {
    const reporter = await ApiClient.signIn(stack, `Test user ${index + 2}`);
    await reporter.reportShelter(shelterId, report);
  }
}

export async function decideAsOtherModerator(
  stack: Stack,
  shelterId: string,
  decision: Decision,
  reason?: string,
): Promise<void> {
  const moderator = new ApiClient(stack.apiUrl, await stack.signInModerator('Test moderator 2'));
  await moderator.postResource(`/moderation/${shelterId}/${decision}`, { reason });
}

export async function openQueue(device: Device, stack: Stack): Promise<void> {
  await launchSignedIn(device, await stack.signInModerator());
  await openCommunityTab(device.page);
  await device.page.getByRole('button', { name: /^Moderation Queue/ }).click();
}

export async function openQueueItem(page: Page, name = SHELTER_NAME): Promise<void> {
  await page
    .getByRole('button')
    .filter({ has: getVisibleText(page, name) })
    .click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

/** Confirms the open sheet, after choosing `reason` if given, and waits until it closes. */
export async function confirmSheet(
  page: Page,
  confirmLabel: string,
  reason?: string,
): Promise<void> {
  if (reason) await getSheet(page).getByRole('radio', { name: reason }).click();
  await getButton(getSheet(page), confirmLabel).click();
  await expect(getSheet(page)).toHaveCount(0);
}
