import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatDay, formatTime } from '../../format/dates';
import { formatDuration } from '../../format/numbers';
import { joinShortDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';

const MAX_HEADLINE_LENGTH = 32;

/** What the event is, when it starts, its targets and its description. */
export function EventHeading({ event, route }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { sport, startAt, targetDistanceM, targetPaceSPerKm } = event;
  const isCancelled = event.status === 'cancelled';

  const paceStat = unitFormat.getPaceStat(targetPaceSPerKm, sport);
  const durationMin = Math.ceil(((targetDistanceM / 1000) * targetPaceSPerKm) / 60);
  const stats = [
    unitFormat.getDistanceStat(targetDistanceM, 1),
    targetPaceSPerKm ? paceStat : { ...paceStat, value: t('events.detail.anyPace') },
  ];
  if (route) {
    stats.push(unitFormat.getElevationStat(route.elevGainM));
  } else if (targetPaceSPerKm) {
    stats.push({ label: t('events.detail.duration'), value: formatDuration(durationMin * 60) });
  }

  return (
    <>
      <View style={styles.titles}>
        <Text variant="overline" color={isCancelled ? 'danger' : 'accent'}>
          {joinShortDetails(
            t(
              isCancelled
                ? 'events.tags.cancelled'
                : `events.detail.kinds.${event.visibility}.${sport}`,
            ),
            formatDay(startAt),
            formatTime(startAt),
          )}
        </Text>
        <Text
          role="heading"
          variant={event.title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        >
          {event.title}
        </Text>
      </View>
      <StatRow stats={stats} />
      {Boolean(event.description) && (
        <Text selectable color="muted">
          {event.description}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ titles: { gap: 6 } });
