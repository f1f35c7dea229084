import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { Segment } from './SegmentedControl';

interface ChipTabsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  tabs: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A chip after the tabs. */
  trailing?: ReactNode;
}

/** A single choice in a row as wide as the window, which scrolls to centre the chosen chip. */
export function ChipTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  trailing,
}: ChipTabsProps<Value>): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});

  const selectedIndex = tabs.findIndex(tab => tab.value === value);
  const selectedLeft = tabs
    .slice(0, selectedIndex)
    .reduce<number>((left, tab) => left + (widths[tab.value] ?? 0) + spacing.sm, spacing.lg);
  const offset = Math.max(0, selectedLeft + ((widths[value] ?? 0) - windowWidth) / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offset, animated: isAnimated });
  }, [isAnimated, offset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.content]}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {tabs.map(tab => (
          <View
            key={tab.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths(previous => ({ ...previous, [tab.value]: layout.width }))
            }
          >
            <Chip
              role="radio"
              label={tab.label}
              icon={tab.icon}
              isSelected={tab.value === value}
              onPress={() => onChange(tab.value)}
            />
          </View>
        ))}
      </View>
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
