import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInMethods } from '../../api/generated/api';
import { DisplayNameSheet } from '../../components/account/DisplayNameSheet';
import { Button, Notice, Text } from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { signInWithIssuer, signInWithPasskey } from '../../store/accountThunks';
import { useSignInAttempt } from './useSignInAttempt';

export function SignInMethodList({ methods }: { methods: SignInMethods }): ReactNode {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const { pendingMethodId, attemptSignIn } = useSignInAttempt();
  const [isRegistering, setIsRegistering] = useState(false);
  const isDisabled = !useIsOnline() || pendingMethodId !== null;
  const canUsePasskey = methods.isPasskeyEnabled && passkeys.isSupported();

  if (!canUsePasskey && methods.issuers.length === 0) {
    return <Notice tone="warning" message={t('signIn.noMethods')} />;
  }
  return (
    <>
      {canUsePasskey && (
        <>
          <Button
            label={t('signIn.usePasskey')}
            icon="fingerprint"
            isDisabled={isDisabled}
            isLoading={pendingMethodId === 'passkey'}
            onPress={() => void attemptSignIn('passkey', signInWithPasskey())}
          />
          <Button
            label={t('signIn.createAccount')}
            icon="account-plus-outline"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => setIsRegistering(true)}
          />
        </>
      )}
      {methods.issuers.map(issuer => (
        <Button
          key={issuer.id}
          label={t('signIn.useIssuer', { name: issuer.name })}
          variant="outline"
          isDisabled={isDisabled}
          isLoading={pendingMethodId === `issuer:${issuer.id}`}
          onPress={() => void attemptSignIn(`issuer:${issuer.id}`, signInWithIssuer(issuer))}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('signIn.privacy')}
      </Text>
      {isRegistering && (
        <DisplayNameSheet
          title={t('signIn.createAccount')}
          submitLabel={t('signIn.createPasskey')}
          isSubmitting={pendingMethodId === 'registration'}
          onSubmit={name => void attemptSignIn('registration', signInWithPasskey(name))}
          onClose={() => setIsRegistering(false)}
        >
          <Notice tone="info" icon="fingerprint" message={t('signIn.passkeyExplanation')} />
        </DisplayNameSheet>
      )}
    </>
  );
}
