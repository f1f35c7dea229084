import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShelterMatch } from '../../domain/bestMatch';
import type { Coordinates } from '../../domain/coordinates';
import type { TravelMode } from '../../domain/navigationApps';
import { useGoToShelter } from '../../hooks/useGoToShelter';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { IconButton, Text, Touchable } from '../common';
import { useOperatingStatusLabel } from '../shelters/useOperatingStatusLabel';
import { useMatchText } from './useMatchText';

interface MatchRowProps {
  kind: 'best' | 'backup';
  match: ShelterMatch;
  origin: Coordinates;
  mode: TravelMode;
}

/** A suggested shelter in one row, with its caveats and a button that opens the route. */
export function MatchRow({ kind, match, origin, mode }: MatchRowProps): ReactNode {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const navigation = useNavigation();
  const goToShelter = useGoToShelter();
  const { describePosition, listCaveats } = useMatchText(origin);
  const { shelter } = match;
  const operating = useOperatingStatusLabel(shelter);
  const kindName = t(`match.kinds.${kind}`);
  const facts = [describePosition(match), ...(match.isConfirmedOpen ? [operating.name] : [])];
  const caveats = listCaveats(match);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[`${kindName}: ${shelter.name}`, ...facts, ...caveats].join(', ')}
        onPress={() => navigation.navigate('ShelterDetail', { shelterId: shelter.id })}
        style={styles.text}
      >
        <Text variant="captionStrong" color="info">
          {kindName}
        </Text>
        <Text variant="bodyStrong">{shelter.name}</Text>
        <Text variant="secondary" color="textSecondary">
          {facts.join(' · ')}
          {caveats.length > 0 && (
            <Text variant="secondary" color="warning">{` · ${caveats.join(' · ')}`}</Text>
          )}
        </Text>
      </Touchable>
      <IconButton
        icon={mode === 'walk' ? 'walk' : 'near-me'}
        variant="tonal"
        label={t(`match.go.${mode}Label`, { name: shelter.name })}
        onPress={() => goToShelter(shelter, mode)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
