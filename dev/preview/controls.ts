import { getI18n } from 'react-i18next';
import { Dimensions } from 'react-native';

import { openDeepLink } from '../services/core';
import type { PreviewControls } from './options';

/** Browsers have no system font scale, so `styles.css` enlarges the text. */
function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  Dimensions.get('window').fontScale = fontScale;
}

async function setLanguage(language: string): Promise<void> {
  await getI18n().changeLanguage(language);
}

export const previewControls: PreviewControls = { setFontScale, setLanguage, openDeepLink };
