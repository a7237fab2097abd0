import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** A half-width card that opens one of the user's collections. */
export function ProfileTile({ artwork, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      {artwork}
      <View>
        <Text variant="row" isDense>
          {title}
        </Text>
        <Text variant="caption" isDense color="muted">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 10, paddingRight: 10 } });
