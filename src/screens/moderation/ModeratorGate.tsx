import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignedInAction } from '../../hooks/useSignedInAction';

/** Replaces a moderation screen, and its cached content, when the session or the role ends. */
export function ModeratorGate({ children }: { children: ReactElement }): ReactNode {
  const { t } = useTranslation('moderation');
  const user = useCurrentUser();
  const runSignedIn = useSignedInAction();
  if (user?.role === 'moderator') {
    return children;
  }

  const signInAction = { label: t('gate.signIn'), onPress: () => runSignedIn(() => undefined) };
  return (
    <Screen title={t('queue.title')}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('gate.title')}
        message={t(user === null ? 'gate.signedOut' : 'gate.notModerator')}
        action={user === null ? signInAction : undefined}
      />
    </Screen>
  );
}
