import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/state/Notice';
import { showErrorToast } from '../../components/state/toast';
import { usePlatform } from '../../platformContext';

/** Why `useLocateAction` found no position. Otherwise it draws nothing. */
export function LocateNotice({ locateAction: { isDenied, isUnavailable } }) {
  const { t } = useTranslation();
  const { location } = usePlatform();
  if (isUnavailable)
    return <Notice icon={LocateOff} message={t('privacy.zone.locationUnavailable')} />;
  if (!isDenied) return null;
  return (
    <Notice
      icon={LocateOff}
      message={t('privacy.zone.locationDenied')}
      action={{
        title: t('privacy.zone.openSettings'),
        onPress: () => location.openSettings().catch(showErrorToast),
      }}
    />
  );
}
