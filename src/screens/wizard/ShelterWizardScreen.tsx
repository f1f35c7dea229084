import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetShelterQuery, type Shelter } from '../../api/generated/api';
import { Screen, SkeletonList } from '../../components/common';
import { LoadFailure } from '../../components/community/LoadFailure';
import type { RootScreenProps } from '../../navigation/types';
import { AddShelterWizard } from './AddShelterWizard';
import { EditShelterWizard } from './EditShelterWizard';

function ShelterEditor({ shelterId }: { shelterId: string }): ReactNode {
  const { t } = useTranslation('community');
  const { data, error, isFetching, refetch } = useGetShelterQuery(
    { id: shelterId },
    { refetchOnMountOrArgChange: true },
  );
  // The form keeps its first fresh copy, so that a later refetch or sign-in does not reset it.
  const [shelter, setShelter] = useState<Shelter | null>(null);
  if (shelter === null && data && !isFetching) {
    setShelter(data);
  }

  if (shelter) {
    return <EditShelterWizard shelter={shelter} />;
  }
  return (
    <Screen title={t('wizard.edit.title')} leading="close">
      {error && !isFetching ? <LoadFailure error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}

export function ShelterWizardScreen({ route }: RootScreenProps<'ShelterWizard'>): ReactNode {
  const shelterId = route.params?.shelterId;
  return shelterId === undefined ? <AddShelterWizard /> : <ShelterEditor shelterId={shelterId} />;
}
