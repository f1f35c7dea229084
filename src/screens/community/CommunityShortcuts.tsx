import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenShelterWizard } from '../../hooks/useOpenShelterWizard';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/slices/contributionsSlice';
import { ADD_STEPS } from '../wizard/steps';

export function CommunityShortcuts(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const runSignedIn = useSignedInAction();
  const openWizard = useOpenShelterWizard();
  const draft = useAppSelector(selectDraft);
  const isModerator = useCurrentUser()?.role === 'moderator';

  return (
    <Card isList>
      {draft && (
        <ListRow
          icon="file-edit-outline"
          tone="warning"
          title={t('shortcuts.draft')}
          subtitle={[
            draft.values.name.trim(),
            t('wizard.position', { position: draft.stepIndex + 1, stepCount: ADD_STEPS.length }),
          ]
            .filter(text => text !== '')
            .join(' · ')}
          hasDivider
          onPress={openWizard}
        />
      )}
      <ListRow
        icon="account-heart"
        title={t('contributions.title')}
        subtitle={t('shortcuts.contributions')}
        hasDivider={isModerator}
        onPress={() => void runSignedIn(() => navigation.navigate('MyContributions'))}
      />
      {isModerator && (
        <ListRow
          icon="shield-check"
          tone="success"
          title={t('shortcuts.queue')}
          subtitle={t('shortcuts.queueHint')}
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </Card>
  );
}
