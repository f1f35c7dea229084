import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenShelter } from '../../../api/generated/api';
import { Icon, Text, Touchable } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface OpenShelterRowProps {
  shelter: OpenShelter;
  now: number;
  isSelected: boolean;
  onToggle: () => void;
}

export function OpenShelterRow({
  shelter,
  now,
  isSelected,
  onToggle,
}: OpenShelterRowProps): ReactNode {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { formatAge, formatDistance } = useFormatters();
  const details = [
    t(`status.names.${shelter.operatingStatus}`),
    shelter.confirmedAt !== null && formatAge(shelter.confirmedAt, now),
    shelter.distanceMeters !== null && formatDistance(shelter.distanceMeters),
  ].filter(Boolean);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[shelter.name, ...details].join(', ')}
      onPress={onToggle}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{shelter.name}</Text>
        {shelter.address !== null && (
          <Text variant="secondary" color="textSecondary">
            {shelter.address}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primary },
  text: { flex: 1 },
}));
