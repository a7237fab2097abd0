import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { Row } from '../Row';
import { Skeleton } from './Skeleton';

const LEADING_SHAPES = {
  avatar: { width: 38, height: 38, radius: radii.full },
  tile: { width: 46, height: 46, radius: radii.tile },
  thumbnail: { width: 60, height: 60, radius: radii.row },
};
const TITLE_WIDTHS = ['55%', '42%', '64%'];
const FIGURE_RADIUS = 8;

/** Loading list rows, each with a `leading` `avatar`, `tile` or `thumbnail` and two lines. */
export function RowSkeleton({ leading = 'avatar', count = 1 }) {
  return Array.from({ length: count }, (_, index) => (
    <Row key={index} gap={spacing.md} style={styles.row}>
      <Skeleton {...LEADING_SHAPES[leading]} />
      <View style={styles.lines}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <Skeleton width="82%" height={11} />
      </View>
    </Row>
  ));
}

/** A loading `StatRow`. */
export function StatsSkeleton() {
  return (
    <Row style={styles.row}>
      {TITLE_WIDTHS.map((labelWidth) => (
        <View key={labelWidth} style={styles.lines}>
          <Skeleton width={labelWidth} height={11} />
          <Skeleton width="78%" height={28} radius={FIGURE_RADIUS} />
        </View>
      ))}
    </Row>
  );
}

/** Loading cards, each with a title, a figure and a chart that takes the remaining `height`. */
export function CardSkeleton({ height, count = 1 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={{ height }}>
      <Skeleton width="32%" height={13} />
      <Skeleton width="48%" height={34} radius={FIGURE_RADIUS} />
      <Skeleton radius={FIGURE_RADIUS} style={styles.chart} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
  chart: { flex: 1 },
});
