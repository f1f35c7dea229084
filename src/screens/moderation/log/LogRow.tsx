import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoggedAction } from '../../../api/generated/api';
import { IconTile, Text } from '../../../components/common';
import { ACTION_APPEARANCE } from '../../../components/moderation/appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

interface LogRowProps {
  entry: LoggedAction;
  now: number;
  /** A control at the end of the row. */
  trailing?: ReactNode;
}

export function LogRow({ entry, now, trailing }: LogRowProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatAge } = useFormatters();
  const { action, operatingStatus, reason } = entry;
  const isAutomatic = action === 'auto_hide' || action === 'dispute';
  const actor =
    entry.moderator?.displayName ?? t(isAutomatic ? 'log.automatic' : 'log.deletedAccount');
  const name = entry.shelterName ?? entry.affectedUser?.displayName ?? t('log.deletedAccount');

  return (
    <View style={styles.row}>
      <IconTile {...ACTION_APPEARANCE[action]} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{t(`log.actions.${action}`, { name })}</Text>
        {reason !== null && <Text variant="secondary">{reason}</Text>}
        {operatingStatus !== null && (
          <Text variant="secondary">{t(`status.names.${operatingStatus}`)}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {`${actor} · ${formatAge(entry.createdAt, now)}`}
        </Text>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  trailing: { alignSelf: 'center', margin: -spacing.sm },
  text: { flex: 1, gap: 2 },
});
