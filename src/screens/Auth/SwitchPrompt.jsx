import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';

/** The last line of a signed-out screen, which leads to another one. */
export function SwitchPrompt({ prompt, actionTitle, onPress }) {
  return (
    <Row gap={spacing.xs} style={styles.row}>
      <Text color="muted" style={styles.prompt}>
        {prompt}
      </Text>
      <TextButton title={actionTitle} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', marginBottom: -spacing.lg },
  prompt: { fontSize: 14 },
});
