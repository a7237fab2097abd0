import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RecordingStrip } from '../screens/Record/RecordingStrip';
import { colors, palettes } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/metrics';
import { ToneContext } from '../theme/tone';
import { fonts } from '../theme/typography';

const TAB_ICONS = {
  Feed: House,
  Explore: Compass,
  Training: ChartNoAxesColumn,
  Profile: CircleUserRound,
};

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const Icon = TAB_ICONS[name];
  const color = isSelected ? 'text' : 'muted';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon size={23} strokeWidth={isSelected ? 2.4 : 2} color={palettes.dark[color]} />
      <Text variant="tag" color={color} isDense style={styles.tabTitle}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** Four tabs around Record, which opens over the bar instead of beside the others. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const tabButtons = state.routes.map(({ name }, index) => (
    <TabButton
      key={name}
      name={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
    />
  ));
  return (
    <ToneContext value="dark">
      <RecordingStrip />
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}>
        <View role="tablist" style={styles.tabs}>
          {tabButtons.slice(0, 2)}
          <Touchable
            role="tab"
            label={t('common.tabs.Record')}
            onPress={() => navigation.navigate('Record')}
            style={styles.tab}
          >
            <View style={styles.recordButton}>
              <Play size={20} color={colors.white} fill={colors.white} />
            </View>
          </Touchable>
          {tabButtons.slice(2)}
        </View>
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, height: 64 },
  tabTitle: { fontFamily: fonts.semiBold },
  recordButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    paddingLeft: 2,
    borderRadius: radii.full,
    backgroundColor: colors.cobalt,
    ...shadows.primary,
  },
});
