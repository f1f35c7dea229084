import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../../tests/renderApp';
import { Button, ModalSheet, showSuccessToast } from '.';

function SaveSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const save = () => {
    setIsVisible(false);
    showSuccessToast('Saved');
  };
  return (
    <ModalSheet isVisible={isVisible} title="Edit" onClose={() => setIsVisible(false)}>
      <Button label="Save" onPress={save} />
    </ModalSheet>
  );
}

test('a toast outlives the sheet that showed it', async () => {
  await renderWithProviders(<SaveSheet />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});
