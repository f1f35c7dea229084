import { findShelterId } from '../../dev/stack/apiClient';
import { addSampleContributions } from '../../dev/stack/sampleContributions';
import { getButton, getVisibleText, openMyContributions } from '../support/community';
import { expect } from '../support/fixtures';
import { holdNextRequest } from '../support/requests';
import type { Scene } from '../support/scenes';
import { launchSignedIn } from '../support/signIn';

const COMMUNITY_URL = 'nearhaven://community';

export const scenes: Scene[] = [
  {
    name: 'feed and My Contributions',
    options: { baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      await addSampleContributions(stack);
      const session = await stack.signInModerator('Test user 1');
      const shelterId = await findShelterId(stack, 'Magnolia Avenue Music Hall');
      await stack.query("UPDATE shelters SET status = 'hidden' WHERE id = $1", [shelterId]);
      await stack.query(
        `INSERT INTO moderation_log (action, shelter_id, shelter_name, affected_user_id, reason)
         SELECT 'hide', id, name, owner_id, 'The owner of the building has not agreed to this.' FROM shelters WHERE id = $1`,
        [shelterId],
      );
      await launchSignedIn(device, session, { initialUrl: COMMUNITY_URL });
      await expect(page.getByText('Dry, calm and well run.')).toBeVisible();
      await capture('feed');

      await openMyContributions(page);
      const sections = {
        Shelters: 'From a moderator',
        Media: 'Visible to everyone',
        Ratings: 'Main Street Library',
        Reports: 'Awaiting review',
        Decisions: 'Your shelter was hidden',
        Blocked: 'No one is blocked',
      };
      for (const [section, expectedText] of Object.entries(sections)) {
        await page.getByRole('radio', { name: section }).click();
        await expect(getVisibleText(page, expectedText)).toBeVisible();
        await capture(`own-${section.toLowerCase()}`);
      }

      await page.getByRole('radio', { name: 'Media' }).click();
      await page.getByRole('button', { name: /^Edit, / }).click();
      await capture('replace-media');
    },
  },
  {
    name: 'feed without content',
    options: { baseMap: 'blank', dataset: 'empty' },
    async run({ page, device, stack, capture }) {
      const firstRequest = holdNextRequest(page, `${stack.apiUrl}/feed*`);
      await device.launch({ initialUrl: COMMUNITY_URL });
      const heldRequest = await firstRequest;
      await capture('feed-loading');
      await heldRequest.abort();
      await expect(page.getByText("Couldn't load this")).toBeVisible();
      await capture('feed-failed');
      await device.setOffline(true);
      await capture('feed-offline');
      await device.setOffline(false);
      await expect(page.getByText('Nothing shared yet')).toBeVisible();
      await capture('feed-empty');
    },
  },
  {
    name: 'media, ratings and reports of a shelter',
    options: { baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      await addSampleContributions(stack);
      const initialUrl = `nearhaven://shelters/${await findShelterId(stack, 'Bayview Community Center')}`;
      await launchSignedIn(device, await stack.signInUser('Test user 1'), { initialUrl });
      await expect(getButton(page, 'Block Test user 2')).toBeAttached();
      await getButton(page, 'Add media').evaluate(button =>
        button.scrollIntoView({ block: 'center' }),
      );
      await capture('detail-sections');

      await getButton(page, 'View photo 2').click();
      await capture('viewer');
      await getButton(page, 'Delete').click();
      await capture('delete-confirmation');
      await getButton(page, 'Cancel').click();
      await page.route(`${stack.apiUrl}/media/**`, route => route.abort());
      await getButton(page, 'Next').click();
      await expect(getButton(page, 'Retry')).toBeVisible();
      await capture('viewer-failed');
      await getButton(page, 'Close').click();

      await getButton(page, 'Rate').click();
      await page.getByRole('radio', { name: '4 stars' }).click();
      await capture('rate');
      await getButton(page, 'Close').click();

      await getButton(page, 'Report a problem').click();
      await page.getByRole('radio', { name: 'Wrong location' }).click();
      await capture('report');
      await device.setOffline(true);
      await capture('report-offline');
    },
  },
];
