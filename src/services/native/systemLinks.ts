import { Linking, Share } from 'react-native';

import type { SystemLinks } from '../systemLinks';

/** Builds a `tel:` URL from a number as people write it. An extension is dialled after a pause. */
function toTelephoneUrl(phoneNumber: string): string {
  const dialString = phoneNumber.replace(/(ext|x|#)\D*/i, ',').replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

export const nativeSystemLinks: SystemLinks = {
  async shareText(message) {
    await Share.share({ message });
  },
  dialPhone: phoneNumber => Linking.openURL(toTelephoneUrl(phoneNumber)),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
