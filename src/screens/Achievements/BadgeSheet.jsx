import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BadgeMedal, getMedalStyle } from '../../components/BadgeMedal';
import { Button } from '../../components/Button';
import { RadialGlow } from '../../components/Gradients';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatBadgeValue, formatLockedValue } from '../../format/badges';
import { formatDate } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { medalColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

function LabeledValue({ label, value, align }) {
  return (
    <View>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text variant="section" align={align}>
        {value}
      </Text>
    </View>
  );
}

function BadgeProgress({ badge }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  return (
    <View style={styles.progress}>
      <Row isSpread style={styles.wrapping}>
        <LabeledValue
          label={t(badge.isTotal ? 'achievements.total' : 'achievements.best')}
          value={formatLockedValue(badge, unitFormat)}
        />
        <LabeledValue
          label={t('achievements.target')}
          value={formatBadgeValue(badge.target, badge.unit, unitFormat)}
          align="right"
        />
      </Row>
      <ProgressBar fraction={badge.progress} label={t('achievements.progress')} height={10} />
    </View>
  );
}

function EarnedTags({ badge }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const date = formatDate(badge.localDate, 'd MMMM yyyy');
  return (
    <Row style={styles.tags}>
      <Tag icon={Check} color="success" title={t('achievements.earnedOn', { date })} />
      {badge.isRecord && (
        <Tag color="accent" title={formatBadgeValue(badge.value, badge.unit, unitFormat)} />
      )}
    </Row>
  );
}

function BadgeDetails({ badge }) {
  const { t } = useTranslation();
  const [, glowColor] = medalColors[getMedalStyle(badge).metal].stops;
  return (
    <View style={styles.details}>
      <View style={styles.artwork}>
        <RadialGlow color={glowColor} opacity={0.8} />
        <Animated.View entering={ZoomIn.delay(120)}>
          <BadgeMedal badge={badge} size={132} />
        </Animated.View>
      </View>
      <Text role="heading" variant="headline" align="center">
        {badge.name}
      </Text>
      <Text color="muted" align="center">
        {badge.criteria}
      </Text>
      {badge.earnedAt ? (
        <EarnedTags badge={badge} />
      ) : (
        <Tag icon={Lock} title={t('achievements.locked')} />
      )}
      {!badge.earnedAt && badge.target > 0 && <BadgeProgress badge={badge} />}
    </View>
  );
}

/** The criteria of `badge`, with its date or progress. `action` holds `Button` props. */
export function BadgeSheet({ badge, action, onClose }) {
  const { t } = useTranslation();
  const buttonProps = action ?? { title: t('common.done'), variant: 'secondary', onPress: onClose };
  return (
    <Sheet isOpen={Boolean(badge)} onClose={onClose} footer={<Button {...buttonProps} />}>
      {badge && <BadgeDetails badge={badge} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 220,
    height: 176,
    marginBottom: -spacing.md,
  },
  tags: { flexWrap: 'wrap', justifyContent: 'center' },
  progress: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
});
