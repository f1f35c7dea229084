import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../api/generated/api';
import { EVACUATION_ARTICLE_ID } from '../../domain/tips';
import { useTipArticles } from '../../hooks/useTipArticles';
import { Card, ListRow } from '../common';

/** Links to the article for the alert's hazard, if there is one. */
export function AlertTipsLink({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const fallbackId = alert.protectiveAction === 'leave' ? EVACUATION_ARTICLE_ID : null;
  const article = useTipArticles().find(({ id, hazard }) =>
    alert.hazard ? hazard === alert.hazard : id === fallbackId,
  );

  if (!article) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon="lightbulb-outline"
        title={t('detail.readTips', { title: article.title })}
        subtitle={t('detail.readTipsHint')}
        onPress={() => navigation.navigate('TipArticle', { articleId: article.id })}
      />
    </Card>
  );
}
