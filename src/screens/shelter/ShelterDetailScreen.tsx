import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/common';
import { useRetryToast } from '../../hooks/useRetryToast';
import { useShelter } from '../../hooks/useShelter';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { AccommodationGrid } from './AccommodationGrid';
import { CapacityCard } from './CapacityCard';
import { ShelterActionBar } from './ShelterActionBar';
import { ShelterFacts } from './ShelterFacts';
import { ShelterHeading } from './ShelterHeading';
import { ShelterMapPreview } from './ShelterMapPreview';
import { ShelterNotices } from './ShelterNotices';
import { ShelterProvenance } from './ShelterProvenance';
import { ShelterUnavailable } from './ShelterUnavailable';

export function ShelterDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ShelterDetail'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const result = useShelter(route.params.shelterId);
  const { shelter } = result;
  useRetryToast(shelter && result.error, result.refetch);

  if (shelter === undefined) {
    return (
      <ShelterUnavailable
        result={result}
        onShowMap={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <IconButton
        icon="arrow-left"
        variant="floating"
        label={t('actions.back')}
        onPress={navigation.goBack}
        style={[styles.back, { top: insets.top + spacing.sm }]}
      />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <ShelterMapPreview shelter={shelter} topInset={insets.top} />
        <View style={styles.content}>
          <ShelterHeading shelter={shelter} />
          <ShelterNotices shelter={shelter} />
          <CapacityCard shelter={shelter} />
          <AccommodationGrid accommodation={shelter.accommodation} />
          <ShelterFacts shelter={shelter} />
          <ShelterProvenance shelter={shelter} />
        </View>
      </ScrollView>
      <ShelterActionBar shelter={shelter} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  back: { position: 'absolute', left: spacing.lg, zIndex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
}));
