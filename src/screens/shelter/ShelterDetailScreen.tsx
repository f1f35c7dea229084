import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShelterActionsSection } from '../../components/community/ShelterActionsSection';
import { ShelterMediaSection } from '../../components/community/ShelterMediaSection';
import { ShelterRatingsSection } from '../../components/community/ShelterRatingsSection';
import { ArrivalReports } from '../../components/moderation/ArrivalReports';
import { OperatingStatusControls } from '../../components/moderation/OperatingStatusControls';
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
import { ShelterTopBar } from './ShelterTopBar';
import { ShelterUnavailable } from './ShelterUnavailable';

const OPAQUE_BAR_OFFSET = 56;

export function ShelterDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ShelterDetail'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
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
      <ShelterTopBar name={shelter.name} isOpaque={isScrolled} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}
      >
        <ShelterMapPreview shelter={shelter} topInset={insets.top} />
        <View style={styles.content}>
          <ShelterHeading shelter={shelter} />
          <ShelterNotices shelter={shelter} />
          <CapacityCard shelter={shelter} />
          <OperatingStatusControls shelter={shelter} />
          <ArrivalReports shelter={shelter} />
          <AccommodationGrid accommodation={shelter.accommodation} />
          <ShelterFacts shelter={shelter} />
          <ShelterProvenance shelter={shelter} />
          <ShelterMediaSection shelterId={shelter.id} />
          <ShelterRatingsSection shelter={shelter} />
          <ShelterActionsSection shelter={shelter} onDeleted={navigation.goBack} />
        </View>
      </ScrollView>
      <ShelterActionBar shelter={shelter} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
}));
