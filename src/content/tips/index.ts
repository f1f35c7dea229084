import type { TipArticle } from '../../api/generated/api';
import type { Language } from '../../domain/language';
import en from './en.json';
import es from './es.json';

/** The server seeds its database from the same files. An edit takes the highest version plus 1. */
export const BUNDLED_ARTICLES = { en, es } as Record<Language, TipArticle[]>;
