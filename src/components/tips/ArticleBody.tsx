import type { ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { createThemedStyles, radius, spacing, typography } from '../../theme';
import { Text } from '../common';

/** Images are off, because an article must be complete without a connection. */
const PARSER = MarkdownIt().disable('image');

const RULES: RenderRules = {
  heading2: (node, children, _parents, styles) => (
    <Text key={node.key} role="heading" variant="heading" style={styles.sectionTitle}>
      {children}
    </Text>
  ),
  textgroup: (node, children, _parents, styles) => (
    <Text key={node.key} style={styles.textgroup}>
      {children}
    </Text>
  ),
  list_item: (node, children, _parents, styles) => (
    <View key={node.key} style={styles.item}>
      <Text aria-hidden variant="bodyStrong" color="primary">
        •
      </Text>
      <View style={styles.itemText}>{children}</View>
    </View>
  ),
};

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  const { openUrl } = useSystemLinks();

  function openLink(url: string): boolean {
    void openUrl(url);
    // False stops the library from also opening the URL.
    return false;
  }

  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}

// The snake_case keys are the library's node names.
const useStyles = createThemedStyles(({ colors }) => ({
  body: { color: colors.text },
  heading2: typography.heading,
  sectionTitle: { marginBottom: spacing.sm },
  bullet_list: {
    gap: spacing.md,
    marginBottom: spacing.xl,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontWeight: '600' },
  em: { ...typography.secondary, fontStyle: 'normal', color: colors.textSecondary },
  link: { color: colors.info },
}));
