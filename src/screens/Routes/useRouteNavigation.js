import { useNavigation } from '@react-navigation/native';

export function useRouteNavigation() {
  const navigation = useNavigation();
  return {
    openRoute: (routeId) => navigation.navigate('RouteDetail', { routeId }),
    startRoute: (route) => navigation.navigate('Record', { routeId: route.id, mode: route.sport }),
    openPaywall: () => navigation.navigate('Paywall', { reason: 'routeLimit' }),
  };
}
