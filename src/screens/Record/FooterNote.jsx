import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/tone';

/** A quiet line under the main button. `iconColor` is a key of the palette. */
export function FooterNote({ icon: Icon, iconColor = 'muted', message }) {
  return (
    <Row gap={6} style={styles.note}>
      <Icon size={15} color={usePalette()[iconColor]} />
      <Text variant="caption" color="muted" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
