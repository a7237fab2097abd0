import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { MIN_PASSWORD_BYTES, newPasswordRules } from './credentialRules';

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      as={PasswordField}
      name="newPassword"
      rules={newPasswordRules}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { count: MIN_PASSWORD_BYTES })}
      isNew
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
