import { getLocales, usesMetricSystem } from 'react-native-localize';

import type { DeviceLocale } from '../deviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  usesMetricSystem,
};
