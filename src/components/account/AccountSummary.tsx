import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '../../api/generated/api';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Pill, Text } from '../common';

export function AccountSummary({ user }: { user: Account }): ReactNode {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [initial = ''] = user.displayName;

  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onPrimary" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.identity}>
        <Text variant="heading">{user.displayName}</Text>
        {user.role === 'moderator' ? (
          <Pill label={t('roles.moderator')} tone="info" icon="shield-account" />
        ) : (
          <Pill label={t('roles.user')} icon="hand-heart" />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  identity: { flex: 1, gap: spacing.xs },
}));
