import { View } from 'react-native';
import { usePalette } from '../theme/tone';

/** An icon on a tinted square. `color` is `accent`, `success`, `warning` or `danger`. */
export function IconTile({ icon: Icon, color = 'accent', size = 38 }) {
  const palette = usePalette();
  return (
    <View
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: palette[`${color}Fill`],
      }}
    >
      <Icon size={size / 2} color={palette[color]} />
    </View>
  );
}
