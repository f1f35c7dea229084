import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteShelterMutation } from '../../api/generated/api';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { spacing } from '../../theme';
import { Button, Section } from '../common';
import { ConfirmedAction } from './ConfirmedAction';
import { ReportSheet } from './ReportSheet';

interface ShelterActionsSectionProps {
  shelter: { id: string; name: string; ownerId: string | null };
  onDeleted: () => void;
}

function OwnerActions({ shelter, onDeleted }: ShelterActionsSectionProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const [deleteShelter] = useDeleteShelterMutation();
  return (
    <Section title={t('ownShelter')}>
      <View style={styles.row}>
        <Button
          label={t('common:actions.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ShelterWizard', { shelterId: shelter.id })}
          style={styles.button}
        />
        <ConfirmedAction
          action="deleteShelter"
          name={shelter.name}
          send={() => deleteShelter({ id: shelter.id }).unwrap()}
          onSuccess={onDeleted}
          renderButton={(onPress, isSending) => (
            <Button
              label={t('common:actions.delete')}
              icon="trash-can-outline"
              variant="danger"
              isLoading={isSending}
              onPress={onPress}
              style={styles.button}
            />
          )}
        />
      </View>
    </Section>
  );
}

/** Edit and Delete for the owner; Report for everyone else. */
export function ShelterActionsSection({
  shelter,
  onDeleted,
}: ShelterActionsSectionProps): ReactNode {
  const { t } = useTranslation('community');
  const runSignedIn = useSignedInAction();
  const isOwner = useCurrentUser()?.id === shelter.ownerId;
  const [isReporting, setIsReporting] = useState(false);

  if (isOwner) {
    return <OwnerActions shelter={shelter} onDeleted={onDeleted} />;
  }
  return (
    <>
      <Button
        label={t('reports.report')}
        icon="flag-outline"
        variant="outline"
        onPress={() => void runSignedIn(() => setIsReporting(true))}
      />
      {isReporting && <ReportSheet shelter={shelter} onClose={() => setIsReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
