import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBlockUserMutation, type Author } from '../../api/generated/api';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconButton, Text } from '../common';
import { ConfirmedAction } from './ConfirmedAction';

function BlockButton({ author }: { author: Author }): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [blockUser] = useBlockUserMutation();
  return (
    <ConfirmedAction
      action="block"
      name={author.displayName}
      send={() => blockUser({ id: author.id }).unwrap()}
      renderButton={(onPress, isSending) => (
        <IconButton
          icon="account-cancel-outline"
          color="textSecondary"
          label={t('blocks.block', { name: author.displayName })}
          isDisabled={isSending}
          onPress={onPress}
          style={styles.block}
        />
      )}
    />
  );
}

/** Names the author of a contribution. A signed-in user can block any other author from here. */
export function AuthorLine({
  author,
  caption,
}: {
  author: Author | null;
  caption: string;
}): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const user = useCurrentUser();
  const name = author?.displayName ?? t('anonymous');
  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="label" color="info" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {author && user && author.id !== user.id && <BlockButton author={author} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.infoTint,
  },
  text: { flex: 1 },
  block: { marginVertical: -spacing.sm, marginRight: -spacing.md },
}));
