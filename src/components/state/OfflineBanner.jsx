import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Text } from '../Text';

export function OfflineBanner({ bottomInset }) {
  const { t } = useTranslation();
  return (
    <View role="status" style={[styles.banner, { paddingBottom: Math.max(bottomInset, 6) }]}>
      <CloudOff size={14} color={colors.white} />
      <Text variant="caption" isDense style={styles.text}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.slate,
  },
  text: { flexShrink: 1, fontSize: 12, color: colors.white },
});
