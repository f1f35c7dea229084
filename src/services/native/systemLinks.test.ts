import { Linking } from 'react-native';

import { nativeSystemLinks } from './systemLinks';

test.each([
  ['(808) 555-0100', 'tel:8085550100'],
  ['+1 808.555.0100', 'tel:+18085550100'],
  ['808-555-0100 ext. 12', 'tel:8085550100,12'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await nativeSystemLinks.dialPhone(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
