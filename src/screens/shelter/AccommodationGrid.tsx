import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Accommodation } from '../../api/generated/api';
import { Icon, Section, Text } from '../../components/common';
import { ACCOMMODATION_KEYS, type AccommodationKey } from '../../domain/shelter';
import { createThemedStyles, radius, spacing } from '../../theme';
import { ACCOMMODATION_ICONS } from '../../theme/icons';

function toAnswer(value: boolean | null): 'yes' | 'no' | 'unknown' {
  if (value === null) {
    return 'unknown';
  }
  return value ? 'yes' : 'no';
}

function AccommodationTile({
  name,
  value,
}: {
  name: AccommodationKey;
  value: boolean | null;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`accommodation.${name}`);
  const answer = t(`answers.${toAnswer(value)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${answer}`}
      style={[styles.tile, value === null && styles.unknown]}
    >
      <Icon name={ACCOMMODATION_ICONS[name]} size={22} color={value ? 'success' : 'borderStrong'} />
      <Text variant="label" color={value ? 'text' : 'textSecondary'} align="center">
        {label}
      </Text>
      <Text
        variant={value === null ? 'caption' : 'captionStrong'}
        color={value ? 'success' : 'textSecondary'}
      >
        {answer}
      </Text>
    </View>
  );
}

export function AccommodationGrid({ accommodation }: { accommodation: Accommodation }): ReactNode {
  const { t } = useTranslation('shelters');
  const styles = useStyles();

  return (
    <Section title={t('detail.accommodation')}>
      <View style={styles.grid}>
        {ACCOMMODATION_KEYS.map(key => (
          <AccommodationTile key={key} name={key} value={accommodation[key]} />
        ))}
      </View>
      {accommodation.pets !== true && (
        <Text variant="caption" color="textSecondary">
          {t('detail.serviceAnimals')}
        </Text>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A tile is as wide as its label needs, so large text and long words wrap the grid instead of clipping.
  tile: {
    flexGrow: 1,
    minWidth: 76,
    maxWidth: '100%',
    alignItems: 'center',
    padding: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unknown: { backgroundColor: colors.background },
}));
