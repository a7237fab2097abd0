import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/state/Notice';
import { showErrorToast } from '../../components/state/toast';
import { useSessionActions } from '../../data/hooks/sessions';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/** Why the session has no rank yet, or why a change has not reached the server. */
export function StatusNotice({ session, onTrim }) {
  const { t } = useTranslation();
  const { retrySync } = useSessionActions();

  if (session.syncError) {
    const messageKey = session.isLocal
      ? 'summary.status.uploadRejected'
      : 'summary.status.editRejected';
    return (
      <Notice
        color="danger"
        message={t(messageKey, { reason: getErrorMessage(session.syncError) })}
        action={{
          title: t('common.retry'),
          onPress: () => retrySync(session.id).catch(showErrorToast),
        }}
      />
    );
  }
  if (session.isLocal)
    return <Notice icon={CloudUpload} color="accent" message={t('summary.status.local')} />;
  if (session.isPlausible) return null;
  return (
    <Notice
      message={t('summary.status.implausible')}
      action={onTrim && { title: t('summary.status.trim'), onPress: onTrim }}
    />
  );
}
