import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Pill, PillGroup, Section, Text } from '../../../components/common';
import { ShelterStatusPill } from '../../../components/shelters/ShelterBadges';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import type { ReviewSectionProps } from './reviewSection';

export function DuplicateSection({ item, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { nearbyShelters, reviewVersion, shelter } = item;
  if (nearbyShelters.length === 0) {
    return null;
  }

  const hasDuplicates = nearbyShelters.some(nearby => nearby.hasSimilarName);
  return (
    <Section title={t(hasDuplicates ? 'item.duplicates' : 'item.nearby')}>
      {nearbyShelters.map(({ id, name, address, distanceMeters, status, hasSimilarName }) => (
        <Card key={id} edgeTone={hasSimilarName ? 'warning' : undefined}>
          <View>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary" color="textSecondary">
              {[t('item.distance', { distance: formatDistance(distanceMeters) }), address]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <PillGroup>
            <ShelterStatusPill status={status} />
            {hasSimilarName && (
              <Pill tone="warning" icon="content-duplicate" label={t('item.similarName')} />
            )}
          </PillGroup>
          <View style={styles.buttons}>
            <Button
              label={t('item.view')}
              accessibilityLabel={t('item.viewShelter', { name })}
              variant="outline"
              isCompact
              onPress={() => navigation.navigate('ShelterDetail', { shelterId: id })}
              style={styles.button}
            />
            <Button
              label={t('actions.merge.label')}
              accessibilityLabel={t('item.mergeInto', { name })}
              icon="call-merge"
              variant={hasSimilarName ? 'secondary' : 'outline'}
              isCompact
              onPress={() =>
                onRequest({
                  kind: 'merge',
                  id: shelter.id,
                  targetId: id,
                  subjectName: name,
                  reviewVersion,
                })
              }
              style={styles.button}
            />
          </View>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
