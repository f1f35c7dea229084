import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { SettableOperatingStatus, Shelter } from '../../api/generated/api';
import { useSetOperatingStatusMutation } from '../../api/moderationApi';
import { parseOccupancy } from '../../domain/moderation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow, ModalSheet, Notice, Pill, showSuccessToast, TextField } from '../common';
import { STATUS_APPEARANCE } from './appearance';

const STATUSES: SettableOperatingStatus[] = ['open', 'full', 'closed', 'standby'];

interface OperatingStatusSheetProps {
  shelter: Shelter;
  onClose: () => void;
}

/** Pressing a status saves it at once, together with the occupancy. */
export function OperatingStatusSheet({ shelter, onClose }: OperatingStatusSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [setOperatingStatus, { error, isLoading, originalArgs }] = useSetOperatingStatusMutation();
  const [occupancyText, setOccupancyText] = useState(shelter.occupancy?.toString() ?? '');
  const parsed = parseOccupancy(occupancyText);

  async function saveStatus(operatingStatus: SettableOperatingStatus): Promise<void> {
    if (!parsed.isValid) {
      return;
    }
    const operatingStatusInput = { operatingStatus, occupancy: parsed.occupancy };
    const { data } = await setOperatingStatus({ id: shelter.id, operatingStatusInput });
    if (data) {
      onClose();
      showSuccessToast(t('status.saved', { status: t(`status.names.${data.operatingStatus}`) }));
    }
  }

  function renderTrailing(status: SettableOperatingStatus): ReactNode {
    if (isLoading && originalArgs?.operatingStatusInput.operatingStatus === status) {
      return <ActivityIndicator aria-hidden />;
    }
    return status === shelter.operatingStatus ? <Pill label={t('status.current')} /> : null;
  }

  return (
    <ModalSheet isVisible title={t('status.update')} onClose={onClose}>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      <TextField
        label={t('status.occupancy')}
        value={occupancyText}
        onChangeText={setOccupancyText}
        inputMode="numeric"
        selectTextOnFocus
        suffix={
          shelter.capacity === null
            ? undefined
            : t('status.capacity', { capacity: formatNumber(shelter.capacity) })
        }
        hint={t('status.occupancyHint')}
        error={parsed.isValid ? undefined : t('status.occupancyError')}
      />
      <View>
        {STATUSES.map((status, index) => (
          <ListRow
            key={status}
            {...STATUS_APPEARANCE[status]}
            title={t(`status.names.${status}`)}
            subtitle={t(`status.descriptions.${status}`)}
            trailing={renderTrailing(status)}
            isDisabled={isLoading || !parsed.isValid}
            hasDivider={index < STATUSES.length - 1}
            onPress={() => saveStatus(status)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
