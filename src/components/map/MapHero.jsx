import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useContentInsets } from '../page/Screen';
import { Sheet } from '../sheet/Sheet';

const WINDOW_HEIGHT_RATIO = 0.38;

/**
 * The map at the top of a detail screen, which `renderMap(mapProps)` draws. It scrolls with the
 * page, so zooming happens in a sheet.
 */
export function MapHero({ title, canExpand = true, renderMap }) {
  const { t } = useTranslation();
  const { top } = useContentInsets();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const padding = useMemo(() => ({ top: top + 24, right: 64, bottom: 28, left: 64 }), [top]);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      {renderMap({ padding, style: { height } })}
      {canExpand && (
        <IconButton
          icon={Maximize2}
          label={t('sessions.expandMap')}
          variant="overlay"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      <Sheet
        isOpen={isExpanded}
        isScrollable={false}
        title={title}
        onClose={() => setIsExpanded(false)}
        footer={
          <Button
            title={t('common.done')}
            variant="secondary"
            onPress={() => setIsExpanded(false)}
          />
        }
      >
        <View style={[styles.expandedFrame, { height: height * 1.7 }]}>
          {renderMap({ isInteractive: true, style: StyleSheet.absoluteFill })}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', right: spacing.page, bottom: spacing.md },
  expandedFrame: {
    flexShrink: 1,
    margin: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
