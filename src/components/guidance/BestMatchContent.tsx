import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import { useAlertText } from '../../hooks/useAlertText';
import type { BestMatchResult } from '../../hooks/useBestMatch';
import { useGoToShelter } from '../../hooks/useGoToShelter';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { sizes, spacing } from '../../theme';
import { Button, HelplineButtons, Notice, SkeletonList, Text, Touchable } from '../common';
import { MatchCaveats, MatchReasons } from './MatchReasons';
import { MatchRow } from './MatchRow';
import { useMatchText } from './useMatchText';

interface BestMatchContentProps {
  result: BestMatchResult;
  origin: Coordinates;
  /** Replaces "Best match for you". */
  label?: string;
}

function NoShelter({ result }: { result: BestMatchResult }): ReactNode {
  const { t } = useTranslation('guidance');
  const text = useAlertText();
  const { alert, travel, status } = result;

  if (alert && travel === null) {
    return (
      <Notice
        tone="warning"
        icon="home-alert"
        title={t('match.stay')}
        message={text.getAdvice(alert).summary}
      />
    );
  }
  if (alert?.protectiveAction === 'take_cover') {
    const message = `${text.getAdvice(alert).summary} ${t('match.noCoverNearby')}`;
    return (
      <Notice tone="warning" icon="home-alert" title={t('match.takeCover')} message={message} />
    );
  }
  if (status === 'loading') {
    return <SkeletonList rowCount={1} />;
  }
  const reason = status === 'ready' ? 'none' : 'unavailable';
  return (
    <>
      <Notice
        icon="home-search-outline"
        title={t(`match.${reason}`)}
        message={t(`match.${reason}Message`)}
      />
      <HelplineButtons />
    </>
  );
}

/** The answer to "where do I go?": a shelter and a backup with the reasons, or why there is none. */
export function BestMatchContent({ result, origin, label }: BestMatchContentProps): ReactNode {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const goToShelter = useGoToShelter();
  const { dialPhone } = useSystemLinks();
  const { describePosition } = useMatchText(origin);
  const { alert, travel, primary, backup } = result;

  if (travel === null || primary === null) {
    return <NoShelter result={result} />;
  }
  const { shelter } = primary;
  const { name, phone } = shelter;
  const hazard = alert?.hazard ?? null;
  const heading =
    alert?.protectiveAction === 'take_cover'
      ? t('match.onlyIfExposed')
      : (label ?? t('match.title'));

  return (
    <>
      <Touchable
        aria-label={`${heading}: ${name}, ${describePosition(primary)}`}
        onPress={() => navigation.navigate('ShelterDetail', { shelterId: shelter.id })}
        style={styles.summary}
      >
        <Text variant="label" color="info">
          {heading}
        </Text>
        <Text variant="heading">{name}</Text>
        <Text variant="secondary" color="textSecondary">
          {describePosition(primary)}
        </Text>
      </Touchable>
      {/* Only the caveats precede the buttons, which then fit on a small phone's sheet. */}
      <MatchCaveats match={primary} hazard={hazard} />
      <View style={styles.actions}>
        <Button
          label={t(`match.go.${travel.mode}`)}
          accessibilityLabel={t(`match.go.${travel.mode}Label`, { name })}
          icon={travel.mode === 'walk' ? 'walk' : 'near-me'}
          onPress={() => goToShelter(shelter, travel.mode)}
          style={styles.action}
        />
        {phone !== null && (
          <Button
            label={t('call')}
            accessibilityLabel={t('callLabel', { name })}
            icon="phone"
            variant="secondary"
            onPress={() => dialPhone(phone)}
            style={styles.action}
          />
        )}
      </View>
      <MatchReasons match={primary} hazard={hazard} />
      {backup && <MatchRow kind="backup" match={backup} origin={origin} mode={travel.mode} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
