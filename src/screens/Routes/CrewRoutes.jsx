import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { useCrewRoutes } from '../../data/hooks/routes';
import { getFirstName, joinDetails } from '../../format/text';
import { spacing } from '../../theme/metrics';
import { RouteList } from './RouteList';

/** The routes shared with one crew, or without `crewId` with any. Draws nothing without any. */
export function CrewRoutes({ crewId }) {
  const { t } = useTranslation();
  const query = useCrewRoutes(crewId);
  const hasContent = query.data ? query.data.length > 0 : query.isError;

  function getNote({ owner, crewName }) {
    if (crewId) return t('routes.detail.author', { name: owner.displayName });
    return joinDetails(getFirstName(owner.displayName), crewName);
  }

  if (!hasContent) return null;
  return (
    <View style={{ gap: spacing.xs }}>
      <SectionHeader title={t(crewId ? 'routes.crews.crewTitle' : 'routes.crews.title')} />
      <RouteList query={query} initialCount={3} getNote={getNote} />
    </View>
  );
}
