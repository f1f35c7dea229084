import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderApp';
import { ESSENTIAL_ITEM_IDS } from '../../domain/goBag';
import { customItemAdded, essentialItemToggled } from '../../store/slices/goBagSlice';
import { GoBagScreen } from './GoBagScreen';

function renderGoBag(actions = []) {
  return renderWithProviders(<GoBagScreen />, { actions });
}

test("the user's own items count towards the progress", async () => {
  await renderGoBag([customItemAdded('Inhaler')]);

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Inhaler' }));

  expect(screen.getByText('1 of 15 packed')).toBeOnTheScreen();
});

test('a complete bag says when to check it again', async () => {
  await renderGoBag(ESSENTIAL_ITEM_IDS.map(itemId => essentialItemToggled(itemId)));

  expect(await screen.findByText(/Check it again in 6 months/)).toBeOnTheScreen();
});

test.each([
  ['   ', 'Type the name of an item.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ['INHALER', 'That is already on your list.'],
])('the label "%s" is refused and stays in the field', async (label, expectedError) => {
  await renderGoBag([customItemAdded('Inhaler')]);
  await fireEvent.changeText(await screen.findByLabelText('Add an item'), label);

  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add an item')).toHaveProp('value', label);
});

test('an item is removed after confirmation', async () => {
  await renderGoBag([customItemAdded('Inhaler')]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Remove Inhaler' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.queryByText('Inhaler')).toBeNull();
});
