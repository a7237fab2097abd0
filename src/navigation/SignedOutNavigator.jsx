import { SignInScreen } from '../screens/Auth/SignInScreen';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { RootStack } from './RootStack';

const SCREENS = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
};

export function SignedOutNavigator() {
  return <RootStack screens={SCREENS} />;
}
