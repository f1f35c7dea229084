import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../domain/coordinates';
import type { PlanShelter } from '../../domain/plan';
import { getTravelAdvice } from '../../domain/travelAdvice';
import { usePrimaryAlertCheck } from '../../hooks/useAlertChecks';
import { useGoToShelter } from '../../hooks/useGoToShelter';
import { useShelter } from '../../hooks/useShelter';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useAppSelector } from '../../store/hooks';
import { selectNeeds } from '../../store/slices/needsSlice';
import { spacing } from '../../theme';
import { Button, Card, Text } from '../common';
import { ShelterBadges } from '../shelters/ShelterBadges';

interface PlanShelterCardProps {
  shelter: PlanShelter;
  onChange: () => void;
}

/** A plan's stored shelter, with its current status when that is known. */
export function PlanShelterCard({ shelter, onChange }: PlanShelterCardProps): ReactNode {
  const { t } = useTranslation('guidance');
  const goToShelter = useGoToShelter();
  const { dialPhone } = useSystemLinks();
  const { shelter: record } = useShelter(shelter.id);
  const alerts = usePrimaryAlertCheck()?.alerts ?? [];
  const mode = getTravelAdvice(alerts, useAppSelector(selectNeeds))?.mode ?? 'walk';
  const { name, address, phone } = shelter;

  return (
    <Card>
      <View>
        <Text variant="heading">{name}</Text>
        <Text variant="secondary" color="textSecondary" selectable>
          {[address ?? formatCoordinates(shelter), phone].filter(Boolean).join('\n')}
        </Text>
      </View>
      {record && <ShelterBadges shelter={record} />}
      <View style={styles.actions}>
        <Button
          label={t('match.go.drive')}
          accessibilityLabel={t('match.go.driveLabel', { name })}
          icon="near-me"
          variant="secondary"
          isCompact
          onPress={() => goToShelter(shelter, mode)}
          style={styles.action}
        />
        {phone !== null && (
          <Button
            label={t('call')}
            accessibilityLabel={t('callLabel', { name })}
            icon="phone"
            variant="secondary"
            isCompact
            onPress={() => dialPhone(phone)}
            style={styles.action}
          />
        )}
        <Button
          label={t('plan.change')}
          accessibilityLabel={t('plan.changeLabel', { name })}
          variant="outline"
          isCompact
          onPress={onChange}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
