import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useRoute } from '../../../data/hooks/routes';
import { formatOwnTime, formatRouteSize, getRouteName } from '../../../format/routes';
import { joinDetails } from '../../../format/text';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { RoutePickerSheet } from '../../Routes/RoutePickerSheet';

/** Chooses the route of the next session, and with it the sport. */
export function RouteChoiceRow({ routeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const [isOpen, setIsOpen] = useState(false);
  const query = useRoute(routeId);
  const route = query.data;
  const summary = route && joinDetails(formatRouteSize(route, unitFormat), formatOwnTime(route));

  function selectRoute(selected) {
    navigation.setParams({ routeId: selected?.id, ...(selected && { mode: selected.sport }) });
  }

  return (
    <>
      <ListRow
        icon={RouteIcon}
        title={routeId ? getRouteName(query) : t('routes.follow.action')}
        subtitle={routeId ? summary : t('routes.follow.hint')}
        hasDivider
        onPress={() => setIsOpen(true)}
      />
      <RoutePickerSheet
        isOpen={isOpen}
        routeId={routeId}
        onSelect={selectRoute}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
