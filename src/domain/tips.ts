import type { TipArticle } from '../api/generated/api';

export const GO_BAG_ARTICLE_ID = 'go_bag';
export const EVACUATION_ARTICLE_ID = 'evacuation';

/** Returns `articles` in order, each replaced by a newer version from `updates`, then the new ids. */
export function mergeArticles(articles: TipArticle[], updates: TipArticle[]): TipArticle[] {
  const articlesById = new Map(articles.map(article => [article.id, article]));
  for (const update of updates) {
    if (update.version > (articlesById.get(update.id)?.version ?? 0)) {
      articlesById.set(update.id, update);
    }
  }
  return [...articlesById.values()];
}

export function getLatestVersion(articles: TipArticle[]): number {
  return Math.max(0, ...articles.map(article => article.version));
}
