import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';

export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.sm } });
