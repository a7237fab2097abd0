import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../data/hooks/profile';
import { useUnitFormat } from '../../format/useUnitFormat';
import { LiveSharingToggle } from '../Crews/LiveSharingToggle';
import { SettingsGroup } from './SettingsGroup';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const { privacyZone } = useMe();
  return (
    <SettingsGroup title={t('profile.groups.privacy')}>
      <ListRow
        icon={Shield}
        title={t('profile.privacyZone')}
        value={
          privacyZone ? unitFormat.formatElevationWithUnit(privacyZone.radiusM) : t('common.notSet')
        }
        hasDivider
        onPress={() => navigation.navigate('PrivacyZone')}
      />
      <LiveSharingToggle hasDivider />
      <ListRow
        icon={UserRoundX}
        title={t('profile.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsGroup>
  );
}
