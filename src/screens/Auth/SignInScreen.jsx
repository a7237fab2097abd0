import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useServices } from '../../data/accountContext';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { SwitchPrompt } from './SwitchPrompt';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const wasRevoked = useStore(useServices().auth.store, (state) => state.wasRevoked);
  return (
    <AuthLayout headlineKey="auth.signIn.headline">
      {wasRevoked && <Notice message={t('auth.revoked')} />}
      <CredentialsForm />
      <SwitchPrompt
        prompt={t('auth.signIn.switchPrompt')}
        actionTitle={t('auth.signIn.switchAction')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
