import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { EmptyState } from './EmptyState';
import { HelplineButtons } from './HelplineButtons';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: resetErrorBoundary }}
      >
        <HelplineButtons />
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces a tree that failed to render. Recovery remounts it and keeps the store. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
}));
