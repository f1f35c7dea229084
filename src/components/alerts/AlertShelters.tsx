import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../api/generated/api';
import { useAlertOrigin, useAlertShelters } from '../../hooks/useAlertShelters';
import type { NearestList } from '../../hooks/useNearestShelters';
import { Card, HelplineButtons, Notice, Section, SkeletonList, Text } from '../common';
import { ShelterRow } from '../shelters/ShelterRow';

const MAX_COVERING_COUNT = 5;
const MAX_UNSTATED_COUNT = 3;

function ShelterCard({ entries }: Pick<NearestList, 'entries'>): ReactNode {
  return (
    <Card isList>
      {entries.map(({ shelter, distanceMeters }, index) => (
        <ShelterRow
          key={shelter.id}
          shelter={shelter}
          distanceMeters={distanceMeters}
          hasDivider={index < entries.length - 1}
        />
      ))}
    </Card>
  );
}

/** The shelters that cover the alert's hazard, then those that state no hazard. */
export function AlertShelters({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { location, coordinates } = useAlertOrigin(alert);
  const { covering, unstated, error, refetch } = useAlertShelters(alert, coordinates);

  if (coordinates === null) {
    return null;
  }
  const title = alert.hazard
    ? t('shelters.titleForHazard', { hazard: t(`common:hazards.${alert.hazard}`) })
    : t('shelters.title');
  const originNote = location
    ? location.label && t('shelters.fromPlace', { label: location.label })
    : t('shelters.fromAreaCenter');

  function renderCovering(): ReactNode {
    if (covering?.length) {
      return <ShelterCard entries={covering.slice(0, MAX_COVERING_COUNT)} />;
    }
    if (!covering && !error) {
      return <SkeletonList rowCount={2} />;
    }
    return (
      <>
        {error ? (
          <Notice
            tone="warning"
            message={t('shelters.failed')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        ) : (
          <Notice message={t(alert.hazard ? 'shelters.noneCovering' : 'shelters.none')} />
        )}
        <HelplineButtons />
      </>
    );
  }

  return (
    <>
      <Section title={title}>
        {originNote ? (
          <Text variant="caption" color="textSecondary">
            {originNote}
          </Text>
        ) : null}
        {renderCovering()}
      </Section>
      {unstated.length > 0 && (
        <Section title={t('shelters.unstated')}>
          <ShelterCard entries={unstated.slice(0, MAX_UNSTATED_COUNT)} />
        </Section>
      )}
    </>
  );
}
