import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeMedal } from '../../components/BadgeMedal';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { listEarnedBadges, sortBadges } from '../../data/badges/badgeOrder';
import { useBadges } from '../../data/hooks/badges';
import { ProfileTile } from './ProfileTile';

const MEDAL_COUNT = 3;

function LatestMedals({ badges }) {
  return (
    <Row gap={0} style={styles.medals}>
      {sortBadges(badges)
        .slice(0, MEDAL_COUNT)
        .map((badge) => (
          <BadgeMedal key={badge.key} badge={badge} size={38} />
        ))}
    </Row>
  );
}

export function AchievementsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = useBadges().data?.items;
  const counts = badges && {
    earnedCount: listEarnedBadges(badges).length,
    totalCount: badges.length,
  };
  return (
    <ProfileTile
      artwork={badges ? <LatestMedals badges={badges} /> : <IconTile icon={Award} />}
      title={t('achievements.title')}
      subtitle={badges ? t('achievements.count', counts) : t('achievements.subtitle')}
      onPress={() => navigation.navigate('Achievements')}
    />
  );
}

// A medal is narrower than its box.
const styles = StyleSheet.create({ medals: { marginLeft: -3 } });
