import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  hint?: string;
  /** Shown at the end of the row. */
  icon?: IconName;
  isChecked: boolean;
  onToggle: () => void;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function CheckboxRow({
  label,
  hint,
  icon,
  isChecked,
  onToggle,
  trailing,
  hasDivider = false,
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        role="checkbox"
        aria-label={hint ? `${label}, ${hint}` : label}
        aria-checked={isChecked}
        onPress={() => onToggle()}
        style={[styles.row, styles.checkbox]}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'primary' : 'borderStrong'}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="secondary" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  checkbox: { flex: 1, minHeight: 52, gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
}));
