import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Pill, Text, Touchable } from '../../components/common';
import { ConfirmedAction } from '../../components/community/ConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, sizes, spacing } from '../../theme';

interface ContributionCardProps {
  shelterId: string;
  shelterName: string;
  createdAt: string;
  /** An icon tile or a thumbnail. */
  leading: ReactNode;
  status: ComponentProps<typeof Pill>;
  onEdit?: () => void;
  deletion: Pick<ComponentProps<typeof ConfirmedAction>, 'action' | 'send'>;
  children?: ReactNode;
}

/** A row of My Contributions: the shelter, the status, and Edit and Delete. */
export function ContributionCard({
  shelterId,
  shelterName: name,
  createdAt,
  leading,
  status,
  onEdit,
  deletion,
  children,
}: ContributionCardProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${status.label}`}
        onPress={() => navigation.navigate('ShelterDetail', { shelterId })}
        style={styles.summary}
      >
        {leading}
        <View style={styles.text}>
          <Text variant="bodyStrong">{name}</Text>
          <Pill {...status} />
        </View>
      </Touchable>
      {children}
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {formatDate(createdAt)}
        </Text>
        <View style={styles.actions}>
          {onEdit && (
            <Button
              label={t('common:actions.edit')}
              accessibilityLabel={t('contributions.edit', { name })}
              variant="text"
              isCompact
              onPress={onEdit}
            />
          )}
          <ConfirmedAction
            {...deletion}
            name={name}
            renderButton={(onPress, isSending) => (
              <Button
                label={t('common:actions.delete')}
                accessibilityLabel={t('contributions.delete', { name })}
                variant="text"
                isCompact
                isLoading={isSending}
                onPress={onPress}
              />
            )}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: 0 },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  date: { flexGrow: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
}));
