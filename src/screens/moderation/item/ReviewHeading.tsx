import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewItem } from '../../../api/generated/api';
import { Notice, Text } from '../../../components/common';
import { QUEUE_APPEARANCE } from '../../../components/moderation/appearance';
import { ShelterBadges } from '../../../components/shelters/ShelterBadges';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, spacing } from '../../../theme';
import { ShelterMapPreview } from '../../shelter/ShelterMapPreview';

/** The shelter's map, name and badges, and why it is in the queue. */
export function ReviewHeading({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatNumber } = useFormatters();
  const { shelter, queueCategory } = item;
  const facts = [
    t(`common:categories.${shelter.category}`),
    shelter.capacity !== null && t('item.capacity', { capacity: formatNumber(shelter.capacity) }),
    shelter.source,
  ];

  return (
    <>
      <View style={styles.map}>
        <ShelterMapPreview shelter={shelter} topInset={0} />
      </View>
      <View style={styles.heading}>
        <ShelterBadges shelter={shelter} />
        <Text role="heading" variant="heading">
          {shelter.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {queueCategory === null ? (
        <Notice tone="success" message={t('item.explanations.none')} />
      ) : (
        <Notice
          {...QUEUE_APPEARANCE[queueCategory]}
          message={t(`item.explanations.${queueCategory}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card },
  heading: { gap: spacing.xs },
});
