import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSubscription } from '../../data/hooks/subscription';
import { formatDate } from '../../format/dates';

/** `status` is a key of `premium.statuses`, and `action` holds `Button` props. */
export function StatusCard({ status, icon, color, title, message, action }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title={title ?? t(`premium.statuses.${status}.title`)}
        subtitle={message ?? t(`premium.statuses.${status}.message`)}
        style={styles.row}
      />
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}

export function ActiveStatusCard() {
  const { t } = useTranslation();
  const expiresAt = useSubscription().data?.expiresAt;
  const title = expiresAt && t('premium.paidUntil', { date: formatDate(expiresAt, 'd MMM yyyy') });
  return <StatusCard status="active" icon={BadgeCheck} color="success" title={title} />;
}

export function PendingStatusCard() {
  return <StatusCard status="pending" icon={CloudUpload} color="warning" />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: 0, paddingVertical: 0 },
});
