import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../data/hooks/profile';
import { ImportExportRow } from '../ImportExport/ImportExportRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useMe();
  return (
    <SettingsGroup title={t('profile.groups.account')}>
      <ListRow
        icon={KeyRound}
        title={t(hasPassword ? 'auth.changePassword.title' : 'auth.setPassword.title')}
        hasDivider
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ImportExportRow />
      <SignOutRow />
      <ListRow
        icon={Trash}
        title={t('auth.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
