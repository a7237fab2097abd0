import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { crewGradients } from '../theme/crewGradients';
import { GradientFill } from './Gradients';
import { SPORT_ICONS } from './SportPicker';

export const CREW_ICONS = {
  users: Users,
  sunrise: Sunrise,
  ...SPORT_ICONS,
  mountain: Mountain,
  trees: Trees,
  waves: Waves,
  timer: Timer,
  flame: Flame,
  coffee: Coffee,
  moon: Moon,
};

/** Falls back to the defaults for an icon or color that a later release adds. */
export function getCrewAppearance({ icon, color }) {
  return {
    Icon: CREW_ICONS[icon] ?? Users,
    gradient: crewGradients[color] ?? crewGradients.cobalt,
  };
}

export function CrewEmblem({ crew, size = 48 }) {
  const { Icon, gradient } = getCrewAppearance(crew);
  return (
    <View
      aria-hidden
      style={[styles.emblem, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <GradientFill {...gradient} />
      <View>
        <Icon size={size / 2} color={colors.white} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
