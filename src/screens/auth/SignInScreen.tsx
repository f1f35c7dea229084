import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { useListSignInMethodsQuery } from '../../api/generated/api';
import { Button, Notice, Screen, Skeleton } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { signInClosed } from '../../store/slices/sessionSlice';
import { radius, sizes, spacing } from '../../theme';
import { SignInIntroduction } from './SignInIntroduction';
import { SignInMethodList } from './SignInMethodList';

/** Opened by `useSignedInAction`, which resumes its action when this screen closes. */
export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('account');
  const { t: translateCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isSignedIn = useCurrentUser() !== null;
  const { data: methods, error, isFetching, refetch } = useListSignInMethodsQuery();

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  useEffect(
    () => () => {
      // The Retry button of a failed attempt must not outlive the screen.
      Toast.hide();
      dispatch(signInClosed());
    },
    [dispatch],
  );

  return (
    <Screen title={t('signIn.title')} leading="close">
      <SignInIntroduction />
      <View style={styles.actions}>
        {!isOnline && <Notice icon="cloud-off-outline" message={t('signIn.offline')} />}
        {methods && <SignInMethodList methods={methods} />}
        {!methods && isOnline && isFetching && (
          <View
            accessible
            role="progressbar"
            aria-label={translateCommon('loading')}
            style={styles.actions}
          >
            <Skeleton height={sizes.control} borderRadius={radius.control} />
            <Skeleton height={sizes.control} borderRadius={radius.control} />
          </View>
        )}
        {!methods && isOnline && !isFetching && error && (
          <>
            <Notice tone="warning" message={getErrorMessage(error)} />
            <Button label={translateCommon('actions.retry')} onPress={() => void refetch()} />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});
