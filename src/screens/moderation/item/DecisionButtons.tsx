import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common';
import { ACTION_APPEARANCE } from '../../../components/moderation/appearance';
import { spacing } from '../../../theme';
import {
  createDecisionRequest,
  getPrimaryDecision,
  type ReviewSectionProps,
} from './reviewSection';

export function DecisionButtons({ item, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('moderation');
  const primaryDecision = getPrimaryDecision(item);

  return (
    <View style={styles.row}>
      {item.allowedDecisions.includes('hide') && (
        <Button
          label={t(item.shelter.status === 'hidden' ? 'item.keepHidden' : 'actions.hide.label')}
          variant="danger"
          onPress={() => onRequest(createDecisionRequest(item, 'hide'))}
          style={styles.button}
        />
      )}
      {primaryDecision && (
        <Button
          label={t(`actions.${primaryDecision}.label`)}
          icon={ACTION_APPEARANCE[primaryDecision].icon}
          onPress={() => onRequest(createDecisionRequest(item, primaryDecision))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
