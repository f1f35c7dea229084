import { getGridCoordinates } from '../sampleTown';
import { ApiClient, findShelterId } from './apiClient';
import type { Stack } from './index';

/** Fills the sample town's feed, galleries and moderation queue as Test users 1 to 3. */
export async function addSampleContributions(stack: Stack): Promise<void> {
  const firstUser = await ApiClient.signIn(stack, 'Test user 1');
  const secondUser = await ApiClient.signIn(stack, 'Test user 2');
  const thirdUser = await ApiClient.signIn(stack, 'Test user 3');
  const centerId = await findShelterId(stack, 'Bayview Community Center');
  const libraryId = await findShelterId(stack, 'Main Street Library');

  await firstUser.rateShelter(libraryId, {
    stars: 4,
    comment: 'Plenty of outlets for charging, but few places to lie down.',
  });
  await firstUser.reportShelter(await findShelterId(stack, 'Dune Green Pavilion'), {
    reason: 'unsafe',
    note: 'The roof was damaged in the last storm.',
  });
  await secondUser.uploadMedia(centerId, 'walkway.mp4', 'entrance.jpg');
  await secondUser.uploadMedia(centerId, 'supplies.jpg');
  await firstUser.uploadMedia(centerId, 'entrance.jpg');
  await secondUser.rateShelter(centerId, { stars: 4 });
  await firstUser.createShelter({
    name: 'Magnolia Avenue Music Hall',
    description: 'A brick hall on high ground. Sample data: this shelter does not exist.',
    hazards: ['flood', 'storm'],
    capacity: 90,
    ...getGridCoordinates({ column: 30.25, row: 14.25 }),
  });
  await thirdUser.uploadMedia(centerId, 'cots.jpg');
  await thirdUser.rateShelter(centerId, {
    stars: 5,
    comment: 'Dry, calm and well run. The ramp is on the left side, and they took our dog.',
  });
}
