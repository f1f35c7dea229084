import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShelterSummary } from '../../api/generated/api';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, spacing } from '../../theme';
import { CATEGORY_ICONS } from '../../theme/icons';
import { Icon, IconTile, Text, Touchable } from '../common';
import { APPEARANCES, getShelterAppearance } from './shelterAppearance';
import { useOperatingStatusLabel } from './useOperatingStatusLabel';

interface ShelterRowProps {
  shelter: Pick<
    ShelterSummary,
    | 'id'
    | 'name'
    | 'category'
    | 'status'
    | 'disputed'
    | 'operatingStatus'
    | 'operatingStatusConfirmedAt'
  >;
  distanceMeters?: number;
  /** A caveat below the status. */
  note?: string;
  /** Defaults to opening the shelter's detail. */
  onPress?: () => void;
  hasDivider?: boolean;
}

export function ShelterRow({
  shelter,
  distanceMeters,
  note,
  onPress,
  hasDivider = true,
}: ShelterRowProps): ReactNode {
  const { t } = useTranslation('shelters');
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const operating = useOperatingStatusLabel(shelter);

  const { tone } =
    APPEARANCES[getShelterAppearance({ ...shelter, operatingStatus: operating.status })];
  const isVerified = shelter.status === 'verified';
  const distance = distanceMeters === undefined ? null : formatDistance(distanceMeters);
  const statusName = t(`status.${shelter.status}`);
  const caveats = [
    !isVerified && statusName,
    shelter.disputed && t('status.disputed'),
    note,
  ].filter(caveat => typeof caveat === 'string');
  const showsOperatingStatus = isVerified || operating.status !== 'unknown';
  // Voice control needs the label to start with the visible text, in its order.
  const spokenParts = [
    shelter.name,
    distance,
    showsOperatingStatus && operating.text,
    ...caveats,
    isVerified && statusName,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('ShelterDetail', { shelterId: shelter.id }))}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <IconTile icon={CATEGORY_ICONS[shelter.category]} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.text}>
            {shelter.name}
          </Text>
          {distance && <Text variant="label">{distance}</Text>}
        </View>
        {showsOperatingStatus && (
          <View style={styles.statusLine}>
            {isVerified && <Icon name="shield-check" size={15} color="primary" />}
            <Text variant="secondary" color="textSecondary" style={styles.text}>
              {operating.age ? (
                <>
                  <Text variant="label" color={operating.status === 'open' ? 'success' : 'text'}>
                    {operating.name}
                  </Text>
                  {` · ${operating.age}`}
                </>
              ) : (
                operating.name
              )}
            </Text>
          </View>
        )}
        {caveats.map(caveat => (
          <Text key={caveat} variant="secondary" color="warning">
            {caveat}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
