import { rm } from 'node:fs/promises';

import { createSampleTown, getGridCoordinates } from '../../dev/sampleTown';
import { writeSampleSpeeds } from '../../dev/sampleTown/traffic';
import {
  launchShelterDetail,
  openRoutePicker,
  SPEEDS_PATH,
  waitForRouteField,
} from '../support/routePicker';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'driving and walking',
    options: { serverEnvironment: { TRAFFIC_SPEEDS_SOURCE: SPEEDS_PATH } },
    async run({ page, device, stack, capture }) {
      await writeSampleSpeeds(SPEEDS_PATH);
      stack.nws.issueAlert({ center: getGridCoordinates({ column: 29, row: 9 }), radiusKm: 0.15 });
      const shelter = await launchShelterDetail(device, stack);
      await waitForRouteField(stack, shelter, 'traffic');
      await waitForRouteField(stack, shelter, 'avoidedWarnings');
      await openRoutePicker(device);
      await page.getByText(/congestion$/).waitFor();
      await capture('drive');

      await page.getByRole('radio', { name: /^Walk/ }).click();
      await page.getByRole('checkbox', { name: 'Avoid stairs' }).click();
      await page.getByRole('radio', { name: /^Walk · / }).waitFor();
      await capture('walk');
      await rm(SPEEDS_PATH);
    },
  },
  {
    name: 'from inside a warning to the longest name',
    async run({ page, device, stack, capture }) {
      stack.nws.issueAlert({ radiusKm: 0.6 });
      const names = createSampleTown().shelters.map(shelter => shelter.name);
      const [name] = names.sort((left, right) => right.length - left.length);
      await waitForRouteField(
        stack,
        await launchShelterDetail(device, stack, { name }),
        'crossedWarnings',
      );
      await openRoutePicker(device);
      await page.getByText('You are inside a flood warning area').waitFor();
      await capture('warning');
    },
  },
  {
    name: 'loading, failed and offline',
    // Drawing the vector map in every variant outlasts the request's timeout.
    options: { baseMap: 'blank' },
    async run({ page, device, stack, capture }) {
      await launchShelterDetail(device, stack);
      let failRequests = (): void => {};
      const failure = new Promise<void>(resolve => (failRequests = resolve));
      await page.route('**/route?*', route => failure.then(() => route.abort()));
      await openRoutePicker(device);
      await page.getByRole('button', { name: 'Open in Waze' }).waitFor();
      await capture('loading');

      failRequests();
      await page.getByText(/Couldn't load the route/).waitFor();
      await capture('error');

      await device.setOffline(true);
      await page.getByText(/Routes need a connection/).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'location denied',
    async run({ page, device, stack, capture }) {
      await launchShelterDetail(device, stack, { position: null });
      await openRoutePicker(device);
      await page.getByText(/Turn on location to see the route/).waitFor();
      await capture('no-location');
    },
  },
];
