import Eye from 'lucide-react-native/icons/eye';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AthleteHeading } from '../../components/athlete/AthleteHeading';
import { AthleteTotalsCard } from '../../components/athlete/AthleteTotalsCard';
import { ChipRow } from '../../components/Chip';
import { PagedList } from '../../components/page/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/session/SessionRow';
import { SportChips } from '../../components/SportFilters';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { Notice } from '../../components/state/Notice';
import { useAccount } from '../../data/accountContext';
import { useAthleteSessions } from '../../data/hooks/privacy';
import { sumTotals } from '../../data/sessions/sessionTotals';
import { spacing } from '../../theme/metrics';
import { SharedCrews } from './SharedCrews';

function renderSession({ item }) {
  return <SessionRow session={item} routeName="SharedSession" />;
}

export function AthleteContent({ athlete, onRefresh }) {
  const { t } = useTranslation();
  const isOwnProfile = athlete.user.id === useAccount().userId;
  const [sport, setSport] = useState(undefined);
  const query = useAthleteSessions(athlete.user.id, sport);
  const sports = athlete.totals.map((totals) => totals.sport);

  const header = (
    <View style={styles.header}>
      <AthleteHeading user={athlete.user} createdAt={athlete.createdAt} />
      <View style={styles.totals}>
        {(sports.length > 1 || sport) && (
          <ChipRow>
            <SportChips sports={sports} value={sport} onChange={setSport} />
          </ChipRow>
        )}
        <AthleteTotalsCard totals={sumTotals(athlete.totals, { sport })} />
      </View>
      {isOwnProfile ? (
        <Notice icon={Eye} color="accent" message={t('privacy.athlete.ownView')} />
      ) : (
        <SharedCrews crews={athlete.sharedCrews} />
      )}
      <View style={styles.sessionsTitle}>
        <SectionHeader
          title={t('privacy.athlete.sessions')}
          note={t('privacy.athlete.sessionsNote')}
        />
      </View>
    </View>
  );

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderSession}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      skeleton={<RowSkeleton leading="thumbnail" count={4} />}
      empty={
        <EmptyState
          icon={Route}
          title={t('privacy.athlete.emptyTitle')}
          message={t('privacy.athlete.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  totals: { gap: spacing.sm },
  sessionsTitle: { marginTop: spacing.sm },
});
