import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showErrorToast } from '../../components/state/toast';
import { useFeedActions, useSharingStatus } from '../../data/hooks/feed';
import { usePlatform } from '../../platformContext';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';

/** The main action of Session Summary. Once the session is shared, it opens the post. */
export function ShareToFeedButton({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { shareSession } = useFeedActions();
  const status = useSharingStatus(session);
  const zonePrompt = useZonePrompt();
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareToFeed() {
    await shareSession(session);
    haptics.trigger('success');
  }

  function requestShare() {
    if (session.visibility === 'private') setIsConfirming(true);
    else shareToFeed().catch(showErrorToast);
  }

  const buttonPropsByStatus = {
    unshared: { onPress: () => zonePrompt.confirmShare(requestShare) },
    unsent: {
      icon: CloudUpload,
      variant: 'secondary',
      onPress: () => navigation.navigate('UnsentChanges'),
    },
    shared: {
      icon: Check,
      variant: 'secondary',
      onPress: () => navigation.navigate('Post', { postId: session.id }),
    },
  };

  return (
    <>
      <Button title={t(`feed.share.${status}`)} {...buttonPropsByStatus[status]} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('feed.share.privateTitle')}
        message={t('feed.share.privateMessage')}
        confirmTitle={t('feed.share.privateConfirm')}
        isDestructive={false}
        onConfirm={shareToFeed}
        onClose={() => setIsConfirming(false)}
      />
      {zonePrompt.sheet}
    </>
  );
}
