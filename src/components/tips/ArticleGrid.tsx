import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TipArticle } from '../../api/generated/api';
import { spacing } from '../../theme';
import { Card, IconTile, Text } from '../common';
import { getArticleAppearance } from './articleAppearance';

/** At the default text size. It gives two columns on a phone, and one with large text. */
const MIN_CARD_WIDTH = 132;

export function ArticleGrid({ articles }: { articles: TipArticle[] }): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.grid}>
      {articles.map(article => (
        <Card
          key={article.id}
          accessibilityLabel={`${article.title}, ${article.summary}`}
          onPress={() => navigation.navigate('TipArticle', { articleId: article.id })}
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <IconTile {...getArticleAppearance(article)} />
          <View>
            <Text variant="bodyStrong">{article.title}</Text>
            <Text variant="secondary" color="textSecondary">
              {article.summary}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1 },
});
