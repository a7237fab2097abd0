import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE, radii } from '../../theme/metrics';
import { posterThemes } from '../../theme/posterThemes';
import { createStylesHook } from '../../theme/tone';

export function PosterThemePicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('feed.poster.theme')} gap={0}>
      {Object.entries(posterThemes).map(([name, { background }]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          label={t(`feed.poster.themes.${name}`)}
          onPress={() => onChange(name)}
          style={[styles.ring, name === value && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: background }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: palette.text },
  swatch: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.neutralGraphic,
    borderRadius: radii.full,
  },
}));
