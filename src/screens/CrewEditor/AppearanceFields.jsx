import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CREW_ICONS } from '../../components/CrewEmblem';
import { Field } from '../../components/form/Field';
import { GradientFill } from '../../components/Gradients';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme/colors';
import { crewGradients } from '../../theme/crewGradients';
import { radii } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/tone';

const COLUMN_COUNT = 6;
const CELL_PADDING = 3;

/** `kind` is `color` or `icon`, and `renderOption(option, isSelected)` draws a tile's content. */
function OptionGrid({ kind, options, value, onChange, renderOption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`crews.editor.${kind}`);
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.entries(options).map(([name, option]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            label={t(`crews.editor.${kind}s.${name}`)}
            onPress={() => onChange(name)}
            style={styles.cell}
          >
            <View style={[styles.tile, name === value && styles.selectedTile]}>
              {renderOption(option, name === value)}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

export function ColorField({ value, onChange }) {
  return (
    <OptionGrid
      kind="color"
      options={crewGradients}
      value={value}
      onChange={onChange}
      renderOption={(gradient, isSelected) => (
        <>
          <GradientFill {...gradient} />
          <View>{isSelected && <Check size={20} strokeWidth={3} color={colors.white} />}</View>
        </>
      )}
    />
  );
}

export function IconField({ value, onChange }) {
  const palette = usePalette();
  return (
    <OptionGrid
      kind="icon"
      options={CREW_ICONS}
      value={value}
      onChange={onChange}
      renderOption={(Icon, isSelected) => (
        <Icon size={22} color={isSelected ? palette.inverse : palette.text} />
      )}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Rounding down keeps a full row from wrapping; the cells then grow to fill it.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: CELL_PADDING },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 46,
    borderRadius: radii.tile,
    backgroundColor: palette.fill,
    overflow: 'hidden',
  },
  selectedTile: { backgroundColor: palette.text },
}));
