import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { useSubmit } from '../../components/form/useSubmit';
import { ErrorNotice } from '../../components/state/Notice';
import { useServices } from '../../data/accountContext';
import { currentPasswordRules, MIN_PASSWORD_BYTES, newPasswordRules } from './credentialRules';
import { EmailField } from './EmailField';
import { ForgotPasswordButton } from './ForgotPasswordButton';

/** Email and password, for signing in or, with `isNewAccount`, signing up. */
export function CredentialsForm({ isNewAccount = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, error, isSubmitting } = useSubmit(form, ({ email, password }) =>
    auth.signIn(isNewAccount ? '/auth/signup' : '/auth/login', { email: email.trim(), password }),
  );

  return (
    <>
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        as={PasswordField}
        control={form.control}
        name="password"
        rules={isNewAccount ? newPasswordRules : currentPasswordRules}
        label={t('auth.password')}
        isLabelHidden
        isNew={isNewAccount}
        hint={isNewAccount ? t('auth.passwordHint', { count: MIN_PASSWORD_BYTES }) : undefined}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {!isNewAccount && (
        <ForgotPasswordButton
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        title={t(isNewAccount ? 'auth.signUp.submit' : 'auth.signIn.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
