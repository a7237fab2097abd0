import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/state/Skeleton';
import { radii, spacing } from '../../theme/metrics';

export function PostSkeleton() {
  return (
    <Card tone="dark" style={styles.card}>
      <Row gap={10}>
        <Skeleton width={38} height={38} radius={radii.full} />
        <View style={styles.author}>
          <Skeleton width={130} height={14} />
          <Skeleton width={90} height={12} />
        </View>
      </Row>
      <Skeleton height={150} radius={radii.card} />
      <Skeleton width="60%" height={22} />
      <Row isSpread>
        <Skeleton width="30%" height={52} count={3} />
      </Row>
      <Row>
        <Skeleton width={66} height={38} radius={radii.full} count={2} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.map },
  author: { gap: 6 },
});
