import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useReportArrivalMutation,
  type ArrivalOutcome,
  type Shelter,
} from '../../api/generated/api';
import type { Coordinates } from '../../domain/coordinates';
import { isNearShelter } from '../../domain/moderation';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { spacing } from '../../theme';
import { Button, Chip, ChipGroup, showErrorToast, showSuccessToast, Text } from '../common';
import { ARRIVAL_APPEARANCE } from './appearance';

const OUTCOMES: ArrivalOutcome[] = ['got_in', 'full', 'locked', 'not_accessible'];

interface ArrivalButtonsProps {
  shelter: Shelter;
  ownOutcome: ArrivalOutcome | undefined;
}

export function ArrivalButtons({ shelter, ownOutcome }: ArrivalButtonsProps): ReactNode {
  const { t } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const runSignedIn = useSignedInAction();
  const { status, position, requestLocation } = useDeviceLocation();
  const [reportArrival, { isLoading }] = useReportArrivalMutation();
  const [positionCheck, setPositionCheck] = useState<'idle' | 'running' | 'finished'>('idle');

  async function checkPosition(): Promise<void> {
    setPositionCheck('running');
    await requestLocation();
    setPositionCheck('finished');
  }

  async function sendReport(outcome: ArrivalOutcome, { lat, lon }: Coordinates): Promise<void> {
    try {
      const result = await runSignedIn(() =>
        reportArrival({ id: shelter.id, arrivalInput: { outcome, lat, lon } }).unwrap(),
      );
      if (result.status === 'completed') {
        showSuccessToast(t('arrivals.sent'));
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error), () => sendReport(outcome, { lat, lon }));
    }
  }

  if (status !== 'available' || position === null || !isNearShelter(position, shelter)) {
    return (
      <View style={styles.group}>
        <Button
          label={t('arrivals.checkPosition')}
          icon="map-marker-check-outline"
          variant="outline"
          isCompact
          isLoading={positionCheck === 'running'}
          onPress={checkPosition}
        />
        {positionCheck === 'finished' && (
          <Text role="alert" variant="secondary" color="warning">
            {t(status === 'available' ? 'errors.too_far_from_shelter' : 'arrivals.needsLocation')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.group}>
      <Text variant="label">{t('arrivals.question')}</Text>
      <ChipGroup>
        {OUTCOMES.map(outcome => (
          <Chip
            key={outcome}
            role="radio"
            icon={ARRIVAL_APPEARANCE[outcome].icon}
            label={t(`arrivals.outcomes.${outcome}`)}
            isSelected={outcome === ownOutcome}
            isDisabled={isLoading}
            onPress={() => sendReport(outcome, position)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
