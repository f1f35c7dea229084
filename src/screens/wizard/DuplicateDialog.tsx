import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListDuplicateSheltersQuery } from '../../api/generated/api';
import { ConfirmDialog, ListRow, SkeletonList } from '../../components/common';
import type { ShelterFields } from '../../domain/shelterForm';
import { useFormatters } from '../../hooks/useFormatters';

interface DuplicateDialogProps {
  fields: ShelterFields;
  onOpenShelter: (shelterId: string) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DuplicateDialog({
  fields: { name, lat, lon },
  onOpenShelter,
  onConfirm,
  onCancel,
}: DuplicateDialogProps): ReactNode {
  const { t } = useTranslation('community');
  const { formatDistance } = useFormatters();
  const { data, isLoading } = useListDuplicateSheltersQuery(
    { name, lat, lon },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <ConfirmDialog
      isVisible
      title={t('wizard.duplicate.title')}
      message={t('wizard.duplicate.message')}
      confirmLabel={t('wizard.duplicate.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View>
        {isLoading && <SkeletonList rowCount={1} />}
        {data?.items.map(shelter => (
          <ListRow
            key={shelter.id}
            icon="map-marker-radius"
            tone="warning"
            title={shelter.name}
            subtitle={t('wizard.duplicate.distance', {
              distance: formatDistance(shelter.distanceMeters),
            })}
            onPress={() => onOpenShelter(shelter.id)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
