import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

function useAccessAction({ status, requestAccess }) {
  const { t } = useTranslation();
  return { title: t(`location.${status}.action`), onPress: requestAccess };
}

/**
 * Replaces a nearby list when `location` (from `useCurrentLocation`) has loaded without a
 * `searchCenter`. `purpose` is a sentence on what the location is needed for.
 */
export function LocationPrompt({ location, purpose }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={location.status === 'undetermined' ? LocateFixed : LocateOff}
      title={t(`location.${location.status}.title`)}
      message={t(`location.${location.status}.message`, { purpose })}
      action={useAccessAction(location)}
    />
  );
}

/** Says that a nearby list is centered on the last session. Otherwise it draws nothing. */
export function LocationNotice({ location }) {
  const { t } = useTranslation();
  const action = useAccessAction(location);
  if (location.status === 'loading' || location.position || !location.searchCenter) return null;
  return (
    <Notice
      icon={LocateOff}
      color="accent"
      message={t(`location.${location.status}.notice`)}
      action={action}
    />
  );
}
