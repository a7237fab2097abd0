import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useContentInsets } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { Tag } from '../../components/Tag';
import { radii, spacing } from '../../theme/metrics';
import { RemoveZoneButton } from './RemoveZoneButton';

export function ZoneMapControls({ hasCenter, locateAction, onRemoved }) {
  const { t } = useTranslation();
  const { top } = useContentInsets();
  const hint = t(hasCenter ? 'privacy.zone.moveHint' : 'privacy.zone.placeHint');
  return (
    <View style={[styles.controls, { marginTop: top }]}>
      <View style={styles.hint}>
        <Tag icon={MapPin} title={hint} color="overlay" />
      </View>
      <ScreenHeader buttonVariant="overlay">
        <RemoveZoneButton onRemoved={onRemoved} />
      </ScreenHeader>
      {hasCenter && (
        <IconButton
          icon={LocateFixed}
          label={t('privacy.zone.locate')}
          variant="overlay"
          isDisabled={locateAction.isLocating}
          onPress={locateAction.locateUser}
          style={styles.locateButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  hint: {
    position: 'absolute',
    top: spacing.md,
    right: 68,
    left: 68,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: spacing.page, bottom: radii.sheet + spacing.md },
});
