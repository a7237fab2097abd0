import { useTranslation } from 'react-i18next';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function AccountSettings() {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('profile.groups.account')}>
      <SignOutRow />
    </SettingsGroup>
  );
}
