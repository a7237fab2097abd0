import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** A section's title, with a muted `note` or an `action` (`TextButton` props) at its end. */
export function SectionHeader({ title, note, action }) {
  return (
    <Row isSpread>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="muted" align="right" isTabular style={styles.note}>
          {note}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
