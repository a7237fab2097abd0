import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../components/sheet/Sheet';
import { radii, spacing } from '../../theme/metrics';
import { MeetingPointMap } from './MeetingPointMap';

const MAP_HEIGHT_FRACTION = 0.55;

/** A sheet with a large `MeetingPointMap` that pans and zooms. `children` are drawn over the map. */
export function MeetingPointSheet({ mapProps, children, ...sheetProps }) {
  const { height } = useWindowDimensions();
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <View style={[styles.frame, { height: height * MAP_HEIGHT_FRACTION }]}>
        <MeetingPointMap isInteractive style={styles.map} {...mapProps} />
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, margin: spacing.sm, borderRadius: radii.sheet, overflow: 'hidden' },
  map: { flex: 1 },
});
