import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Back (or Close, when `isModal`), an optional title, and `children` as trailing actions. */
export function ScreenHeader({ title, isModal = false, buttonVariant, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        variant={buttonVariant}
        onPress={() => navigation.goBack()}
      />
      {Boolean(title) && (
        <Text role="heading" variant="button" align="center" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
  },
});
