import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORT_ICONS } from '../../components/SportPicker';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMovingTimeS, useRecorderState } from '../../data/hooks/recorder';
import { formatDuration } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { getStatusTitle } from '../../recording/ongoingContent';
import { getDisplayStatus } from '../../recording/recorderState';
import { colors, palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { ToneContext } from '../../theme/tone';

/** The minimized recording, above the tab bar. It renders nothing without a session. */
export function RecordingStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useRecorderState();
  const time = formatDuration(useMovingTimeS());
  const distance = useUnitFormat().formatDistanceWithUnit(state.distanceM);
  if (!state.sessionId) return null;

  const status = getStatusTitle(state);
  const isRunning = getDisplayStatus(state) === 'recording';
  const Icon = isRunning ? SPORT_ICONS[state.mode] : Pause;
  return (
    <ToneContext value="dark">
      <View style={{ backgroundColor: isRunning ? colors.cobalt : colors.slate }}>
        <Touchable
          label={t('record.openRecording', { status, time, distance })}
          onPress={() => navigation.navigate('Record')}
          style={styles.strip}
        >
          <View style={styles.icon}>
            <Icon size={18} color={colors.white} fill={isRunning ? 'none' : colors.white} />
          </View>
          <View style={styles.texts}>
            <Text variant="caption" numberOfLines={1}>
              {status}
            </Text>
            <Text variant="row" isTabular numberOfLines={1}>
              {distance}
            </Text>
          </View>
          <Text variant="title" isTabular>
            {time}
          </Text>
          <ChevronUp size={20} color={colors.white} />
        </Touchable>
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  icon: { padding: 9, borderRadius: radii.full, backgroundColor: palettes.dark.fill },
  texts: { flex: 1 },
});
