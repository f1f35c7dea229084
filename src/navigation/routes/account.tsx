import { SignInScreen } from '../../screens/auth/SignInScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../navigators';

export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens = (
  <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_SCREEN_OPTIONS} />
);
