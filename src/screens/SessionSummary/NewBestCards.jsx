import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { Medal } from '../../components/Medal';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format/numbers';
import { formatImprovement } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { colors, medalColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const [LIGHT_VIOLET] = medalColors.violet.stops;

function NewBestCard({ effort, isSportShown }) {
  const { t } = useTranslation();
  const time = formatDuration(effort.timeS);
  const previousTime = effort.previousTimeS === null ? null : formatDuration(effort.previousTimeS);
  const distance = t(`sessions.distances.${effort.distanceKey}`);
  const sportName = isSportShown && t(`common.sports.${effort.sport}`);
  const label = t(previousTime ? 'summary.best.label' : 'summary.best.firstLabel', {
    distance,
    time,
    previousTime,
  });

  return (
    <Card
      accessible
      role="group"
      aria-label={joinDetails(label, sportName)}
      gradient={{ from: colors.deepViolet, to: colors.charcoal }}
      style={styles.card}
    >
      <Animated.View entering={ZoomIn.delay(200)}>
        <Medal text={t(`sessions.shortDistances.${effort.distanceKey}`)} />
      </Animated.View>
      <View style={styles.texts}>
        <Text variant="overline" style={styles.violet}>
          {joinDetails(
            t(effort.isCurrentBest ? 'summary.best.current' : 'summary.best.former'),
            sportName,
          )}
        </Text>
        <Row isSpread style={styles.wrapping}>
          <Row gap={6} style={styles.wrapping}>
            {previousTime && <Text style={styles.violet}>{previousTime}</Text>}
            {previousTime && <ArrowRight size={14} color={LIGHT_VIOLET} />}
            <Text variant="title">{time}</Text>
          </Row>
          {previousTime && <Tag title={formatImprovement(effort)} color="success" />}
        </Row>
      </View>
    </Card>
  );
}

export function NewBestCards({ efforts, sport }) {
  return efforts
    .filter(({ isNewBest }) => isNewBest)
    .map((effort) => (
      <NewBestCard
        key={`${effort.sport}-${effort.distanceKey}`}
        effort={effort}
        isSportShown={effort.sport !== sport}
      />
    ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  wrapping: { flexShrink: 1, flexWrap: 'wrap', rowGap: spacing.xs },
  violet: { color: LIGHT_VIOLET },
});
