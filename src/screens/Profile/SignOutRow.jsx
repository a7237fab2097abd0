import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Notice } from '../../components/state/Notice';
import { useServices } from '../../data/accountContext';
import { useLocalSummaries } from '../../data/hooks/localSessions';
import { useMe } from '../../data/hooks/profile';
import { useRecorderState } from '../../data/hooks/recorder';
import { isRecorderActive } from '../../recording/recorderState';

export function SignOutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const { email } = useMe();
  const unsentCount = useLocalSummaries().length;
  const isRecording = useRecorderState(isRecorderActive);
  const [isConfirming, setIsConfirming] = useState(false);
  const sheetProps = { isOpen: isConfirming, onClose: () => setIsConfirming(false) };

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('profile.signOut')}
        subtitle={email}
        hasChevron={false}
        hasDivider
        onPress={() => setIsConfirming(true)}
      />
      {isRecording ? (
        <ConfirmSheet
          title={t('profile.signOutSheet.recordingTitle')}
          message={t('profile.signOutSheet.recordingMessage')}
          confirmTitle={t('profile.signOutSheet.openRecording')}
          isDestructive={false}
          onConfirmed={() => navigation.navigate('Record')}
          {...sheetProps}
        />
      ) : (
        <ConfirmSheet
          title={t('profile.signOutSheet.title')}
          message={t('profile.signOutSheet.message')}
          confirmTitle={t('profile.signOut')}
          onConfirm={auth.signOut}
          {...sheetProps}
        >
          {unsentCount > 0 && (
            <Notice message={t('profile.signOutSheet.unsent', { count: unsentCount })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
