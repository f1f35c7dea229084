import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { Icon, Text } from '../../components/common';
import { ShelterBadges } from '../../components/shelters/ShelterBadges';
import { getDistanceMeters } from '../../domain/coordinates';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function ShelterHeading({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const { formatDistance } = useFormatters();
  const { position } = useDeviceLocation();
  const category =
    shelter.category === 'other' ? t('detail.title') : t(`common:categories.${shelter.category}`);
  const distance = position && formatDistance(getDistanceMeters(position, shelter));
  const average = shelter.ratingAvg.toFixed(1);

  return (
    <View style={styles.heading}>
      <ShelterBadges shelter={shelter} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.name}>
        {shelter.name}
      </Text>
      <View style={styles.summary}>
        <Text variant="secondary" color="textSecondary">
          {distance ? `${category} · ${distance}` : category}
        </Text>
        {shelter.ratingCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={t('detail.rating', { average, count: shelter.ratingCount })}
            style={styles.rating}
          >
            <Icon name="star" size={16} color="star" />
            <Text variant="label">{average}</Text>
            <Text variant="secondary" color="textSecondary">{`(${shelter.ratingCount})`}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  name: { marginTop: spacing.xs, fontSize: 24, lineHeight: 30 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
