import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../../components/page/useIsCompact';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { spacing } from '../../../theme/metrics';
import { textVariants } from '../../../theme/typography';

const COMPACT_FONT_SIZE = 60;
const CHARACTER_WIDTH_EM = 0.56;
/** The panel's margins and the column of `children`. */
const RESERVED_WIDTH = 150;

/** The large distance figure, with `children` in a column to its right. */
export function LiveDistance({ distanceM, isDimmed, children }) {
  const { label, value } = useUnitFormat().getDistanceStat(distanceM);
  const fullSize = useIsCompact() ? COMPACT_FONT_SIZE : textVariants.display.fontSize;
  const fittingSize =
    (useWindowDimensions().width - RESERVED_WIDTH) / (value.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.floor(Math.min(fullSize, fittingSize));

  return (
    <Row isSpread>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text
          variant="display"
          color={isDimmed ? 'muted' : 'text'}
          isTabular
          allowFontScaling={false}
          style={[
            styles.value,
            { fontSize, lineHeight: fullSize * 1.05, letterSpacing: fontSize * -0.048 },
          ]}
        >
          {value}
        </Text>
      </View>
      <View style={styles.aside}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Negative tracking would clip the last digit.
  value: { paddingRight: spacing.xs },
  aside: { flexShrink: 1, alignItems: 'flex-end', paddingTop: spacing.md },
});
