import type { Page } from '@playwright/test';

import { SAMPLE_POSITION } from '../../dev/sampleTown';
import type { Stack } from '../../dev/stack';
import { ApiClient } from '../../dev/stack/apiClient';
import type { ReportInput } from '../../src/api/generated/api';
import { getButton, getVisibleText } from '../support/community';
import { expect } from '../support/fixtures';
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
} from '../support/moderation';
import { holdNextRequest } from '../support/requests';
import type { Scene } from '../support/scenes';
import { launchSignedIn } from '../support/signIn';

const LONGEST_NAME =
  'North Sample Bay Regional Vocational and Technical Education Campus, Building C';
const REPORTS: ReportInput[] = [
  {
    reason: 'closed',
    note: 'The doors were chained and a sign says that it moved to the high school.',
  },
  { reason: 'closed' },
  { reason: 'unsafe', note: 'Water is coming through the roof.' },
];
const EMPTY_BLANK = { dataset: 'empty', baseMap: 'blank' } as const;

async function fillQueue(stack: Stack): Promise<string> {
  const disputedId = await submitVerifiedShelter(stack, {
    name: 'Civic Arena',
    category: 'public_building',
    lat: 31,
  });
  await stack.query(
    "UPDATE shelters SET feed_open_at = now(), operating_status = 'open', operating_status_confirmed_at = now()",
  );
  await reportShelter(stack, disputedId, REPORTS);
  const hiddenId = await submitVerifiedShelter(stack, {
    address: '410 Pine Street, Sample Bay',
    description: 'Enter from the parking lot.',
    hazards: ['hurricane', 'storm'],
  });
  const contributor = await ApiClient.signIn(stack, 'Test user 2');
  await contributor.rateShelter(hiddenId, {
    stars: 2,
    comment: 'Crowded, and the lights failed twice.',
  });
  await contributor.uploadMedia(hiddenId, 'entrance.jpg');
  await contributor.uploadMedia(hiddenId, 'walkway.mp4', 'cots.jpg');
  await reportShelter(stack, hiddenId, REPORTS);
  await submitShelter(stack, { name: 'Pine Street School Gym', lat: SAMPLE_POSITION.lat + 0.0019 });
  await submitShelter(stack, { name: LONGEST_NAME, lat: 32 });
  return hiddenId;
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'review',
    options: { dataset: 'empty' },
    async run({ page, device, stack, capture }) {
      const shelterId = await fillQueue(stack);
      await openQueue(device, stack);
      await expect(getVisibleText(page, 'Hidden by reports')).toBeVisible();
      await capture('queue');
      await openQueueItem(page);
      await capture('item');
      await scrollToHeading(page, 'Possible duplicates');
      await capture('item-duplicates');
      await scrollToHeading(page, 'Comments');
      await capture('item-actions');
      await getButton(page, 'Keep hidden').click();
      await getButton(page, 'Hide shelter').click();
      await capture('reason-missing');
      await getSheet(page).getByRole('radio', { name: 'Unsafe building' }).click();
      await decideAsOtherModerator(
        stack,
        shelterId,
        'restore',
        'The school office says that it is in use.',
      );
      await getButton(page, 'Hide shelter').click();
      await expect(page.getByText('Someone else changed this')).toBeVisible();
      await capture('conflict');
      await getButton(page, 'See what changed').click();
      await getButton(page, 'Back').click();
      await getButton(page, 'Moderation log').click();
      await expect(getVisibleText(page, 'Reports disputed Civic Arena')).toBeVisible();
      await capture('log');
    },
  },
  {
    name: 'states',
    options: EMPTY_BLANK,
    async run({ page, device, stack, capture }) {
      await openQueue(device, stack);
      await expect(page.getByText('Nothing to review')).toBeVisible();
      await capture('queue-empty');
      await page.route('**/moderation/queue?filter=reported', () => undefined);
      await page.getByRole('radio', { name: 'Reported' }).click();
      await capture('queue-loading');
      await page.route('**/moderation/queue?filter=pending', route => route.abort());
      await page.getByRole('radio', { name: 'New' }).click();
      await expect(getButton(page, 'Retry')).toBeVisible();
      await capture('queue-error');
      await getButton(page, 'Close shelters').click();
      await expect(page.getByText('No shelters are open')).toBeVisible();
      await capture('bulk-close-empty');
      await getButton(page, 'Back').click();
      await getButton(page, 'Moderation log').click();
      await expect(page.getByText('No actions yet')).toBeVisible();
      await capture('log-empty');
      await getButton(page, 'Back').click();
      await device.setOffline(true);
      await capture('queue-offline');
      await stack.query('DELETE FROM sessions');
      await device.setOffline(false);
      await expect(page.getByText('Moderators only')).toBeVisible();
      await capture('signed-out');
    },
  },
  {
    name: 'item states',
    options: EMPTY_BLANK,
    async run({ page, device, stack, capture }) {
      const itemUrl = `${stack.apiUrl}/moderation/queue/${await submitShelter(stack)}`;
      await openQueue(device, stack);
      const request = holdNextRequest(page, itemUrl);
      await getVisibleText(page, SHELTER_NAME).click();
      await capture('item-loading');
      await page.route(itemUrl, route => route.abort());
      await (await request).abort();
      await expect(getButton(page, 'Retry')).toBeVisible();
      await capture('item-error');
    },
  },
  {
    name: 'bulk close',
    options: { baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      await openQueue(device, stack);
      await getButton(page, 'Close shelters').click();
      await getButton(page, 'Select all').click();
      await page.getByRole('checkbox', { checked: true }).first().click();
      await capture('bulk-close');
      await page.getByRole('button', { name: /^Close \d+ shelters/ }).click();
      await capture('bulk-close-confirm');
      await confirmSheet(page, 'Mark as closed');
    },
  },
  {
    name: 'operating status',
    options: EMPTY_BLANK,
    async run({ page, device, stack, capture }) {
      const shelterId = await submitVerifiedShelter(stack);
      await stack.query(
        "UPDATE shelters SET operating_status = 'open', occupancy = 64, operating_status_confirmed_at = now() - interval '30 hours'",
      );
      for (const [index, outcome] of ['got_in', 'got_in', 'not_accessible'].entries()) {
        const user = await ApiClient.signIn(stack, `Test user ${index + 2}`);
        await user.postResource(`/shelters/${shelterId}/arrivals`, {
          outcome,
          ...SAMPLE_POSITION,
        });
      }
      await launchSignedIn(device, await stack.signInModerator(), {
        initialUrl: `nearhaven://shelters/${shelterId}`,
      });
      await expect(page.getByRole('heading', { name: SHELTER_NAME })).toBeVisible();
      await expect(page.getByText('2 people')).toBeVisible();
      await getButton(page, 'Moderate').evaluate(button =>
        button.scrollIntoView({ block: 'center' }),
      );
      await capture('status-controls');
      await getButton(page, 'Update status').click();
      await capture('status-sheet');
    },
  },
];
