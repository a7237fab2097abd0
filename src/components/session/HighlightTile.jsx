import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';

/** One figure of a summary, such as `2nd`, with the `caption` that completes it. */
export function HighlightTile({ value, caption, ...cardProps }) {
  return (
    <Card accessible style={styles.tile} {...cardProps}>
      <Text variant="title" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%', gap: 2 } });
