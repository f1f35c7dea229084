import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '../../components/account/AccountSection';
import { Card, ListRow, Screen, Section, Text } from '../../components/common';
import { NeedsRow } from '../../components/guidance/NeedsRow';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { NotificationsSection } from '../../components/settings/NotificationsSection';
import { SavedPlacesSection } from '../../components/settings/SavedPlacesSection';
import type { TabScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('title')} leading="none">
      <NotificationsSection />
      <Section title={t('matching')}>
        <Card isList>
          <NeedsRow />
        </Card>
      </Section>
      <SavedPlacesSection />
      <DisplaySection />
      <AccountSection />
      <Section title={t('about.title')}>
        <Card isList>
          <ListRow
            icon="database-outline"
            tone="neutral"
            title={t('credits.title')}
            subtitle={t('credits.hint')}
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
        <Text variant="caption" color="textSecondary">
          {t('about.note')}
        </Text>
      </Section>
    </Screen>
  );
}
