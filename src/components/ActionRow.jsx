import { spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/tone';
import { ListRow } from './ListRow';
import { Row } from './Row';

/** A `ListRow` with a button beside it. A screen reader cannot reach a button inside another. */
export function ActionRow({ children, ...rowProps }) {
  const styles = useStyles();
  return (
    <Row gap={spacing.md} style={styles.container}>
      <ListRow hasChevron={false} style={styles.row} {...rowProps} />
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { borderBottomWidth: 1, borderColor: palette.border },
  row: { flex: 1, paddingVertical: 10 },
}));
