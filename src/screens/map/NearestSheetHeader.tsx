import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text, Touchable } from '../../components/common';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormatters } from '../../hooks/useFormatters';
import type { ListOrigin } from '../../hooks/useListOrigin';
import type { NearestList } from '../../hooks/useNearestShelters';
import { useNow } from '../../hooks/useNow';
import { useOpenShelterWizard } from '../../hooks/useOpenShelterWizard';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

interface NearestSheetHeaderProps {
  origin: ListOrigin | null;
  list: NearestList | null;
  isExpanded: boolean;
  onToggle: () => void;
}

export function NearestSheetHeader({
  origin,
  list,
  isExpanded,
  onToggle,
}: NearestSheetHeaderProps): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { status } = useDeviceLocation();
  const openShelterWizard = useOpenShelterWizard();
  const now = useNow();

  const title = t(`list.title.${origin?.kind ?? 'device'}`, { place: origin?.label });
  const subtitle = list
    ? t(`list.age.${list.source}`, { age: formatAge(list.updatedAt, now) })
    : origin === null && status === 'locating' && t('list.locating');

  return (
    <View style={styles.header}>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t(isExpanded ? 'list.collapse' : 'list.expand')}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Touchable>
      <Chip
        label={t('common:actions.add')}
        accessibilityLabel={t('list.addShelter')}
        icon="plus"
        onPress={() => openShelterWizard()}
      />
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    paddingBottom: spacing.xs,
  },
  toggle: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  grabber: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
    opacity: 0.6,
  },
}));
