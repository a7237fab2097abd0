import { ForgotPasswordScreen } from '../screens/Auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { RootStack } from './RootStack';

const SCREENS = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ForgotPassword: { component: ForgotPasswordScreen },
  ResetPassword: { component: ResetPasswordScreen },
};

export function SignedOutNavigator() {
  return <RootStack screens={SCREENS} />;
}
