import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/state/Notice';
import { useSetting } from '../../../data/hooks/settings';
import { BackgroundLocationSheet } from './BackgroundLocationSheet';

/** Warns of gaps once the user has declined background location, in our sheet or the system's. */
export function BackgroundLocationNotice({ permission }) {
  const { t } = useTranslation();
  const [isExplained] = useSetting('isBackgroundLocationExplained');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isGranted, background } = permission;
  const isDeclined = background === 'denied' || (background === 'undetermined' && isExplained);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {isGranted && isDeclined && (
        <Notice
          message={t('record.background.warning')}
          action={{
            title: t(`record.background.actions.${background}`),
            onPress: background === 'denied' ? permission.openSettings : () => setIsSheetOpen(true),
          }}
        />
      )}
      <BackgroundLocationSheet
        isOpen={isSheetOpen}
        permission={permission}
        onAnswered={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}
