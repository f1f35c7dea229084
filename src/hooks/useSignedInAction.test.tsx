import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSignInAction, createSignInRoutes } from '../../tests/fakes/account';
import { createProblem } from '../../tests/fakes/server';
import { renderWithProviders } from '../../tests/renderApp';
import { useUpdateAccountMutation } from '../api/generated/api';
import { Button } from '../components/common';
import { Stack } from '../navigation/navigators';
import { accountScreens } from '../navigation/routes/account';
import { AuthenticationError } from '../services/authentication';
import { useSignedInAction } from './useSignedInAction';

const ACTION_ROUTE = 'PATCH /account';
const SIGN_IN_BUTTON = 'Sign in with a passkey';

function ActionScreen({ onSettled }) {
  const runSignedIn = useSignedInAction();
  const [update] = useUpdateAccountMutation();
  const action = () => update({ accountUpdate: { displayName: 'Renamed' } }).unwrap();
  return <Button label="Run" onPress={() => runSignedIn(action).then(onSettled, onSettled)} />;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function startAction({ routes = {}, actions = [] } = {}) {
  const onSettled = jest.fn();
  const context = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => <ActionScreen onSettled={onSettled} />}</Stack.Screen>
      {accountScreens}
    </Stack.Navigator>,
    { routes: { ...createSignInRoutes(), [ACTION_ROUTE]: 'saved', ...routes }, actions },
  );
  await pressButton('Run');
  return {
    ...context,
    onSettled,
    countAttempts: () =>
      context.server.requests.filter(({ route }) => route === ACTION_ROUTE).length,
    expectOutcome: outcome =>
      waitFor(() => expect(onSettled.mock.lastCall?.[0]).toMatchObject(outcome)),
  };
}

const COMPLETED = { status: 'completed', value: 'saved' };

test('a signed-in user sees no Sign In screen', async () => {
  const { expectOutcome } = await startAction({ actions: [createSignInAction()] });

  await expectOutcome(COMPLETED);
});

test('the action of a visitor runs after sign-in', async () => {
  const { expectOutcome, countAttempts } = await startAction();

  await pressButton(SIGN_IN_BUTTON);

  await expectOutcome(COMPLETED);
  expect(countAttempts()).toBe(1);
  expect(screen.queryByRole('button', { name: SIGN_IN_BUTTON })).toBeNull();
});

test('closing Sign In cancels the action', async () => {
  const { expectOutcome, countAttempts } = await startAction();

  await pressButton('Close');

  await expectOutcome({ status: 'cancelled' });
  expect(countAttempts()).toBe(0);
});

test('a 401 in mid-flow signs in again and repeats the action', async () => {
  const responses = [createProblem(401, 'sign_in_required'), 'saved'];
  const { expectOutcome } = await startAction({
    routes: { [ACTION_ROUTE]: () => responses.shift() },
    actions: [createSignInAction()],
  });

  await pressButton(SIGN_IN_BUTTON);

  await expectOutcome(COMPLETED);
});

test('any other error reaches the caller', async () => {
  const { expectOutcome } = await startAction({
    routes: { [ACTION_ROUTE]: createProblem(403, 'account_suspended') },
    actions: [createSignInAction()],
  });

  await expectOutcome({ code: 'account_suspended' });
});

test('a failed sign-in offers a retry that resumes the action', async () => {
  const { expectOutcome, server } = await startAction({
    routes: { 'POST /auth/passkey/verify': undefined },
  });
  await pressButton(SIGN_IN_BUTTON);
  await screen.findByText("Couldn't reach the server. Check your connection.");

  Object.assign(server.routes, createSignInRoutes());
  await pressButton('Retry');

  await expectOutcome(COMPLETED);
});

test('a dismissed passkey prompt leaves Sign In open without an error', async () => {
  const { services, onSettled } = await startAction();
  services.passkeys.getCredential.mockRejectedValue(new AuthenticationError('cancelled'));

  await pressButton(SIGN_IN_BUTTON);

  await waitFor(() => expect(screen.getByRole('button', { name: SIGN_IN_BUTTON })).toBeEnabled());
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(onSettled).not.toHaveBeenCalled();
});

test('offline, Sign In is disabled with the reason', async () => {
  const { services } = await startAction();
  const button = await screen.findByRole('button', { name: SIGN_IN_BUTTON });

  await act(() => services.networkStatus.setOnline(false));

  expect(button).toBeDisabled();
  expect(screen.getByText('You need a connection to sign in.')).toBeOnTheScreen();
});
