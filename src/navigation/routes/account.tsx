import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../navigators';

export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;
