import { SAMPLE_POSITION } from '../../dev/sampleTown';
import { getTab, savePlace } from '../support/alerts';
import { expect } from '../support/fixtures';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'best match and trip',
    async run({ page, device, stack, capture }) {
      await device.launch({ initialUrl: 'nearhaven://settings' });
      await page.getByRole('button', { name: /^Your needs/ }).click();
      await page.getByRole('checkbox', { name: /^Wheelchair/ }).click();
      await page.getByRole('checkbox', { name: /^Pets/ }).click();
      await capture('needs');
      await page.getByRole('button', { name: 'Back' }).click();
      await getTab(page, 'Map').click();
      await expect(page.getByRole('button', { name: /^Best match: / })).toBeVisible();
      await capture('no-alert');

      stack.nws.issueAlert({
        event: 'Flash Flood Warning',
        center: SAMPLE_POSITION,
        radiusKm: 0.6,
      });
      await expect(page.getByRole('button', { name: /^Best match for you/ })).toBeVisible();
      await capture('flood');
      await page.getByRole('button', { name: /^Move to higher ground/ }).click();
      await capture('alert-detail');

      await page
        .getByRole('button', { name: /^Route to/ })
        .first()
        .click();
      await device.openDeepLink('nearhaven://');
      const tripHeading = page.getByRole('heading', { name: /^Going to/ });
      await expect(tripHeading).toBeVisible();
      await capture('trip');

      const name = (await tripHeading.innerText()).replace('Going to ', '');
      await stack.query("UPDATE shelters SET operating_status = 'closed' WHERE name = $1", [name]);
      await expect(page.getByRole('button', { name: /^Go here instead/ })).toBeVisible();
      await capture('trip-closed');

      await page.getByRole('button', { name: 'End trip' }).dispatchEvent('click');
      stack.nws.issueAlert({ event: 'Tornado Warning' });
      await expect(page.getByRole('button', { name: /^Take cover now/ })).toBeVisible();
      await capture('tornado');
    },
  },
  {
    name: 'plan',
    async run({ page, device, capture }) {
      await device.launch();
      await savePlace(page, 'Home');
      await getTab(page, 'Tips').click();
      await page.getByRole('button', { name: /^Your plan/ }).click();
      await capture('plans');

      await page.getByRole('button', { name: /^Home/ }).click();
      await capture('plan-empty');
      await page.getByRole('button', { name: 'Suggest shelters' }).click();
      await expect(page.getByText(/min by car/)).toBeVisible();
      await capture('plan');

      await page
        .getByRole('button', { name: /^Change/ })
        .first()
        .click();
      await capture('plan-chooser');

      await page.getByRole('button', { name: 'Close', exact: true }).click();
      await device.setOffline(true);
      await capture('plan-offline');
    },
  },
];
