import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { formatDate } from '../format/dates';
import { modeColors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook, usePalette } from '../theme/tone';
import { useIsNarrow } from './page/useIsNarrow';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A dated entry: an event, a group run or a planned session. `trailing` (a `Tag`) replaces the
 * chevron, and `action` is a button of its own at the end of the row.
 */
export function AgendaRow({
  date,
  sport,
  title,
  subtitle,
  trailing,
  action,
  isSelected = false,
  isPast = false,
  onPress,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const markColor = isPast ? palette.neutralGraphic : modeColors[sport];
  return (
    <Row gap={10}>
      <View accessible aria-label={formatDate(date, 'EEEE d MMMM')} style={styles.date}>
        <Text variant="title">{formatDate(date, 'd')}</Text>
        <Text variant="overline" color="muted" isDense>
          {formatDate(date, 'EEE')}
        </Text>
      </View>
      <Row style={[styles.entry, isSelected && styles.selected]}>
        <Touchable onPress={onPress} aria-selected={isSelected} style={styles.target}>
          <View style={[styles.sportMark, { backgroundColor: markColor }]} />
          <View style={styles.texts}>
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
            {isNarrow && trailing && <View style={styles.stackedTag}>{trailing}</View>}
          </View>
          {!isNarrow && (trailing || (!action && <ChevronRight size={18} color={palette.muted} />))}
        </Touchable>
        {action}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  date: { alignItems: 'center', width: 44 },
  entry: {
    flex: 1,
    paddingRight: spacing.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.row,
    backgroundColor: palette.fill,
  },
  selected: { borderColor: palette.accentGraphic, backgroundColor: palette.card },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  sportMark: { alignSelf: 'stretch', width: 5, borderRadius: radii.full },
  texts: { flex: 1 },
  stackedTag: { alignSelf: 'flex-start', marginTop: 6 },
}));
