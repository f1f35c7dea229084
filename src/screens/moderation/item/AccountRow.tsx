import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewedAccount } from '../../../api/generated/api';
import { Button, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import type { ReviewSectionProps } from './reviewSection';

interface AccountRowProps extends Pick<ReviewSectionProps, 'onRequest'> {
  account: ReviewedAccount;
}

/** Shows the account's age, because a group of new accounts suggests coordinated reports. */
export function AccountRow({ account, onRequest }: AccountRowProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatAge } = useFormatters();
  const now = useNow();
  const { id, displayName, isSuspended } = account;
  const kind = isSuspended ? 'reinstate' : 'suspend';

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label">{displayName}</Text>
        <Text variant="caption" color={isSuspended ? 'warning' : 'textSecondary'}>
          {isSuspended
            ? t('item.suspended')
            : t('item.joined', { age: formatAge(account.createdAt, now) })}
        </Text>
      </View>
      <Button
        label={t(`actions.${kind}.label`)}
        accessibilityLabel={t(`item.${kind}User`, { name: displayName })}
        variant="text"
        isCompact
        onPress={() => onRequest({ kind, id, subjectName: displayName })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: 120 },
  button: { marginHorizontal: -spacing.md },
});
