import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { emailRules } from './credentialRules';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      rules={emailRules}
      label={t('auth.email')}
      isLabelHidden
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
