import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useIsNarrow } from './page/useIsNarrow';
import { Text } from './Text';

// Advance widths of Inter ExtraBold with tabular digits and our tracking, in em.
const DIGIT_WIDTH_EM = 0.63;
const SEPARATOR_WIDTH_EM = 0.28;
const MIN_COLUMN_WIDTH_EM = 3.4;
const COLUMN_GAP = spacing.md;

function getColumnWidthEm(value) {
  const text = String(value);
  const digitCount = text.replace(/[.,:]/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return Math.max(widthEm, MIN_COLUMN_WIDTH_EM);
}

/**
 * Heavy figures under small labels: `stats` is a list of `{ label, value }`. All figures share one
 * size, which drops below `fontSize` only as far as long values such as `12:34:56` need.
 */
export function StatRow({ stats, fontSize = 32, style }) {
  const isNarrow = useIsNarrow();
  const [rowWidth, setRowWidth] = useState(0);
  const columnWidthsEm = stats.map((stat) => getColumnWidthEm(stat.value));
  const totalWidthEm = columnWidthsEm.reduce((sum, widthEm) => sum + widthEm, 0);
  const fittingSize = (rowWidth - COLUMN_GAP * (stats.length - 1)) / totalWidthEm;
  const size = rowWidth > 0 ? Math.min(fontSize, Math.floor(fittingSize)) : fontSize;
  const valueStyle = { fontSize: size, lineHeight: size * 1.2, letterSpacing: size * -0.035 };

  return (
    <View
      style={[styles.row, style]}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ flex: columnWidthsEm[index] }}
        >
          <Text
            variant="caption"
            color="muted"
            isDense
            style={[styles.label, isNarrow && styles.narrowLabel]}
          >
            {label}
          </Text>
          <Text
            variant="stat"
            isTabular
            allowFontScaling={false}
            numberOfLines={1}
            style={valueStyle}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: COLUMN_GAP },
  label: { marginRight: -spacing.sm, marginBottom: 2 },
  narrowLabel: { fontSize: 12 },
});
