import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isApiError } from '../api/apiError';
import type { AppStore } from '../store/createAppStore';
import { useAppStore } from '../store/hooks';
import { selectIsSignInOpen, selectSessionToken, signInOpened } from '../store/slices/sessionSlice';

export type SignedInResult<Value> = { status: 'completed'; value: Value } | { status: 'cancelled' };

export type RunSignedIn = <Value>(
  action: () => Value | Promise<Value>,
) => Promise<SignedInResult<Value>>;

function waitUntilSignInCloses(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (!selectIsSignInOpen(store.getState())) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Returns a function that runs `action` as a signed-in user, showing Sign In first if necessary.
 * If `action` rejects with status 401, it runs once more after a new sign-in, so it must be safe
 * to repeat. Any other error is rethrown.
 */
export function useSignedInAction(): RunSignedIn {
  const store = useAppStore();
  const navigation = useNavigation();

  return useCallback(
    async <Value>(action: () => Value | Promise<Value>) => {
      const isSignedIn = (): boolean => selectSessionToken(store.getState()) !== null;

      async function attemptAction(): Promise<SignedInResult<Value>> {
        if (!isSignedIn()) {
          store.dispatch(signInOpened());
          navigation.navigate('SignIn');
          await waitUntilSignInCloses(store);
        }
        return isSignedIn()
          ? { status: 'completed', value: await action() }
          : { status: 'cancelled' };
      }

      return attemptAction().catch((error: unknown) => {
        if (isApiError(error) && error.status === 401) {
          return attemptAction();
        }
        throw error;
      });
    },
    [navigation, store],
  );
}
