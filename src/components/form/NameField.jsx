import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/** The user's own display name. */
export function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.name')}
      placeholder={t('profile.namePlaceholder')}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
