import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, IconTile, ListRow, Text } from '../../components/common';
import { spacing } from '../../theme';

/** Below this window height, the list of benefits would push the buttons off the screen. */
const MIN_HEIGHT_FOR_BENEFITS = 760;

export function SignInIntroduction(): ReactNode {
  const { t } = useTranslation('account');
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForBenefits = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS;

  return (
    <View style={styles.introduction}>
      <View style={styles.hero}>
        <IconTile icon="hand-heart" size={hasRoomForBenefits ? 72 : 56} />
        <Text role="heading" variant={hasRoomForBenefits ? 'title' : 'heading'} align="center">
          {t('signIn.headline')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('signIn.explanation')}
        </Text>
      </View>
      {hasRoomForBenefits && (
        <Card isList>
          <ListRow icon="home-plus" tone="success" title={t('signIn.benefits.add')} hasDivider />
          <ListRow icon="star" tone="warning" title={t('signIn.benefits.rate')} hasDivider />
          <ListRow icon="flag" title={t('signIn.benefits.report')} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  hero: { alignItems: 'center', gap: spacing.sm },
});
