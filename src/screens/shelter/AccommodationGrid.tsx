import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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

/** The narrowest window, in points per unit of font scale, that fits two tiles in a row. */
const MIN_TWO_COLUMN_WIDTH = 300;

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
      <View style={styles.text}>
        <Text variant="label" color={value ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        <Text
          variant={value === null ? 'caption' : 'captionStrong'}
          color={value ? 'success' : 'textSecondary'}
        >
          {answer}
        </Text>
      </View>
    </View>
  );
}

export function AccommodationGrid({ accommodation }: { accommodation: Accommodation }): ReactNode {
  const { t } = useTranslation('shelters');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';

  return (
    <Section title={t('detail.accommodation')}>
      <View style={styles.grid}>
        {ACCOMMODATION_KEYS.map(key => (
          <View key={key} style={[styles.cell, { width: cellWidth }]}>
            <AccommodationTile name={key} value={accommodation[key]} />
          </View>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unknown: { backgroundColor: colors.background },
  text: { flex: 1 },
}));
