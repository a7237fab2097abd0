import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { getTextRules } from '../../data/api/fieldRules';

export function RouteNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="name"
      rules={getTextRules('RouteCreate', 'name')}
      label={t('routes.name')}
      autoCapitalize="words"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
