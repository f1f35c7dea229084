import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { refreshAccount } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { Card, ListRow, Section } from '../common';
import { AccountDetails } from './AccountDetails';

/** The account section of Settings. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();

  useFocusEffect(useCallback(() => void dispatch(refreshAccount()), [dispatch]));

  return (
    <Section title={t('settings.title')}>
      {user ? (
        <AccountDetails user={user} />
      ) : (
        <Card isList>
          <ListRow
            icon="account-circle-outline"
            title={t('signIn.title')}
            subtitle={t('settings.visitorHint')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
    </Section>
  );
}
