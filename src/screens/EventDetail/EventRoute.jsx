import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme/metrics';
import { RouteElevation } from '../Routes/RouteElevation';
import { RouteRow } from '../Routes/RouteRow';
import { useRouteNavigation } from '../Routes/useRouteNavigation';

export function EventRoute({ route }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteNavigation();
  return (
    <View style={{ gap: spacing.xs, marginTop: spacing.md }}>
      <SectionHeader title={t('routes.picker.label')} />
      <RouteRow route={route} onPress={() => openRoute(route.id)} />
      <RouteElevation route={route} />
    </View>
  );
}
