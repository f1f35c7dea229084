import { addSampleContributions } from '../../dev/stack/sampleContributions';
import { expect } from '../support/fixtures';
import type { Scene } from '../support/scenes';
import {
  getShelterLink,
  getShelterRow,
  searchPlace,
  waitForCachedShelter,
} from '../support/shelters';

const OPEN_SHELTER = 'Bayview Community Center';
const UNKNOWN_SHELTER_LINK = 'nearhaven://shelters/00000000-0000-4000-8000-000000000000';
const LONGEST_NAME =
  'North Sample Bay Regional Vocational and Technical Education Campus, Building C';

export const scenes: Scene[] = [
  {
    name: 'map',
    async run({ page, device, capture }) {
      await device.launch();
      await expect(getShelterRow(page, OPEN_SHELTER)).toBeVisible();
      await capture('map');
      await searchPlace(page, 'harbor');
      await expect(
        page.getByRole('button', { name: /^Harbor Chapel Hall, .*Sample Bay/ }),
      ).toBeVisible();
      await capture('search');
      await page.getByRole('button', { name: 'Clear search' }).click();
      await waitForCachedShelter(page, OPEN_SHELTER);
      await device.setOffline(true);
      await device.restart();
      await expect(getShelterRow(page, OPEN_SHELTER)).toBeVisible();
      await capture('offline');
      await getShelterRow(page, OPEN_SHELTER).click();
      await expect(page.getByRole('heading', { name: OPEN_SHELTER })).toBeVisible();
      await capture('detail-offline');
    },
  },
  {
    name: 'crash',
    options: { dataset: 'empty', baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      // A shelter without its fields fails to render.
      await page.route(`${stack.apiUrl}/shelters/0*`, route => route.fulfill({ json: {} }));
      await device.launch({ initialUrl: UNKNOWN_SHELTER_LINK });
      await expect(page.getByRole('button', { name: 'Reopen the app' })).toBeVisible();
      await capture('crash');
    },
  },
  {
    name: 'sheets',
    async run({ page, device, capture }) {
      await device.launch();
      await page.getByRole('button', { name: 'Map style' }).click();
      await capture('map-style');
      await page.getByRole('button', { name: 'Close', exact: true }).click();
      await page.getByRole('button', { name: 'Filters' }).click();
      await page.getByRole('dialog').getByRole('checkbox', { name: 'Wheelchair' }).click();
      await capture('filters');
      await page.getByRole('checkbox', { name: 'Include unconfirmed' }).click();
      await page.getByRole('button', { name: 'Show shelters' }).click();
      await page.getByRole('button', { name: /^Nearest shelters/ }).click();
      await expect(
        page.getByRole('button', { name: /^Nearest shelters/, expanded: true }),
      ).toBeVisible();
      await capture('list-expanded');
    },
  },
  {
    name: 'list states',
    async run({ page, device, capture }) {
      await device.launch({ position: null });
      await expect(page.getByText('Enable location or search a place.')).toBeVisible();
      await capture('location-denied');
      await device.launch({ position: { lat: 31.2, lon: -88.74 } });
      await expect(page.getByText('Nearest shelters are far away.')).toBeVisible();
      await capture('far-away');
      await device.launch({ baseMap: 'failing' });
      await expect(page.getByText("The map couldn't load.")).toBeVisible();
      await capture('map-failed');
    },
  },
  {
    name: 'failures',
    options: { dataset: 'empty', baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      const sheltersUrl = `${stack.apiUrl}/shelters{*,/**}`;
      await page.route(sheltersUrl, route => route.abort());
      await device.launch();
      await expect(page.getByText("Couldn't load shelters.")).toBeVisible();
      await capture('request-failed');
      await device.openDeepLink(UNKNOWN_SHELTER_LINK);
      await expect(page.getByText("Couldn't load this shelter.")).toBeVisible();
      await capture('detail-failed');
      await page.route(sheltersUrl, () => {});
      await device.restart();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await capture('loading');
      await device.openDeepLink(UNKNOWN_SHELTER_LINK);
      await capture('detail-loading');
      await page.unroute(sheltersUrl);
      await device.restart();
      await expect(page.getByText('No shelters nearby yet – add one.')).toBeVisible();
      await capture('empty');
      await device.openDeepLink(UNKNOWN_SHELTER_LINK);
      await expect(page.getByText('This shelter is no longer listed.')).toBeVisible();
      await capture('detail-not-found');
    },
  },
  {
    name: 'detail',
    async run({ page, device, stack, capture }) {
      await addSampleContributions(stack);
      await stack.query(
        `UPDATE shelters SET disputed = true, flood_prone = true, operating_status = 'open',
           operating_status_confirmed_at = now() - interval '30 hours' WHERE name = $1`,
        [LONGEST_NAME],
      );
      await device.launch({ initialUrl: await getShelterLink(stack, OPEN_SHELTER) });
      await expect(page.getByRole('heading', { name: OPEN_SHELTER })).toBeVisible();
      await capture('detail');
      await page
        .getByRole('heading', { name: 'Hazards covered' })
        .evaluate(heading => heading.scrollIntoView());
      await capture('detail-middle');
      await page.getByText(/^Last updated/).evaluate(text => text.scrollIntoView());
      await capture('detail-end');
      await device.launch({ initialUrl: await getShelterLink(stack, LONGEST_NAME) });
      await expect(page.getByRole('heading', { name: LONGEST_NAME })).toBeVisible();
      await capture('detail-warnings');
    },
  },
  {
    name: 'national registry',
    options: { dataset: 'real' },
    async run({ page, device, capture }) {
      const firstRow = page.getByRole('button', { name: /, [\d.]+ mi, .*Verified$/ }).first();
      await device.launch();
      await expect(page.getByRole('button', { name: /^Pin: / }).first()).toBeAttached();
      await capture('registry-map');
      await firstRow.click();
      await expect(page.getByRole('heading', { name: 'Accommodation' })).toBeVisible();
      await capture('registry-detail');
      await page.getByRole('button', { name: 'Back' }).click();
      await searchPlace(page, 'Houston');
      await expect(page.getByRole('button', { name: 'Houston, TX', exact: true })).toBeVisible();
      await capture('registry-search');
      await page.keyboard.press('Enter');
      await expect(page.getByText('Near Houston, TX')).toBeVisible();
      await expect(firstRow).toBeVisible();
      await capture('registry-houston');
    },
  },
];
