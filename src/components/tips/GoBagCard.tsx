import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGoBagProgress } from '../../domain/goBag';
import { useAppSelector } from '../../store/hooks';
import { selectGoBag } from '../../store/slices/goBagSlice';
import { spacing } from '../../theme';
import { Card, Icon, IconTile, ProgressBar, Text } from '../common';

/** The go-bag's progress. With `onPress` it is a link; without, the checklist's summary. */
export function GoBagCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation('tips');
  const { packedCount, totalCount } = getGoBagProgress(useAppSelector(selectGoBag));
  const isComplete = packedCount === totalCount;
  const progress = t('goBag.progress', { packedCount, totalCount });
  const hint = t(isComplete ? 'goBag.complete' : 'goBag.incomplete');
  const [title, subtitle] = onPress ? [t('goBag.title'), progress] : [progress, hint];

  return (
    <Card onPress={onPress} accessibilityLabel={`${title}, ${subtitle}`}>
      <View style={styles.row}>
        <IconTile
          icon={isComplete ? 'check-bold' : 'bag-personal'}
          tone={isComplete ? 'success' : 'info'}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </View>
      <ProgressBar
        progress={packedCount / totalCount}
        label={progress}
        color={isComplete ? 'success' : 'primary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
