import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTime } from '../../format/dates';
import { getLocalStart, getSessionTitle } from '../../format/sessions';
import { joinShortDetails } from '../../format/text';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { Row } from '../Row';
import { Text } from '../Text';
import { SessionStats } from './SessionStats';

/** A session's sport, date, title and main figures. `titleAction` is drawn beside the title. */
export function SessionOverview({ session, titleAction }) {
  const { t } = useTranslation();
  const start = getLocalStart(session);
  const day = formatDate(start, isThisYear(start) ? 'EEEE d MMMM' : 'd MMMM yyyy');
  return (
    <View>
      <Text variant="overline" color="muted">
        {joinShortDetails(t(`common.sports.${session.sport}`), day, formatTime(start))}
      </Text>
      <Row style={styles.titleRow}>
        <Text role="heading" variant="headline" style={styles.title}>
          {getSessionTitle(session)}
        </Text>
        {titleAction}
      </Row>
      <SessionStats session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: MIN_TARGET_SIZE, marginBottom: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs, fontSize: 27, lineHeight: 32 },
});
