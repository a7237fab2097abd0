import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/useSubmit';
import { useAccount, useServices } from '../../data/accountContext';
import { AccountFormLayout } from './AccountFormLayout';
import { EmailField } from './EmailField';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const isSignedIn = useAccount() !== null;
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const { submit, error, isSubmitting } = useSubmit(form, async (values) => {
    const email = values.email.trim();
    await auth.requestResetCode(email);
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AccountFormLayout
      icon={KeyRound}
      headlineKey="auth.forgot.headline"
      message={t('auth.forgot.message')}
      error={error}
      action={<Button title={t('auth.forgot.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <EmailField
        control={form.control}
        isLabelHidden={false}
        readOnly={isSignedIn}
        autoFocus={!route.params?.email}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </AccountFormLayout>
  );
}
