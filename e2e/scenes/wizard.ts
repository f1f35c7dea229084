import { ApiClient } from '../../dev/stack/apiClient';
import {
  changeShelterName,
  chooseFromLibrary,
  continueToStep,
  getButton,
  openMyContributions,
  SHELTER_NAME,
} from '../support/community';
import { expect } from '../support/fixtures';
import { holdNextRequest } from '../support/requests';
import type { Scene } from '../support/scenes';
import { launchSignedIn } from '../support/signIn';

export const scenes: Scene[] = [
  {
    name: 'adding a shelter',
    async run({ page, device, stack, capture }) {
      await (await ApiClient.signIn(stack, 'Test user 2')).createShelter({ name: 'Oak St Hall' });
      await launchSignedIn(device, await stack.signInUser('Test user 1'), {
        initialUrl: 'nearhaven://community',
      });
      await getButton(page, 'Add Shelter').click();
      await getButton(page, 'Use my location').click();
      await expect(page.getByRole('img', { name: 'Shelter location' })).toBeVisible();
      await capture('1-location');

      await continueToStep(page, 2);
      await getButton(page, 'Continue').click();
      await expect(page.getByText('Choose a category.')).toBeVisible();
      await capture('2-identity-errors');
      await page.getByRole('textbox', { name: 'Name' }).fill(SHELTER_NAME);
      await page.getByRole('radio', { name: 'Community center' }).click();
      await page.getByRole('textbox', { name: 'Tags' }).fill('parking, showers');
      await page.getByRole('textbox', { name: 'Description' }).fill('Use the side door.');

      await continueToStep(page, 3);
      await page.getByRole('checkbox', { name: 'Flood' }).click();
      await page.getByRole('checkbox', { name: 'Hurricane' }).click();
      await page.getByRole('textbox', { name: 'Capacity' }).fill('400');
      await page
        .getByRole('radiogroup', { name: 'Wheelchair' })
        .getByRole('radio', { name: 'Yes' })
        .click();
      await page
        .getByRole('radiogroup', { name: 'Pets' })
        .getByRole('radio', { name: 'No' })
        .click();
      await capture('3-facilities');

      await continueToStep(page, 4);
      await chooseFromLibrary(page, [
        'entrance.jpg',
        'cots.jpg',
        'walkway.mp4',
        'ninetySeconds.mp4',
      ]);
      await expect(page.getByText('Videos must be 60 s or shorter.')).toBeVisible();
      await capture('4-media');

      await continueToStep(page, 5);
      await capture('5-review');
      await device.setOffline(true);
      await capture('5-review-offline');
      await device.setOffline(false);

      await getButton(page, 'Submit').click();
      await expect(page.getByRole('dialog')).toContainText('from your pin');
      await capture('duplicate');

      await page.route(`${stack.apiUrl}/media?*`, route => route.abort(), { times: 2 });
      await getButton(page, 'Submit anyway').click();
      await getButton(page, 'View video 1, 0:04').scrollIntoViewIfNeeded();
      await capture('upload-failed');

      await getButton(page, 'Edit').click();
      await expect(getButton(page, 'Save changes')).toBeVisible();
      await capture('edit');
    },
  },
  {
    name: 'editing states',
    options: { dataset: 'empty', baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      const owner = await ApiClient.signIn(stack, 'Test user 1');
      const shelterId = await owner.createShelter({ name: SHELTER_NAME });
      const shelterUrl = `${stack.apiUrl}/shelters/${shelterId}`;
      await launchSignedIn(device, owner.session);
      await openMyContributions(page, 'Shelters');
      const request = holdNextRequest(page, shelterUrl);
      await getButton(page, `Edit, ${SHELTER_NAME}`).click();
      await capture('edit-loading');
      await page.route(shelterUrl, route => route.abort());
      await (await request).abort();
      await expect(page.getByText("Couldn't load")).toBeVisible();
      await capture('edit-error');

      await page.unroute(shelterUrl);
      await getButton(page, 'Retry').click();
      await changeShelterName(page, 'Another name');
      await stack.query('UPDATE shelters SET updated_at = now()');
      await getButton(page, 'Save changes').click();
      await expect(getButton(page, 'Save anyway')).toBeVisible();
      await capture('edit-conflict');
    },
  },
];
