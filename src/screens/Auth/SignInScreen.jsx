import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/state/Notice';
import { useServices } from '../../data/accountContext';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { PlatformSignIn } from './PlatformSignIn';
import { SwitchPrompt } from './SwitchPrompt';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { wasRevoked, wasDeleted } = useStore(useServices().auth.store);
  return (
    <AuthLayout headlineKey="auth.signIn.headline">
      {wasRevoked && <Notice message={t('auth.revoked')} />}
      {wasDeleted && (
        <Notice icon={CircleCheck} color="success" message={t('auth.deletion.done')} />
      )}
      <CredentialsForm />
      <PlatformSignIn />
      <SwitchPrompt
        prompt={t('auth.signIn.switchPrompt')}
        actionTitle={t('auth.signIn.switchAction')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
