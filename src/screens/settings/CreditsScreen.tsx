import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Notice, Screen } from '../../components/common';
import { useSystemLinks } from '../../hooks/useSystemLinks';

const SOURCES = [
  { id: 'nws', icon: 'weather-lightning', url: 'https://www.weather.gov' },
  { id: 'fema', icon: 'shield-home', url: 'https://www.fema.gov' },
  { id: 'osm', icon: 'road-variant', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'geonames', icon: 'map-search', url: 'https://www.geonames.org' },
  { id: 'google', icon: 'map', url: 'https://maps.google.com' },
  { id: 'ready', icon: 'lightbulb', url: 'https://www.ready.gov' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { openUrl } = useSystemLinks();

  return (
    <Screen title={t('credits.title')}>
      <Card isList>
        {SOURCES.map(({ id, icon, url }, index) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`credits.sources.${id}.name`)}
            subtitle={t(`credits.sources.${id}.use`)}
            trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
            hasDivider={index < SOURCES.length - 1}
            onPress={() => openUrl(url)}
          />
        ))}
      </Card>
      <Notice message={t('credits.translation')} />
    </Screen>
  );
}
