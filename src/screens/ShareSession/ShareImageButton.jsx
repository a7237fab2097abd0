import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/sheet/Sheet';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';
import { PosterLoader } from './PosterLoader';

/** The header action of Session Summary that shares the session as an image. */
export function ShareImageButton({ session }) {
  const { t } = useTranslation();
  const zonePrompt = useZonePrompt();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={t('feed.poster.title')}
        variant="overlay"
        onPress={() => zonePrompt.confirmShare(() => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} title={t('feed.poster.title')} onClose={() => setIsOpen(false)}>
        <PosterLoader session={session} />
      </Sheet>
      {zonePrompt.sheet}
    </>
  );
}
