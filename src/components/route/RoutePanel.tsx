import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Shelter } from '../../api/generated/api';
import { TRAVEL_MODES, type TravelMode } from '../../domain/navigationApps';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { RoutePreview } from '../../hooks/useRoutePreviews';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  routePreferencesChanged,
  selectIsStepFree,
  selectTravelMode,
} from '../../store/slices/routePreferencesSlice';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Chip, ChipGroup, Notice, SegmentedControl, type IconName, type Segment } from '../common';
import { NavigationAppList } from './NavigationAppList';
import { RouteSummary } from './RouteSummary';
import { useFormatDuration } from './useFormatDuration';

const MODE_ICONS: Record<TravelMode, IconName> = { drive: 'car', walk: 'walk' };

interface RoutePanelProps {
  shelter: Shelter;
  previews: Record<TravelMode, RoutePreview>;
}

export function RoutePanel({ shelter, previews }: RoutePanelProps): ReactNode {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const formatDuration = useFormatDuration();
  const location = useDeviceLocation();
  const mode = useAppSelector(selectTravelMode);
  const isStepFree = useAppSelector(selectIsStepFree);

  const segments = TRAVEL_MODES.map((value): Segment<TravelMode> => {
    const preview = previews[value];
    const name = t(`modes.${value}`);
    const label =
      preview.status === 'ready'
        ? `${name} · ${formatDuration(preview.route.durationSeconds)}`
        : name;
    return { value, label, icon: MODE_ICONS[value] };
  });

  return (
    <View style={styles.panel}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
      >
        <SegmentedControl
          label={t('modes.label')}
          segments={segments}
          value={mode}
          onChange={value => dispatch(routePreferencesChanged({ mode: value }))}
        />
        <RouteSummary shelter={shelter} mode={mode} preview={previews[mode]} />
        {location.position && location.status === 'unavailable' && (
          <Notice icon="crosshairs-question" message={t('staleOrigin')} />
        )}
        {mode === 'walk' && location.position && (
          <ChipGroup>
            <Chip
              label={t('stepFree')}
              icon="wheelchair-accessibility"
              isSelected={isStepFree}
              onPress={() => dispatch(routePreferencesChanged({ isStepFree: !isStepFree }))}
            />
          </ChipGroup>
        )}
        <NavigationAppList shelter={shelter} mode={mode} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    minHeight: '46%',
    maxHeight: '68%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
