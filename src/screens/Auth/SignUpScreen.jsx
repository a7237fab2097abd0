import { useTranslation } from 'react-i18next';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { PlatformSignIn } from './PlatformSignIn';
import { SwitchPrompt } from './SwitchPrompt';

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <AuthLayout headlineKey="auth.signUp.headline">
      <CredentialsForm isNewAccount />
      <PlatformSignIn />
      <SwitchPrompt
        prompt={t('auth.signUp.switchPrompt')}
        actionTitle={t('auth.signUp.switchAction')}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
