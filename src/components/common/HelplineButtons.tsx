import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Offers 211 and 911 where the app has no shelter to show. */
export function HelplineButtons(): ReactNode {
  const { t } = useTranslation();
  const { dialPhone } = useSystemLinks();

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        <Button
          label={t('helplines.shelter')}
          icon="phone"
          variant="secondary"
          isCompact
          onPress={() => dialPhone('211')}
          style={styles.button}
        />
        <Button
          label={t('helplines.emergency')}
          icon="phone-alert"
          variant="danger"
          isCompact
          onPress={() => dialPhone('911')}
          style={styles.button}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('helplines.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
