import { View } from 'react-native';
import { usePlatform } from '../platformContext';
import { MIN_TARGET_SIZE, radii, shadows } from '../theme/metrics';
import { createStylesHook, usePalette } from '../theme/tone';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice among `options` (`{ value, title, icon }`). It fills its parent's width unless
 * `isCompact`. With `isTabList` the options are announced as tabs instead of radio buttons.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isTabList = false,
  style,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const { haptics } = usePlatform();

  function selectOption(option) {
    if (option.value === value) return;
    haptics.trigger('selection');
    onChange(option.value);
  }

  function renderOption(option) {
    const isSelected = option.value === value;
    const color = isSelected ? 'text' : 'muted';
    const roleProps = isTabList
      ? { role: 'tab', 'aria-selected': isSelected }
      : { role: 'radio', 'aria-checked': isSelected };
    return (
      <Touchable
        key={option.value}
        onPress={() => selectOption(option)}
        style={[styles.target, !isCompact && styles.wideTarget]}
        {...roleProps}
      >
        <View style={[styles.pill, isCompact && styles.compactPill, isSelected && styles.selected]}>
          {option.icon && <option.icon size={16} color={palette[color]} />}
          <Text variant="label" color={color} numberOfLines={1} isDense style={styles.title}>
            {option.title}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: palette.track },
  target: { minHeight: MIN_TARGET_SIZE, padding: 3 },
  wideTarget: { flex: 1 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radii.full,
  },
  title: { flexShrink: 1 },
  compactPill: { paddingHorizontal: 14 },
  selected: { backgroundColor: palette.selected, ...shadows.raised },
}));
