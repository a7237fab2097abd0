import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { StretchInY } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';
import { AreaSeries } from '../../components/chart/AreaSeries';
import { ChartSlider } from '../../components/chart/ChartSlider';
import { Row } from '../../components/Row';
import { Notice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { findNearestIndex, getBarPoints, getLinePoints } from './chartGeometry';

const HEIGHT = 116;
const BAR_WIDTH_RATIO = 0.68;
const AXIS_DATE_PATTERN = 'd MMM yyyy';

function BarSeries({ samples, points, selectedIndex, width }) {
  const palette = usePalette();
  const barWidth = (width / points.length) * BAR_WIDTH_RATIO;
  return points.map(({ x, y }, index) => {
    const color = samples[index].value > 0 ? palette.accentGraphic : palette.track;
    return (
      <Rect
        key={index}
        x={x - barWidth / 2}
        y={y}
        width={barWidth}
        height={HEIGHT - y}
        rx={Math.min(barWidth / 2, 4)}
        fill={index === selectedIndex ? palette.text : color}
      />
    );
  });
}

function LineSeries({ points, selectedIndex }) {
  const palette = usePalette();
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={palette.accentGraphic} />
      ))}
      <AreaSeries
        linePath={linePath}
        areaPath={`${linePath}V${HEIGHT}H${points[0].x}Z`}
        cursor={points[selectedIndex]}
        height={HEIGHT}
      />
    </>
  );
}

function SampleText({ valueText, caption }) {
  return (
    <View>
      <Text variant="stat" isTabular>
        {valueText}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

const CHART_KINDS = {
  bar: { getPoints: getBarPoints, Series: BarSeries },
  line: { getPoints: getLinePoints, Series: LineSeries },
};

/**
 * A `bar` or `line` chart of `samples` (`{ date, value, valueText, caption }`), under the texts of
 * the selected one. The selection starts at the last sample that has a value. One sample is no
 * trend, so `singleSampleMessage` replaces the chart.
 */
export function TrendChart({ kind, label, samples, singleSampleMessage }) {
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState(null);
  const { getPoints, Series } = CHART_KINDS[kind];
  const points = getPoints(samples, { width, height: HEIGHT });
  const requestedIndex = chosenIndex ?? samples.findLastIndex(({ value }) => value > 0);
  const selectedIndex = Math.min(Math.max(requestedIndex, 0), samples.length - 1);
  const { valueText, caption } = samples[selectedIndex];

  if (samples.length === 1) {
    return (
      <View style={styles.chart}>
        <SampleText valueText={valueText} caption={caption} />
        <Notice icon={TrendingUp} color="accent" message={singleSampleMessage} />
      </View>
    );
  }
  return (
    <View style={styles.chart}>
      <SampleText valueText={valueText} caption={caption} />
      <ChartSlider
        label={label}
        valueText={joinDetails(valueText, caption)}
        height={HEIGHT}
        onWidthChange={setWidth}
        onPoint={(x) => setChosenIndex(findNearestIndex(points, x))}
        onStep={(direction) => setChosenIndex(selectedIndex + direction)}
      >
        <Animated.View entering={StretchInY} style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            <Series samples={samples} points={points} selectedIndex={selectedIndex} width={width} />
          </Svg>
        </Animated.View>
      </ChartSlider>
      <Row isSpread aria-hidden>
        {[samples[0], samples.at(-1)].map(({ date }, index) => (
          <Text key={index} variant="caption" color="muted">
            {formatDate(date, AXIS_DATE_PATTERN)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { transformOrigin: 'bottom' },
});
