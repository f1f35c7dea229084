import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { renderWithProviders } from '../../../tests/renderApp';
import { notificationsEnabled } from '../../store/slices/notificationsSlice';
import { usePushRegistration } from './usePushRegistration';

const DEBOUNCE_DELAY_MS = 300;

function PushRegistration() {
  usePushRegistration();
  return null;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [{}, 22_500],
  [{ 'retry-after': '60' }, 90_000],
])('a registration refused with headers %j is repeated after %i ms', async (headers, delayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const refusal = new AxiosError('Refused', undefined, undefined, null, { status: 503, headers });
  const register = jest.fn().mockRejectedValue(refusal);
  await renderWithProviders(<PushRegistration />, {
    services: { pushGateway: { register } },
    actions: [notificationsEnabled('device-token')],
  });

  await act(() => jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS + delayMs - 1));
  expect(register).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(register).toHaveBeenCalledTimes(2);
});
