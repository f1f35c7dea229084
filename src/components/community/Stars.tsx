import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Touchable, type IconName } from '../common';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function getStarIcon(position: number, value: number): IconName {
  if (value >= position - 0.25) {
    return 'star';
  }
  return value >= position - 0.75 ? 'star-half-full' : 'star-outline';
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactNode {
  const { t } = useTranslation('community');
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratings.stars', { count: value })}
      style={styles.stars}
    >
      {STAR_COUNTS.map(position => (
        <Icon key={position} name={getStarIcon(position, value)} size={size} color="star" />
      ))}
    </View>
  );
}

export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation('community');
  return (
    <View role="radiogroup" aria-label={t('ratings.yourRating')} style={styles.input}>
      {STAR_COUNTS.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('ratings.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.target}
        >
          <Icon
            name={getStarIcon(count, value)}
            size={44}
            color={count <= value ? 'star' : 'borderStrong'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignSelf: 'flex-start' },
  input: { flexDirection: 'row', justifyContent: 'center' },
  target: { padding: spacing.xs },
});
