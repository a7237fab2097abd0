import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../../src/data/queries/queryClient';
import { UnitsContext } from '../../src/format/useUnitFormat';
import { PlatformContext } from '../../src/platformContext';
import { createFakePlatform } from '../fakes/createFakePlatform';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a component that takes its data as props. Whole screens are tested in e2e/. */
export function renderComponent(element, { units = 'km', platform = createFakePlatform() } = {}) {
  const queryClient = createQueryClient();

  function Providers({ children }) {
    return (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <PlatformContext value={platform}>
          <UnitsContext value={units}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer>{children}</NavigationContainer>
            </QueryClientProvider>
          </UnitsContext>
        </PlatformContext>
      </SafeAreaProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
