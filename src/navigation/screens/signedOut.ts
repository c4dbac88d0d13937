import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
};

export const signedOutScreens: ScreenDefinitions<SignedOutParamList> = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
};
