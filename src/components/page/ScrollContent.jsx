import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useContentInsets } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** The scrolling body of a `Screen`, with page margins and `gap` between its children. */
export function ScrollContent({ gap = spacing.lg, onRefresh, contentStyle, ...scrollViewProps }) {
  const insets = useContentInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { gap, paddingBottom: insets.bottom + spacing.section },
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.page },
});
