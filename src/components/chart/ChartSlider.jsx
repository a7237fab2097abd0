import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The touch surface of a chart with a cursor. A tap or a drag calls `onPoint(x)`, and a screen
 * reader calls `onStep(1)` or `onStep(-1)`.
 */
export function ChartSlider({
  label,
  valueText,
  height,
  onWidthChange,
  onPoint,
  onStep,
  children,
}) {
  function handleTouch({ x }) {
    onPoint(x);
  }

  // The horizontal threshold leaves vertical drags to the page.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
        style={{ height }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
