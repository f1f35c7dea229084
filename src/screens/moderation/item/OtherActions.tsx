import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section } from '../../../components/common';
import {
  createDecisionRequest,
  getPrimaryDecision,
  type ReviewSectionProps,
} from './reviewSection';

/** The actions that are not in the bottom bar. */
export function OtherActions({ item, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const shelterId = item.shelter.id;
  const canAlsoApprove =
    item.shelter.status !== 'verified' && getPrimaryDecision(item) !== 'approve';

  return (
    <Section title={t('item.otherActions')}>
      <Card isList>
        {canAlsoApprove && (
          <ListRow
            icon="shield-check"
            title={t('actions.approve.label')}
            subtitle={t('item.approveHint')}
            hasDivider
            onPress={() => onRequest(createDecisionRequest(item, 'approve'))}
          />
        )}
        <ListRow
          icon="pencil"
          title={t('item.correct')}
          subtitle={t('item.correctHint')}
          hasDivider
          onPress={() => navigation.navigate('ShelterWizard', { shelterId })}
        />
        <ListRow
          icon="open-in-app"
          title={t('item.openDetail')}
          subtitle={t('item.openDetailHint')}
          onPress={() => navigation.navigate('ShelterDetail', { shelterId })}
        />
      </Card>
    </Section>
  );
}
