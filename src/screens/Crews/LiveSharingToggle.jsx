import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/state/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useMe, useProfileActions } from '../../data/hooks/profile';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';

/** The switch for live sharing in all crews. Turning it on first offers a privacy zone. */
export function LiveSharingToggle(rowProps) {
  const { t } = useTranslation();
  const { shareLiveLocation } = useMe();
  const { updateProfile } = useProfileActions();
  const { confirmShare, sheet } = useZonePrompt();

  function setSharing(isOn) {
    updateProfile({ shareLiveLocation: isOn }).catch(showErrorToast);
  }

  return (
    <>
      <ToggleRow
        icon={Radio}
        title={t('profile.liveSharing.title')}
        subtitle={t('profile.liveSharing.subtitle')}
        value={shareLiveLocation}
        onChange={(isOn) => (isOn ? confirmShare(() => setSharing(true)) : setSharing(false))}
        {...rowProps}
      />
      {sheet}
    </>
  );
}
