import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { generatedApi, type TipArticle } from '../../api/generated/api';
import { HAZARDS } from '../../domain/hazards';
import type { Language } from '../../domain/language';
import { mergeArticles } from '../../domain/tips';

const articlesSchema = z.array(
  z.object({
    id: z.string(),
    hazard: z.enum(HAZARDS).nullable(),
    title: z.string(),
    summary: z.string(),
    bodyMarkdown: z.string(),
    version: z.number(),
  }),
);

export const tipUpdatesSchema = z.object({ en: articlesSchema, es: articlesSchema });

const initialState: Record<Language, TipArticle[]> = { en: [], es: [] };

/** The articles that the server holds in a newer version than the app bundle. */
export const tipUpdatesSlice = createSlice({
  name: 'tipUpdates',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      generatedApi.endpoints.listTips.matchFulfilled,
      (state, { meta, payload }) => {
        const language = meta.arg.originalArgs.locale ?? 'en';
        state[language] = mergeArticles(state[language], payload.items);
      },
    );
  },
  selectors: {
    selectTipUpdates: (state, language: Language) => state[language],
  },
});

export const { selectTipUpdates } = tipUpdatesSlice.selectors;
