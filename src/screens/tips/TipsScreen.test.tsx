import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetworkStatus } from '../../../tests/fakes/core';
import { renderApp } from '../../../tests/renderApp';

test("offline, a hazard's bundled article opens", async () => {
  await renderApp({
    url: 'nearhaven://tips',
    services: { networkStatus: createFakeNetworkStatus({ isOnline: false }) },
  });

  await fireEvent.press(await screen.findByRole('button', { name: /^Flood,/ }));

  expect(await screen.findByRole('heading', { name: 'During' })).toBeOnTheScreen();
});
