import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { useSubmit } from '../../components/form/useSubmit';
import { showToast } from '../../components/state/toast';
import { useAccountActions } from '../../data/hooks/account';
import { useMe } from '../../data/hooks/profile';
import { AccountFormLayout } from '../Auth/AccountFormLayout';
import { currentPasswordRules } from '../Auth/credentialRules';
import { ForgotPasswordButton } from '../Auth/ForgotPasswordButton';
import { NewPasswordField } from '../Auth/NewPasswordField';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  // The form keeps its fields while the screen slides out after a first password is saved.
  const [{ email, hasPassword }] = useState(useMe());
  const { changePassword } = useAccountActions();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    async (passwords) => {
      await changePassword(passwords);
      showToast(t('auth.passwordSaved'));
      navigation.goBack();
    },
    { fieldsByErrorCode: { incorrect_password: 'currentPassword' } },
  );
  const textKey = hasPassword ? 'auth.changePassword' : 'auth.setPassword';

  return (
    <AccountFormLayout
      icon={KeyRound}
      headlineKey={`${textKey}.headline`}
      message={t(`${textKey}.message`, { email })}
      error={error}
      action={<Button title={t('auth.savePassword')} isLoading={isSubmitting} onPress={submit} />}
    >
      {hasPassword && (
        <>
          <FormField
            as={PasswordField}
            control={form.control}
            name="currentPassword"
            rules={currentPasswordRules}
            label={t('auth.currentPassword')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <ForgotPasswordButton onPress={() => navigation.navigate('ForgotPassword', { email })} />
        </>
      )}
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
    </AccountFormLayout>
  );
}
