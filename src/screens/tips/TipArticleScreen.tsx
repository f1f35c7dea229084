import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, IconTile, Screen, Text } from '../../components/common';
import { getArticleAppearance } from '../../components/tips/articleAppearance';
import { ArticleBody } from '../../components/tips/ArticleBody';
import { GO_BAG_ARTICLE_ID } from '../../domain/tips';
import { useTipArticles } from '../../hooks/useTipArticles';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function TipArticleScreen({ navigation, route }: RootScreenProps<'TipArticle'>): ReactNode {
  const { t } = useTranslation('tips');
  const article = useTipArticles().find(({ id }) => id === route.params.articleId);

  if (!article) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="file-question-outline" title={t('article.notFound')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={article.title}
      footer={
        article.id === GO_BAG_ARTICLE_ID && (
          <Button
            label={t('article.openChecklist')}
            onPress={() => navigation.navigate('GoBag')}
            style={styles.fill}
          />
        )
      }
    >
      <View style={styles.lead}>
        <IconTile {...getArticleAppearance(article)} size={56} />
        <Text variant="heading" style={styles.fill}>
          {article.summary}
        </Text>
      </View>
      <ArticleBody markdown={article.bodyMarkdown} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
  fill: { flex: 1 },
});
