import { screen, userEvent } from '@testing-library/react-native';

import { createSignInAction } from '../../../tests/fakes/account';
import { renderApp } from '../../../tests/renderApp';
import { EMPTY_SHELTER_FORM } from '../../domain/shelterForm';
import { draftChanged, selectDraft } from '../../store/slices/contributionsSlice';

const VALUES = {
  ...EMPTY_SHELTER_FORM,
  location: { lat: 30.37, lon: -88.74 },
  name: 'Test hall',
  category: 'school',
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function resumeDraft(stepIndex, values = VALUES) {
  const context = await renderApp({
    url: 'nearhaven://community',
    routes: { 'GET /feed': { items: [], nextCursor: null } },
    actions: [createSignInAction(), draftChanged({ id: 'draft', stepIndex, values })],
  });
  await pressButton(/^Continue your draft/);
  return context;
}

test('the first step requires a location', async () => {
  await resumeDraft(0, EMPTY_SHELTER_FORM);

  await pressButton('Continue');

  expect(await screen.findByText('Choose a location: search, or tap the map.')).toBeOnTheScreen();
});

test("a field's error clears as soon as it is fixed", async () => {
  await resumeDraft(1, { ...VALUES, name: 'ab' });
  await pressButton('Continue');
  await screen.findByText('Enter a name of 3 to 80 characters.');

  await userEvent.type(screen.getByLabelText('Name'), 'c', { skipBlur: true });

  expect(screen.queryByText('Enter a name of 3 to 80 characters.')).toBeNull();
});

test('typed text is stored in the draft at once', async () => {
  const { store } = await resumeDraft(1);

  await userEvent.type(screen.getByLabelText('Name'), ' B', { skipBlur: true });

  expect(selectDraft(store.getState()).values.name).toBe('Test hall B');
});

test('the less common hazards appear on request', async () => {
  await resumeDraft(2);
  expect(screen.queryByRole('checkbox', { name: 'Radiation' })).toBeNull();

  await pressButton('7 more');

  expect(screen.getByRole('checkbox', { name: 'Radiation' })).toBeOnTheScreen();
});

test('a selected hazard is never collapsed', async () => {
  await resumeDraft(2, { ...VALUES, hazards: ['radiation'] });

  expect(await screen.findByRole('checkbox', { name: 'Radiation' })).toBeChecked();
});

test('items past the tenth are refused with the reason', async () => {
  const { store, services } = await resumeDraft(3);
  const items = Array.from({ length: 11 }, (_, index) => ({
    kind: 'image',
    uri: `file:///${index}.jpg`,
    durationSeconds: null,
  }));
  services.mediaPicker.pickMedia.mockResolvedValue({ status: 'picked', items });

  await pressButton('Library');

  expect(await screen.findByText('You can add up to 10 items at a time.')).toBeOnTheScreen();
  expect(selectDraft(store.getState()).media).toHaveLength(10);
});

test('a denied camera permission links to the settings', async () => {
  const { services } = await resumeDraft(3);
  services.mediaPicker.pickMedia.mockResolvedValue({ status: 'media_permission_denied' });

  await pressButton('Photo');
  await pressButton('Open settings');

  expect(services.systemLinks.openAppSettings).toHaveBeenCalled();
});

test('a failed submission keeps the draft', async () => {
  const { store, server } = await resumeDraft(4);

  await pressButton('Submit');

  await screen.findByText("Couldn't reach the server. Check your connection.");
  expect(server.requests.map(request => request.route)).toContain('POST /shelters');
  expect(selectDraft(store.getState()).values).toEqual(VALUES);
});
