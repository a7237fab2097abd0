import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { Row } from '../../components/Row';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { QueryFallback } from '../../components/state/QueryFallback';
import { Skeleton } from '../../components/state/Skeleton';
import { useAthlete } from '../../data/hooks/privacy';
import { radii, spacing } from '../../theme/metrics';
import { useSafetyMenu } from '../Safety/useSafetyMenu';
import { AthleteContent } from './AthleteContent';

function AthleteSkeleton() {
  return (
    <>
      <Row gap={spacing.md}>
        <Skeleton height={64} width={64} radius={radii.full} />
        <Skeleton height={28} width="55%" />
      </Row>
      <Skeleton height={98} radius={radii.sheet} style={{ marginVertical: spacing.sm }} />
      <RowSkeleton leading="thumbnail" count={4} />
    </>
  );
}

export function AthleteScreen({ route }) {
  const { t } = useTranslation();
  const query = useAthlete(route.params.userId);
  const athlete = query.data;
  const safetyMenu = useSafetyMenu(athlete?.user);

  return (
    <Screen>
      <ScreenHeader>{safetyMenu.button}</ScreenHeader>
      {athlete ? (
        <AthleteContent key={athlete.user.id} athlete={athlete} onRefresh={query.refetch} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<AthleteSkeleton />}
          icon={UserRoundX}
          title={t('privacy.athlete.missingTitle')}
          message={t('privacy.athlete.missingMessage')}
        />
      )}
      {safetyMenu.sheets}
    </Screen>
  );
}
