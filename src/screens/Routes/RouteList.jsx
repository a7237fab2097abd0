import { View } from 'react-native';
import { ExpandingList } from '../../components/ExpandingList';
import { Skeleton } from '../../components/state/Skeleton';
import { spacing } from '../../theme/metrics';
import { RouteRow } from './RouteRow';
import { useRouteNavigation } from './useRouteNavigation';

/** An `ExpandingList` of routes that open their detail. `getNote` gives each row's second line. */
export function RouteList({ getNote, ...listProps }) {
  const { openRoute } = useRouteNavigation();
  return (
    <View>
      <ExpandingList
        skeleton={<Skeleton count={3} height={68} style={{ marginVertical: spacing.xs }} />}
        renderItem={(route) => (
          <RouteRow
            key={route.id}
            route={route}
            note={getNote(route)}
            hasDivider
            onPress={() => openRoute(route.id)}
          />
        )}
        {...listProps}
      />
    </View>
  );
}
