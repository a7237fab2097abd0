import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/state/Notice';
import { useQueuedWrites } from '../../data/hooks/writes';

// A write that is sent at once must not shift the settings under the user's finger.
const APPEARANCE_DELAY_MS = 1500;

export function UnsentNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useQueuedWrites();
  const [isShown, setIsShown] = useState(false);
  const hasWrites = writes.length > 0;
  const rejectedCount = writes.filter((write) => write.error).length;

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(hasWrites), hasWrites ? APPEARANCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [hasWrites]);

  if (!hasWrites || !isShown) return null;
  const action = { title: t('unsent.review'), onPress: () => navigation.navigate('UnsentChanges') };
  if (rejectedCount > 0) {
    const message = t('unsent.rejectedCount', { count: rejectedCount });
    return <Notice icon={CloudAlert} color="danger" message={message} action={action} />;
  }
  const message = t('unsent.waitingCount', { count: writes.length });
  return <Notice icon={CloudUpload} message={message} action={action} />;
}
