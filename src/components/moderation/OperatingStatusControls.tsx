import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { useConfirmOperatingStatusMutation } from '../../api/moderationApi';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { spacing } from '../../theme';
import { Button, Card, Section, showErrorToast, showSuccessToast, Text } from '../common';
import { OperatingStatusSheet } from './OperatingStatusSheet';

/** Lets the owner or a moderator set and reconfirm the status. Renders nothing for other users. */
export function OperatingStatusControls({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const runSignedIn = useSignedInAction();
  const [confirmOperatingStatus, { isLoading }] = useConfirmOperatingStatusMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isModerator = user?.role === 'moderator';
  if (user === null || user.isSuspended || (!isModerator && user.id !== shelter.ownerId)) {
    return null;
  }

  async function confirmStatus(): Promise<void> {
    try {
      const result = await runSignedIn(() => confirmOperatingStatus({ id: shelter.id }).unwrap());
      if (result.status === 'completed') {
        showSuccessToast(t('status.confirmed'));
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error), confirmStatus);
    }
  }

  const reportedStatus = shelter.reportedOperatingStatus;
  const canLapse = reportedStatus === 'open' || reportedStatus === 'full';
  const hasLapsed = canLapse && shelter.operatingStatus === 'unknown';
  const onlineHint = hasLapsed ? 'status.lapsedHint' : 'status.hint';

  return (
    <Section title={t('status.title')}>
      <Card edgeTone={hasLapsed ? 'warning' : undefined}>
        <Text variant="secondary" color="textSecondary">
          {t(isOnline ? onlineHint : 'offlineAction')}
        </Text>
        <View style={styles.buttons}>
          {canLapse && (
            <Button
              label={t(`status.confirm.${reportedStatus}`)}
              icon="check"
              variant="secondary"
              isCompact
              isLoading={isLoading}
              isDisabled={!isOnline}
              onPress={confirmStatus}
              style={styles.button}
            />
          )}
          <Button
            label={t('status.update')}
            icon="door-open"
            variant={canLapse ? 'outline' : 'secondary'}
            isCompact
            isDisabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
            style={styles.button}
          />
          {isModerator && (
            <Button
              label={t('status.review')}
              icon="shield-search"
              variant="outline"
              isCompact
              onPress={() => navigation.navigate('ModerationItem', { shelterId: shelter.id })}
              style={styles.button}
            />
          )}
        </View>
      </Card>
      {isSheetVisible && (
        <OperatingStatusSheet shelter={shelter} onClose={() => setIsSheetVisible(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
