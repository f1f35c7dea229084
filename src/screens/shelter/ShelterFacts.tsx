import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shelter } from '../../api/generated/api';
import {
  Card,
  Chip,
  ChipGroup,
  ListRow,
  Pill,
  PillGroup,
  Section,
  Text,
} from '../../components/common';
import { formatCoordinates } from '../../domain/coordinates';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { HAZARD_ICONS } from '../../theme/icons';

/** The hazards, description, tags and contact details. */
export function ShelterFacts({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const { dialPhone } = useSystemLinks();
  const { address, description, hazards, phone, tags } = shelter;

  return (
    <>
      <Section title={t('detail.hazards')}>
        {hazards.length === 0 ? (
          <Text color="textSecondary">{t('detail.hazardsNotStated')}</Text>
        ) : (
          <ChipGroup>
            {hazards.map(hazard => (
              <Chip
                key={hazard}
                label={t(`common:hazards.${hazard}`)}
                icon={HAZARD_ICONS[hazard]}
              />
            ))}
          </ChipGroup>
        )}
      </Section>
      {(description !== '' || tags.length > 0) && (
        <Section title={t('detail.about')}>
          {description !== '' && <Text selectable>{description}</Text>}
          {tags.length > 0 && (
            <PillGroup>
              {tags.map(tag => (
                <Pill key={tag} label={tag} icon="tag-outline" />
              ))}
            </PillGroup>
          )}
        </Section>
      )}
      <Card isList>
        <ListRow
          icon="map-marker-outline"
          title={address ?? formatCoordinates(shelter)}
          subtitle={address === null ? t('detail.coordinates') : formatCoordinates(shelter)}
          hasDivider={phone !== null}
        />
        {phone !== null && (
          <ListRow
            icon="phone-outline"
            title={phone}
            subtitle={t('detail.phone')}
            onPress={() => dialPhone(phone)}
          />
        )}
      </Card>
    </>
  );
}
