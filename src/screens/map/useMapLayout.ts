import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../services/mapView';
import { sizes, spacing } from '../../theme';

const COLLAPSED_SHEET_HEIGHT = 80;
const HALF_SHEET_FRACTION = 0.44;

export interface MapLayout {
  height: number;
  searchTop: number;
  /** Where the banner and the chips start, below the search field. */
  overlayTop: number;
  /** The heights of the collapsed, half and expanded sheet. */
  snapPoints: number[];
  /** Keeps the user's position and the map's attribution clear of the overlays and the sheet. */
  mapPadding: MapPadding;
  handleScreenLayout(event: LayoutChangeEvent): void;
  handleOverlayLayout(event: LayoutChangeEvent): void;
}

export function useMapLayout(sheetIndex: number): MapLayout {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(windowSize.height);
  const [overlayHeight, setOverlayHeight] = useState<number>(sizes.touchTarget);

  const searchTop = insets.top + spacing.sm;
  const overlayTop = searchTop + sizes.control + 2;
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT * Math.min(1.5, windowSize.fontScale);
  const halfHeight = Math.round(height * HALF_SHEET_FRACTION);
  const expandedHeight = height - overlayTop - spacing.sm;
  const top = overlayTop + overlayHeight;
  const bottom = sheetIndex === 0 ? collapsedHeight : halfHeight;

  return {
    height,
    searchTop,
    overlayTop,
    snapPoints: useMemo(
      () => [collapsedHeight, halfHeight, expandedHeight],
      [collapsedHeight, halfHeight, expandedHeight],
    ),
    mapPadding: useMemo(() => ({ top, right: 0, bottom, left: 0 }), [top, bottom]),
    // A screen that another one covers can measure as empty.
    handleScreenLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setHeight(layout.height),
    handleOverlayLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setOverlayHeight(layout.height),
  };
}
