import { screen, userEvent } from '@testing-library/react-native';

import { createSignInAction } from '../../../tests/fakes/account';
import { createShelter } from '../../../tests/fixtures/shelters';
import { renderWithProviders } from '../../../tests/renderApp';
import { OperatingStatusControls } from './OperatingStatusControls';

const shelter = createShelter({ name: 'Gym', ownerId: 'owner', operatingStatus: 'open' });
const STATUS_ROUTE = 'PUT /shelters/Gym/operating-status';

function renderControls(user, routes = {}) {
  return renderWithProviders(<OperatingStatusControls shelter={shelter} />, {
    actions: [createSignInAction(user)],
    routes,
  });
}

async function submitStatus(occupancyText) {
  await userEvent.press(screen.getByRole('button', { name: 'Update status' }));
  await userEvent.paste(screen.getByLabelText('People inside (optional)'), occupancyText);
  await userEvent.press(screen.getByRole('button', { name: /^Open,/ }));
}

test('another user gets no controls', async () => {
  await renderControls({ id: 'other' });

  expect(screen.queryByRole('button', { name: 'Update status' })).toBeNull();
});

test('the occupancy is sent with the status', async () => {
  const { server } = await renderControls(
    { id: 'owner' },
    { [STATUS_ROUTE]: { operatingStatus: 'full' } },
  );

  await submitStatus('1,200');

  expect(await screen.findByText('Status saved: Full')).toBeOnTheScreen();
  expect(server.requests[0].body).toEqual({ operatingStatus: 'open', occupancy: 1200 });
});

test('an invalid occupancy is explained and nothing is sent', async () => {
  const { server } = await renderControls({ id: 'owner' });

  await submitStatus('many');

  expect(screen.getByText('Enter a whole number, such as 120.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a failed save keeps the typed occupancy', async () => {
  await renderControls({ id: 'owner' });

  await submitStatus('80');

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('80')).toBeOnTheScreen();
});
