import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { SessionSkeleton } from '../../components/session/SessionSkeleton';
import { QueryFallback } from '../../components/state/QueryFallback';
import { useSharedSession } from '../../data/hooks/privacy';
import { useSafetyMenu } from '../Safety/useSafetyMenu';
import { SharedSessionContent } from './SharedSessionContent';

export function SharedSessionScreen({ route }) {
  const { t } = useTranslation();
  const query = useSharedSession(route.params.sessionId);
  const safetyMenu = useSafetyMenu(query.data?.owner, 'overlay');

  return (
    <Screen tone="dark" isFullBleed={Boolean(query.data)}>
      {query.data ? (
        <SharedSessionContent
          {...query.data}
          actions={safetyMenu.button}
          onRefresh={query.refetch}
        />
      ) : (
        <>
          <ScreenHeader />
          <QueryFallback
            query={query}
            skeleton={<SessionSkeleton />}
            icon={EyeOff}
            title={t('privacy.session.missingTitle')}
            message={t('privacy.session.missingMessage')}
          />
        </>
      )}
      {safetyMenu.sheets}
    </Screen>
  );
}
