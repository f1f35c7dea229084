import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderApp';
import { ActionSheet } from './ActionSheet';

const HIDE_REQUEST = { kind: 'hide', id: 'gym', subjectName: 'Gym', reviewVersion: 7 } as const;

async function renderSheet(request, routes = {}) {
  const onClose = jest.fn();
  const { server } = await renderWithProviders(
    <ActionSheet request={request} onClose={onClose} />,
    { routes },
  );
  return { server, onClose };
}

test('hiding requires a reason', async () => {
  const { server } = await renderSheet(HIDE_REQUEST);

  await userEvent.press(screen.getByRole('button', { name: 'Hide shelter' }));

  expect(screen.getByText('Choose or write a reason.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a failed request keeps the sheet and the typed reason', async () => {
  const { onClose } = await renderSheet(HIDE_REQUEST);
  await userEvent.paste(screen.getByLabelText('Reason'), 'Demolished');

  await userEvent.press(screen.getByRole('button', { name: 'Hide shelter' }));

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Demolished')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  [
    'dismiss',
    'Dismiss reports',
    'POST /moderation/gym/dismiss',
    { reviewVersion: 7, reason: 'Checked' },
  ],
  [
    'remove_media',
    'Remove for everyone',
    'POST /moderation/media/gym/remove',
    { reason: 'Checked' },
  ],
])('%s sends the reason to its endpoint', async (kind, confirmLabel, route, expectedBody) => {
  const { server, onClose } = await renderSheet({ ...HIDE_REQUEST, kind }, { [route]: {} });
  await userEvent.paste(screen.getByLabelText(/^(Reason|Note)/), 'Checked');

  await userEvent.press(screen.getByRole('button', { name: confirmLabel }));

  expect(server.requests).toMatchObject([{ route, body: expectedBody }]);
  expect(onClose).toHaveBeenCalled();
});
