import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertBanner } from '../../components/alerts/AlertBanner';
import { MapGuidance } from '../../components/guidance/MapGuidance';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useListOrigin } from '../../hooks/useListOrigin';
import { useNearestShelters } from '../../hooks/useNearestShelters';
import type { PlaceSuggestion } from '../../hooks/usePlaceSuggestions';
import { useRetryToast } from '../../hooks/useRetryToast';
import type { TabScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  areaSearched,
  placeSearched,
  searchCleared,
  selectShelterFilter,
} from '../../store/slices/mapSlice';
import { spacing } from '../../theme';
import { MapControls } from './MapControls';
import { MapSearchBar } from './MapSearchBar';
import { NearestList } from './NearestList';
import { NearestSheet } from './NearestSheet';
import { QuickFilters } from './QuickFilters';
import { ShelterMap } from './ShelterMap';
import { useMapCamera } from './useMapCamera';
import { SHEET_INDEX, useMapLayout } from './useMapLayout';

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactNode {
  const dispatch = useAppDispatch();
  const location = useDeviceLocation();
  const origin = useListOrigin();
  const filter = useAppSelector(selectShelterFilter);
  const nearest = useNearestShelters(origin, filter);
  // An empty list shows the failure and its own Retry button.
  useRetryToast(nearest.list?.entries.length ? nearest.error : undefined, nearest.refetch);

  const [sheetIndex, setSheetIndex] = useState(SHEET_INDEX.half);
  const [isSearching, setIsSearching] = useState(false);
  const layout = useMapLayout(sheetIndex);
  const camera = useMapCamera(
    origin,
    nearest.list?.entries ?? [],
    JSON.stringify(layout.mapPadding),
  );
  const isLocating = origin === null && location.status === 'locating';
  // On a weak connection the first list must not share its bandwidth with the pins.
  const isAwaitingList = isLocating || (nearest.list === null && nearest.isFetching);
  const hasQuickFilters = !layout.isCompact && !isSearching && sheetIndex !== SHEET_INDEX.expanded;

  const showPlace = (place: PlaceSuggestion): void => {
    if (place.shelterId) {
      navigation.navigate('ShelterDetail', { shelterId: place.shelterId });
    } else {
      dispatch(placeSearched(place));
      camera.followOrigin();
      setSheetIndex(SHEET_INDEX.half);
    }
  };

  const showDevice = (): void => {
    dispatch(searchCleared());
    camera.followOrigin();
    void location.requestLocation();
  };

  return (
    <View style={styles.screen} onLayout={layout.handleScreenLayout}>
      <ShelterMap
        camera={camera}
        filter={filter}
        padding={layout.mapPadding}
        canRequestPins={!isAwaitingList}
      />
      <MapSearchBar
        top={layout.searchTop}
        shouldFocus={origin === null && !isLocating}
        onSelect={showPlace}
        onSuggestionsToggle={setIsSearching}
      />
      <View style={[styles.overlay, { top: layout.overlayTop }]}>
        <View style={styles.banner} onLayout={layout.handleBannerLayout}>
          <AlertBanner />
        </View>
        {hasQuickFilters && <QuickFilters />}
      </View>
      <MapControls
        bottom={layout.mapPadding.bottom}
        isCompact={layout.isCompact}
        camera={camera}
        origin={origin}
        onSearchArea={() => dispatch(areaSearched(camera.region))}
        onRecenter={showDevice}
      />
      {/* The sheet loses its position in a container without a size. */}
      {layout.hasSize && (
        <NearestSheet
          origin={origin}
          list={nearest.list}
          snapPoints={layout.snapPoints}
          index={sheetIndex}
          onIndexChange={setSheetIndex}
        >
          <MapGuidance />
          <NearestList origin={origin} nearest={nearest} />
        </NearestSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, pointerEvents: 'box-none' },
});
