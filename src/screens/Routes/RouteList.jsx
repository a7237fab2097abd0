import { View } from 'react-native';
import { ExpandingList } from '../../components/ExpandingList';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { RouteRow } from './RouteRow';
import { useRouteNavigation } from './useRouteNavigation';

/** An `ExpandingList` of routes that open their detail. `getNote` gives each row's second line. */
export function RouteList({ getNote, ...listProps }) {
  const { openRoute } = useRouteNavigation();
  return (
    <View>
      <ExpandingList
        skeleton={<RowSkeleton leading="thumbnail" count={3} />}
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
