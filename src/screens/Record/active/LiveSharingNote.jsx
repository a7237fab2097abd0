import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { FooterNote } from '../../../components/FooterNote';
import { useOwnCrews } from '../../../data/hooks/crews';
import { useMe } from '../../../data/hooks/profile';

const MESSAGE_KEYS = { 0: 'crews.sharing.activeOnly', 1: 'crews.sharing.withCrew' };

/** Who sees the user's position during a recording. Empty when nothing is shared. */
export function LiveSharingNote() {
  const { t } = useTranslation();
  const { shareLiveLocation } = useMe();
  const { data: crews = [] } = useOwnCrews();
  if (!shareLiveLocation || crews.length === 0) return null;

  const audience = crews.filter((crew) => crew.sharesPosition);
  const messageKey = MESSAGE_KEYS[audience.length] ?? 'crews.sharing.withCrews';
  return (
    <FooterNote
      icon={Radio}
      iconColor="success"
      message={t(messageKey, { name: audience[0]?.name, count: audience.length })}
    />
  );
}
