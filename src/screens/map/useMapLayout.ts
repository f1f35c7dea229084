import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../services/mapView';
import { sizes, spacing } from '../../theme';

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 };

const COLLAPSED_SHEET_HEIGHT = 76;
const HALF_SHEET_FRACTION = 0.44;

/** The height of the two stacked map buttons with their margins. */
const MIN_MAP_HEIGHT = 120;

export interface MapLayout {
  /** False while the screen has no size because another one covers it. */
  hasSize: boolean;
  searchTop: number;
  /** Where the banner and the chips start, below the search field. */
  overlayTop: number;
  /** Too little of the map is visible for the quick filters and for stacked buttons. */
  isCompact: boolean;
  /** The sheet's height at each SHEET_INDEX. */
  snapPoints: number[];
  /** Keeps the user's position and the map's attribution clear of the overlays and the sheet. */
  mapPadding: MapPadding;
  handleScreenLayout(event: LayoutChangeEvent): void;
  handleBannerLayout(event: LayoutChangeEvent): void;
}

export function useMapLayout(sheetIndex: number): MapLayout {
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [{ height, hasSize }, setSize] = useState({ height: windowHeight, hasSize: true });
  const [bannerHeight, setBannerHeight] = useState(0);

  const searchTop = insets.top + spacing.sm;
  const overlayTop = searchTop + sizes.control + 2;
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT * Math.min(1.5, Math.max(1, fontScale));
  const halfHeight = Math.round(height * HALF_SHEET_FRACTION);
  const expandedHeight = height - overlayTop - spacing.sm;
  const bottom = sheetIndex === SHEET_INDEX.collapsed ? collapsedHeight : halfHeight;

  const chipsHeight = sizes.touchTarget * Math.min(1.5, Math.max(1, fontScale));
  const isCompact = height - bottom - overlayTop - bannerHeight - chipsHeight < MIN_MAP_HEIGHT;
  const top = overlayTop + bannerHeight + (isCompact ? 0 : chipsHeight);

  return {
    hasSize,
    searchTop,
    overlayTop,
    isCompact,
    snapPoints: useMemo(
      () => [collapsedHeight, halfHeight, expandedHeight],
      [collapsedHeight, halfHeight, expandedHeight],
    ),
    mapPadding: useMemo(() => ({ top, right: 0, bottom, left: 0 }), [top, bottom]),
    handleScreenLayout: ({ nativeEvent: { layout } }) =>
      setSize({ height: layout.height || height, hasSize: layout.height > 0 }),
    handleBannerLayout: ({ nativeEvent: { layout } }) =>
      setBannerHeight(layout.height || bannerHeight),
  };
}
