import type { CodeRequestInput } from '../../api/generated';
import { CodeSignInScreen } from '../../screens/accounts/CodeSignInScreen';
import { RequestCodeScreen } from '../../screens/accounts/RequestCodeScreen';
import { ResetPasswordScreen } from '../../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email: string } | undefined;
  RequestCode: CodeRequestInput;
  CodeSignIn: { email: string };
  ResetPassword: { email: string };
};

export const signedOutScreens: ScreenDefinitions<SignedOutParamList> = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  RequestCode: { component: RequestCodeScreen },
  CodeSignIn: { component: CodeSignInScreen },
  ResetPassword: { component: ResetPasswordScreen },
};
