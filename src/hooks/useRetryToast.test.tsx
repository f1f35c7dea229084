import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../tests/renderApp';
import { Button } from '../components/common';
import { useRetryToast } from './useRetryToast';

const ERROR = new Error('request failed');

function FailingScreen({ onRetry, onClose }) {
  useRetryToast(ERROR, onRetry);
  return <Button label="Close" onPress={onClose} />;
}

function ScreenHost({ onRetry }) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <FailingScreen onRetry={onRetry} onClose={() => setIsOpen(false)} />;
}

test('Retry repeats the request', async () => {
  const onRetry = jest.fn();
  await renderWithProviders(<ScreenHost onRetry={onRetry} />);

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('the toast leaves with its screen', async () => {
  await renderWithProviders(<ScreenHost onRetry={jest.fn()} />);
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
