import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** A section's title, with a muted `note` or an `action` (`TextButton` props) at its end. */
export function SectionHeader({ title, note, action }) {
  return (
    <Row isSpread>
      <Text role="heading" variant="section" style={!note && styles.shrinking}>
        {title}
      </Text>
      {Boolean(note) && (
        <Text
          variant="caption"
          color="muted"
          align="right"
          isTabular
          isDense
          style={styles.shrinking}
        >
          {note}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Row>
  );
}

// Only one text shrinks: Yoga has no minimum content width, and would split a one-word title.
const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
