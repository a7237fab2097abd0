import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme/metrics';
import { getWriteTitle } from './getWriteTitle';

export function WriteCard({ write, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const { error } = write;
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={error ? CloudAlert : CloudUpload} color={error ? 'danger' : 'accent'} />
        <Text variant="row" numberOfLines={2} style={styles.wide}>
          {getWriteTitle(write)}
        </Text>
        <Tag
          title={t(error ? 'unsent.rejected' : 'unsent.waiting')}
          color={error ? 'danger' : 'neutral'}
        />
      </Row>
      {error && (
        <>
          <Text color="muted">{getErrorMessage(error)}</Text>
          <Row>
            <Button
              title={t('common.retry')}
              variant="contrast"
              size="small"
              onPress={onRetry}
              style={styles.wide}
            />
            <Button
              title={t('unsent.discard')}
              variant="secondary"
              size="small"
              onPress={onDiscard}
              style={styles.wide}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
