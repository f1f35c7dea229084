import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Pill, PillGroup, Text } from '../../components/common';
import { LocalMediaThumbnail } from '../../components/community/MediaThumbnail';
import { createRegion } from '../../domain/coordinates';
import type { LocalMedia } from '../../domain/media';
import { ACCOMMODATION_KEYS } from '../../domain/shelter';
import { parseTags, type ShelterFormValues } from '../../domain/shelterForm';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useServices } from '../../services/ServicesContext';
import { radius, spacing } from '../../theme';
import { ACCOMMODATION_ICONS, CATEGORY_ICONS, HAZARD_ICONS } from '../../theme/icons';
import { createLocationMarker, STREET_SPAN_DEGREES } from './locationMarker';
import { ReviewCard } from './ReviewCard';
import type { StepName } from './steps';

function IdentitySummary({
  name,
  category,
  tags,
  description,
  address,
  phone,
}: ShelterFormValues): ReactNode {
  const { t } = useTranslation();
  const details = [description, address, phone]
    .map(text => text.trim())
    .filter(text => text !== '');
  const tagList = parseTags(tags);
  return (
    <>
      <View style={styles.identity}>
        <IconTile icon={CATEGORY_ICONS[category ?? 'other']} />
        <View style={styles.name}>
          <Text variant="button">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`categories.${category ?? 'other'}`)}
          </Text>
        </View>
      </View>
      {details.length > 0 && <Text variant="secondary">{details.join('\n')}</Text>}
      {tagList.length > 0 && (
        <PillGroup>
          {tagList.map(tag => (
            <Pill key={tag} label={tag} icon="tag-outline" />
          ))}
        </PillGroup>
      )}
    </>
  );
}

function FacilitiesSummary({ hazards, capacity, accommodation }: ShelterFormValues): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const answeredKeys = ACCOMMODATION_KEYS.filter(key => accommodation[key] !== null);
  if (hazards.length === 0 && capacity === '' && answeredKeys.length === 0) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('wizard.review.notStated')}
      </Text>
    );
  }
  return (
    <PillGroup>
      {hazards.map(hazard => (
        <Pill
          key={hazard}
          tone="info"
          icon={HAZARD_ICONS[hazard]}
          label={t(`common:hazards.${hazard}`)}
        />
      ))}
      {capacity !== '' && (
        <Pill icon="account-group" label={t('wizard.review.capacity', { capacity })} />
      )}
      {answeredKeys.map(key => (
        <Pill
          key={key}
          tone={accommodation[key] ? 'success' : 'neutral'}
          icon={ACCOMMODATION_ICONS[key]}
          label={`${t(`common:accommodation.${key}`)}: ${t(accommodation[key] ? 'common:answers.yes' : 'common:answers.no')}`}
        />
      ))}
    </PillGroup>
  );
}

interface ReviewStepProps {
  /** Undefined if the wizard has no media step. */
  media?: LocalMedia[];
  onEdit: (step: StepName) => void;
}

export function ReviewStep({ media, onEdit }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('community');
  const { MapView } = useServices();
  const mapStyle = useMapStyle();
  const values = useFormContext<ShelterFormValues>().getValues();
  return (
    <View style={styles.cards}>
      <ReviewCard step="identity" onEdit={onEdit}>
        <IdentitySummary {...values} />
      </ReviewCard>
      <ReviewCard step="location" onEdit={onEdit}>
        {values.location && (
          <MapView
            style={styles.map}
            accessibilityLabel={t('wizard.review.sections.location')}
            mapStyle={mapStyle}
            isInteractive={false}
            initialRegion={createRegion(values.location, STREET_SPAN_DEGREES / 2)}
            markers={[createLocationMarker(values.location, t('wizard.location.pin'))]}
          />
        )}
      </ReviewCard>
      <ReviewCard step="facilities" onEdit={onEdit}>
        <FacilitiesSummary {...values} />
      </ReviewCard>
      {media && (
        <ReviewCard step="media" onEdit={onEdit}>
          <View
            accessible
            role="img"
            aria-label={t('wizard.review.mediaCount', { count: media.length })}
            style={styles.thumbnails}
          >
            {media.length === 0 && (
              <Text variant="secondary" color="textSecondary">
                {t('wizard.review.noMedia')}
              </Text>
            )}
            {media.map(item => (
              <LocalMediaThumbnail key={item.id} media={item} style={styles.thumbnail} />
            ))}
          </View>
        </ReviewCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  map: { height: 120, overflow: 'hidden', borderRadius: radius.tile },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 72, height: 72 },
});
