import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/tone';
import { Row } from './Row';
import { Text } from './Text';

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
