import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';

/** A titled card. With a `value`, it shows that figure large, followed by `caption` and `note`. */
export function GoalCard({ title, tag, value, caption, note, children }) {
  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="button">
          {title}
        </Text>
        {tag}
      </Row>
      {Boolean(value) && (
        <Row style={styles.figures}>
          <Text variant="statLarge">{value}</Text>
          <Text color="muted" style={styles.caption}>
            {caption}
          </Text>
          {Boolean(note) && <Text variant="row">{note}</Text>}
        </Row>
      )}
      {children}
    </Card>
  );
}

export function GoalMetTag() {
  const { t } = useTranslation();
  return <Tag title={t('goals.status.met')} icon={Check} color="success" />;
}

export function AddTargetButton({ title }) {
  const navigation = useNavigation();
  return (
    <TextButton
      title={title}
      icon={Plus}
      onPress={() => navigation.navigate('GoalEditor')}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  header: { flexWrap: 'wrap' },
  figures: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0, marginVertical: -2 },
  caption: { flexGrow: 1 },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
