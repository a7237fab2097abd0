import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import Shield from 'lucide-react-native/icons/shield';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useMe, useProfileActions } from '../../data/hooks/profile';
import { useUnitFormat } from '../../format/useUnitFormat';
import { SettingsGroup } from './SettingsGroup';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const { privacyZone, shareLiveLocation } = useMe();
  const { updateProfile } = useProfileActions();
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
      <ToggleRow
        icon={Radio}
        title={t('profile.liveSharing.title')}
        subtitle={t('profile.liveSharing.subtitle')}
        hasDivider
        value={shareLiveLocation}
        onChange={(isOn) => updateProfile({ shareLiveLocation: isOn }).catch(showErrorToast)}
      />
      <ListRow
        icon={UserRoundX}
        title={t('profile.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsGroup>
  );
}
