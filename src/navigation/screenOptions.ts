import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

type ScreenName = keyof RootStackParamList;

/** A native modal presentation would cover the offline banner and the toasts; this does not. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const SCREEN_OPTIONS: Partial<Record<ScreenName, NativeStackNavigationOptions>> = {
  MediaViewer: { animation: 'fade' },
  SavedPlace: MODAL_OPTIONS,
  ShelterWizard: MODAL_OPTIONS,
  SignIn: MODAL_OPTIONS,
};

export function getScreenOptions(
  name: ScreenName,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    ...SCREEN_OPTIONS[name],
    ...(isMotionReduced && { animation: 'fade' }),
  };
}
