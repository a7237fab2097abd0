import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { SportSwitch } from '../../components/SportFilters';
import { CardSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Text } from '../../components/Text';
import { useBestEfforts } from '../../data/hooks/sessions';
import { spacing } from '../../theme/metrics';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';
import { BestCard } from './BestCard';
import { UnsetBestCard } from './UnsetBestCard';

const SPORTS = ['run', 'ride'];

function BestCards({ bests, longestDistanceM, sport }) {
  const latestMs = Math.max(...bests.map(({ achievedAt }) => Date.parse(achievedAt)));
  return Object.keys(STANDARD_DISTANCES_M).map((distanceKey) => {
    const best = bests.find((item) => item.distanceKey === distanceKey);
    return best ? (
      <BestCard key={distanceKey} best={best} isLatest={Date.parse(best.achievedAt) === latestMs} />
    ) : (
      <UnsetBestCard
        key={distanceKey}
        distanceKey={distanceKey}
        sport={sport}
        longestDistanceM={longestDistanceM}
      />
    );
  });
}

export function PersonalBestsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBestEfforts();
  const [chosenSport, setChosenSport] = useState(null);
  // Runs are listed first, so only an athlete who has ride bests alone opens on rides.
  const sport = chosenSport ?? query.data?.items[0]?.sport ?? 'run';

  function renderBests({ items, longestDistanceM }) {
    if (longestDistanceM[sport] > 0) {
      const bests = items.filter((best) => best.sport === sport);
      return <BestCards bests={bests} longestDistanceM={longestDistanceM[sport]} sport={sport} />;
    }
    return (
      <EmptyState
        icon={Trophy}
        title={t('bests.emptyTitle')}
        message={t(`bests.emptyMessage.${sport}`)}
        action={{ title: t('bests.record'), onPress: () => navigation.navigate('Record') }}
      />
    );
  }

  return (
    <Screen tone="dark">
      <ScreenHeader>
        <SportSwitch sports={SPORTS} value={sport} onChange={setChosenSport} />
      </ScreenHeader>
      <ScrollContent gap={spacing.md} onRefresh={query.refetch}>
        <Text
          role="heading"
          variant="headline"
          color="neutralGraphic"
          allowFontScaling={false}
          style={styles.title}
        >
          {t('bests.title')}
        </Text>
        <QueryView query={query} skeleton={<CardSkeleton height={122} count={4} />}>
          {renderBests}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {
    maxWidth: 300,
    fontSize: 52,
    lineHeight: 52,
    letterSpacing: -2,
    textTransform: 'uppercase',
  },
});
