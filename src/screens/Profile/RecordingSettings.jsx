import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showErrorToast } from '../../components/state/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useMe, useProfileActions } from '../../data/hooks/profile';
import { useSetting } from '../../data/hooks/settings';
import { SettingsGroup } from './SettingsGroup';

export function RecordingSettings() {
  const { t } = useTranslation();
  const me = useMe();
  const { updateProfile } = useProfileActions();
  const [isAutoPauseEnabled, setIsAutoPauseEnabled] = useSetting('isAutoPauseEnabled');
  return (
    <SettingsGroup title={t('profile.groups.recording')}>
      <ListRow
        icon={Ruler}
        title={t('profile.units')}
        hasDivider
        trailing={
          <SegmentedControl
            isCompact
            label={t('profile.units')}
            options={['km', 'mi'].map((value) => ({ value, title: t(`units.${value}.distance`) }))}
            value={me.units}
            onChange={(units) => updateProfile({ units }).catch(showErrorToast)}
          />
        }
      />
      <ToggleRow
        icon={CirclePause}
        title={t('profile.autoPause.title')}
        subtitle={t('profile.autoPause.subtitle')}
        value={isAutoPauseEnabled}
        onChange={setIsAutoPauseEnabled}
      />
    </SettingsGroup>
  );
}
