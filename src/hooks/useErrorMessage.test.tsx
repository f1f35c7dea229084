import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../tests/renderApp';
import { Text } from '../components/common';
import { useErrorMessage } from './useErrorMessage';

function ErrorMessage({ error }) {
  return <Text>{useErrorMessage()(error)}</Text>;
}

test.each([
  [
    "an area's code",
    { status: 404, code: 'shelter_not_found', problem: {} },
    'This shelter is no longer listed.',
  ],
  [
    'an untranslated code by its status',
    { status: 503, code: 'new_code', problem: {} },
    'The server is busy. Try again in a moment.',
  ],
  ['any other error', new Error('internal detail'), 'Something went wrong. Try again.'],
])('translates %s', async (_, error, expected) => {
  await renderWithProviders(<ErrorMessage error={error} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
