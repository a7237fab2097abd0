import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/state/EmptyState';

export function MissingPost({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EyeOff}
      title={t('feed.post.missingTitle')}
      message={t('feed.post.missingMessage')}
      action={action}
    />
  );
}
