import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, View } from 'react-native';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import { createStylesHook, usePalette } from '../theme/tone';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of a filter, or with `opensMenu` the button of a longer list of choices. */
export function Chip({ title, isSelected = false, opensMenu = false, ...touchableProps }) {
  const styles = useStyles();
  const palette = usePalette();
  const roleProps = opensMenu ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable style={styles.target} {...roleProps} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={isSelected ? 'inverse' : 'text'}>
          {title}
        </Text>
        {opensMenu && <ChevronDown size={14} strokeWidth={2.5} color={palette.text} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls through the page margins. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.full,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.text, backgroundColor: palette.text },
  row: { flexGrow: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: 6, paddingHorizontal: spacing.page },
}));
