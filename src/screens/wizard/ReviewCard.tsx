import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '../../components/common';
import { spacing } from '../../theme';
import type { StepName } from './steps';

interface ReviewCardProps {
  step: Exclude<StepName, 'review'>;
  onEdit: (step: StepName) => void;
  children: ReactNode;
}

/** Summarizes one step and links back to it. */
export function ReviewCard({ step, onEdit, children }: ReviewCardProps): ReactNode {
  const { t } = useTranslation('community');
  const title = t(`wizard.review.sections.${step}`);
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="pencil-outline"
          color="info"
          label={t('wizard.review.change', { title })}
          onPress={() => onEdit(step)}
          style={styles.edit}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
  edit: { margin: -spacing.md },
});
