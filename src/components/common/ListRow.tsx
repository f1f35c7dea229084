import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron if the row is pressable. It may be a control only if the row is not. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isDisabled,
  hasDivider = false,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1 },
}));
