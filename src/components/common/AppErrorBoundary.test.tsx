import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderApp';
import { Text } from './Text';

test('a render error offers recovery, which renders the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<FailingScreen />);

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Reopen the app' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
