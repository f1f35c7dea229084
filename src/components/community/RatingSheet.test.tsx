import { act, screen, userEvent } from '@testing-library/react-native';

import { createSignInAction } from '../../../tests/fakes/account';
import { renderWithProviders } from '../../../tests/renderApp';
import { Stack } from '../../navigation/navigators';
import { RatingSheet } from './RatingSheet';

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function renderSheet() {
  const onClose = jest.fn();
  const context = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">
        {() => <RatingSheet shelter={{ id: 'hall', name: 'Test hall' }} onClose={onClose} />}
      </Stack.Screen>
    </Stack.Navigator>,
    { actions: [createSignInAction()] },
  );
  return { ...context, onClose };
}

test('a rating needs stars', async () => {
  const { server } = await renderSheet();

  await pressButton('Submit rating');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('closing with a typed comment asks first', async () => {
  const { onClose } = await renderSheet();
  await userEvent.type(screen.getByLabelText('Comment (optional)'), 'Dry');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Dry')).toBeOnTheScreen();
});

test('Retry sends the rating as it is now', async () => {
  const { server } = await renderSheet();
  await userEvent.press(screen.getByRole('radio', { name: '2 stars' }));
  await pressButton('Submit rating');
  await userEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  server.routes['POST /shelters/hall/ratings'] = { id: 'rating' };

  await pressButton('Retry');

  await screen.findByText('Rating saved');
  expect(server.requests.map(request => request.body.stars)).toEqual([2, 5]);
});

test('offline, the rating cannot be submitted', async () => {
  const { services } = await renderSheet();

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: 'Submit rating' })).toBeDisabled();
});
