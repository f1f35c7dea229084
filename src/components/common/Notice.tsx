import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
