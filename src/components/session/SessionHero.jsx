import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSessionTitle } from '../../format/sessions';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useContentInsets } from '../Screen';
import { Sheet } from '../Sheet';
import { SessionMap } from './SessionMap';

const WINDOW_HEIGHT_RATIO = 0.38;

/** The map at the top of a summary. It scrolls with the page, so zooming happens in a sheet. */
export function SessionHero({ session, track }) {
  const { t } = useTranslation();
  const { top } = useContentInsets();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const padding = useMemo(() => ({ top: top + 24, right: 64, bottom: 28, left: 64 }), [top]);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <SessionMap session={session} track={track} padding={padding} style={{ height }} />
      {session.polylines.length > 0 && (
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
        title={getSessionTitle(session)}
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
          <SessionMap
            session={session}
            track={track}
            isInteractive
            style={StyleSheet.absoluteFill}
          />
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
