import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format/numbers';
import { joinDetails } from '../../format/text';

export function RecordingNote({ session: { source = 'phone', startedAt, endedAt } }) {
  const { t } = useTranslation();
  const duration = formatDuration(differenceInSeconds(endedAt, startedAt));
  return (
    <Text variant="caption" color="muted" align="center">
      {joinDetails(t(`summary.sources.${source}`), t('summary.elapsed', { duration }))}
    </Text>
  );
}
