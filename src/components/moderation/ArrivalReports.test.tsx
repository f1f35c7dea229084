import { screen, userEvent } from '@testing-library/react-native';

import { createShelter } from '../../../tests/fixtures/shelters';
import { renderWithProviders } from '../../../tests/renderApp';
import { ArrivalReports } from './ArrivalReports';

const distantShelter = createShelter({ name: 'Gym', distanceKm: 2 });

test('a failed request is not shown as an absence of reports', async () => {
  await renderWithProviders(<ArrivalReports shelter={distantShelter} />);

  expect(await screen.findByText("Couldn't load the arrival reports.")).toBeOnTheScreen();
  expect(screen.queryByText('No reports in the last 6 hours.')).toBeNull();
});

test('a distant user is told to report from the shelter', async () => {
  await renderWithProviders(<ArrivalReports shelter={distantShelter} />, {
    routes: { 'GET /shelters/Gym/arrivals': { items: [] } },
  });

  await userEvent.press(await screen.findByRole('button', { name: "I'm at this shelter" }));

  expect(await screen.findByText("You can report once you're at the shelter.")).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
