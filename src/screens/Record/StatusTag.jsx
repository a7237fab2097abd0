import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components/Tag';
import { useRecorderState } from '../../data/hooks/recorder';
import { joinDetails } from '../../format/text';
import { getDisplayStatus } from '../../recording/recorderState';
import { colors, palettes } from '../../theme/colors';

const DOT_COLORS = { ready: colors.green, recording: colors.red, off: palettes.dark.muted };

/** The GPS signal before the start, then the recorder's status with any fault in the signal. */
export function StatusTag({ signal }) {
  const { t } = useTranslation();
  const status = useRecorderState((state) => state.sessionId && getDisplayStatus(state));
  const keys = status === 'recording' && signal !== 'ready' ? [status, signal] : [status ?? signal];
  return (
    <View role="status" aria-live="polite" style={{ flexShrink: 1 }}>
      <Tag
        color="overlay"
        dotColor={DOT_COLORS[keys.at(-1)] ?? colors.amber}
        title={joinDetails(...keys.map((key) => t(`record.statuses.${key}`)))}
      />
    </View>
  );
}
