import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListTipsQuery } from '../../api/generated/api';
import { Card, ListRow, Notice, Screen, Section } from '../../components/common';
import { PlansCard } from '../../components/guidance/PlansCard';
import { getArticleAppearance } from '../../components/tips/articleAppearance';
import { ArticleGrid } from '../../components/tips/ArticleGrid';
import { GoBagCard } from '../../components/tips/GoBagCard';
import { getLatestVersion } from '../../domain/tips';
import { useLanguage } from '../../hooks/useLanguage';
import { useRetryToast } from '../../hooks/useRetryToast';
import { useTipArticles } from '../../hooks/useTipArticles';
import type { TabScreenProps } from '../../navigation/types';

export function TipsScreen({ navigation }: TabScreenProps<'Tips'>): ReactNode {
  const { t } = useTranslation('tips');
  const locale = useLanguage();
  const articles = useTipArticles();
  const generalArticles = articles.filter(article => article.hazard === null);

  // The tipUpdates slice stores the response.
  const { error, refetch } = useListTipsQuery({ since: getLatestVersion(articles), locale });
  useRetryToast(error, refetch);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} leading="none">
      <GoBagCard onPress={() => navigation.navigate('GoBag')} />
      <PlansCard />
      <Section title={t('basics')}>
        <Card isList>
          {generalArticles.map((article, index) => (
            <ListRow
              key={article.id}
              {...getArticleAppearance(article)}
              title={article.title}
              subtitle={article.summary}
              hasDivider={index < generalArticles.length - 1}
              onPress={() => navigation.navigate('TipArticle', { articleId: article.id })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('byHazard')}>
        <ArticleGrid articles={articles.filter(article => article.hazard !== null)} />
      </Section>
      <Notice message={t('disclaimer')} />
    </Screen>
  );
}
