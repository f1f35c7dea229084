import { useMemo } from 'react';

import type { TipArticle } from '../api/generated/api';
import { BUNDLED_ARTICLES } from '../content/tips';
import { mergeArticles } from '../domain/tips';
import { useAppSelector } from '../store/hooks';
import { selectTipUpdates } from '../store/slices/tipUpdatesSlice';
import { useLanguage } from './useLanguage';

/** Returns the bundled articles with the stored updates applied. Makes no request. */
export function useTipArticles(): TipArticle[] {
  const language = useLanguage();
  const updates = useAppSelector(state => selectTipUpdates(state, language));
  return useMemo(() => mergeArticles(BUNDLED_ARTICLES[language], updates), [language, updates]);
}
