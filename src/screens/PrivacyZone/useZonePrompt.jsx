import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheetAction } from '../../components/sheet/useSheetAction';
import { useAccount } from '../../data/accountContext';
import { useSetting } from '../../data/hooks/settings';
import { ZoneArtwork } from './ZoneArtwork';

/**
 * Offers a privacy zone before anything reveals the user's positions. Draw `sheet`, and wrap the
 * action in `confirmShare(share)`. `share` runs at once for a user who has a zone or has declined
 * one, and otherwise after they do either. It never runs if they back out.
 */
export function useZonePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userStore } = useAccount();
  const [isZoneDeclined, setIsZoneDeclined] = useSetting('isZoneDeclined');
  const { sheetProps, openSheet, closeSheet } = useSheetAction();
  const shareRef = useRef(null);
  const hasZone = () => Boolean(userStore.getState().privacyZone);

  function confirmShare(share) {
    shareRef.current = share;
    if (hasZone() || isZoneDeclined) share();
    else openSheet();
  }

  function openEditor() {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (hasZone()) shareRef.current();
    });
    navigation.navigate('PrivacyZone');
  }

  function shareWithoutZone() {
    setIsZoneDeclined(true);
    shareRef.current();
  }

  const sheet = (
    <Sheet
      {...sheetProps}
      title={t('privacy.prompt.title')}
      message={t('privacy.prompt.message')}
      onClose={() => closeSheet(null)}
      footer={
        <>
          <Button
            icon={Shield}
            title={t('privacy.prompt.accept')}
            onPress={() => closeSheet(openEditor)}
          />
          <Button
            title={t('privacy.prompt.decline')}
            variant="secondary"
            onPress={() => closeSheet(shareWithoutZone)}
          />
        </>
      }
    >
      <ZoneArtwork />
    </Sheet>
  );
  return { confirmShare, sheet };
}
