import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MediaImport } from '../../hooks/useMediaImport';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { spacing, useTheme } from '../../theme';
import { Notice, Text } from '../common';

/** Shows the compression in progress and the reasons why items were refused. */
export function MediaImportStatus({
  pendingCount,
  problems,
}: Omit<MediaImport, 'pickMedia'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { colors } = useTheme();
  const { openAppSettings } = useSystemLinks();
  const settingsAction = { label: t('common:actions.openSettings'), onPress: openAppSettings };
  return (
    <>
      {problems.map(problem => (
        <Notice
          key={problem}
          tone="danger"
          message={t(`errors.${problem}`)}
          action={problem === 'media_permission_denied' ? settingsAction : undefined}
        />
      ))}
      {pendingCount > 0 && (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="secondary" color="textSecondary" style={styles.message}>
            {t('media.preparing', { count: pendingCount })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
