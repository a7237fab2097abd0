import MailOpen from 'lucide-react-native/icons/mail-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { showToast } from '../../components/state/toast';
import { useAccount, useServices } from '../../data/accountContext';
import { fonts, TABULAR_DIGITS } from '../../theme/typography';
import { AccountFormLayout } from './AccountFormLayout';
import { RESET_CODE_LENGTH, resetCodeRules } from './credentialRules';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';

function CodeField({ onChange, ...fieldProps }) {
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      inputStyle={styles.code}
      // `maxLength` would cut a pasted code before its spaces are removed.
      onChange={(text) => onChange(text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH))}
      {...fieldProps}
    />
  );
}

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { auth } = useServices();
  const wasSignedIn = useAccount() !== null;
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    async (values) => {
      await auth.resetPassword({ email, ...values });
      showToast(t('auth.passwordSaved'));
      if (wasSignedIn) navigation.popToTop();
    },
    { fieldsByErrorCode: { invalid_reset_code: 'code' } },
  );

  return (
    <AccountFormLayout
      icon={MailOpen}
      headlineKey="auth.reset.headline"
      message={t('auth.reset.message', { email })}
      error={error}
      action={<Button title={t('auth.savePassword')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormField
        as={CodeField}
        control={form.control}
        name="code"
        rules={resetCodeRules}
        label={t('auth.reset.code', { count: RESET_CODE_LENGTH })}
        trailing={<ResendCodeButton email={email} />}
        autoFocus
      />
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
    </AccountFormLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: 2, ...TABULAR_DIGITS },
});
