import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from './useIsOnline';
import { useSignedInAction } from './useSignedInAction';

/** Returns a function that opens the wizard after sign-in. Offline, a draft needs no sign-in yet. */
export function useOpenShelterWizard(): () => void {
  const navigation = useNavigation();
  const runSignedIn = useSignedInAction();
  const isOnline = useIsOnline();
  const openWizard = (): void => navigation.navigate('ShelterWizard');
  return isOnline ? () => void runSignedIn(openWizard) : openWizard;
}
