import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createAlertText, type AlertText } from '../i18n/alertText';
import { useLanguage } from './useLanguage';

export function useAlertText(): AlertText {
  const { t } = useTranslation('alerts');
  const language = useLanguage();
  return useMemo(() => createAlertText(t, language), [language, t]);
}
