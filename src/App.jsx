import 'react-native-get-random-values';
import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LaunchView } from './components/state/LaunchView';
import { ToastHost } from './components/state/toast';
import { AccountContext, ServicesContext, useServices } from './data/accountContext';
import { createServices } from './data/services';
import { useInitialLink, watchDeepLinks } from './navigation/deepLinks';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { PlatformContext } from './platformContext';

// Android can unmount the root while a recording keeps the process alive. The next mount must
// find the same recorder, so the runtime belongs to the platform and not to a component.
const runtimesByPlatform = new WeakMap();

function getRuntime(platform) {
  if (!runtimesByPlatform.has(platform)) {
    const services = createServices(platform);
    services.load();
    runtimesByPlatform.set(platform, { services, linkStore: watchDeepLinks(platform) });
  }
  return runtimesByPlatform.get(platform);
}

function AppContent({ linkStore }) {
  const services = useServices();
  const { isLoaded, account, error } = useStore(services.store);

  if (error) return <LaunchView onRetry={services.load} />;
  if (!isLoaded) return <LaunchView />;
  if (!account) return <SignedOutNavigator />;
  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SignedInNavigator linkStore={linkStore} />
      </QueryClientProvider>
    </AccountContext>
  );
}

/** @param {{ platform: import('./platform/types').Platform }} props */
export function App({ platform }) {
  const { services, linkStore } = getRuntime(platform);
  useInitialLink(linkStore);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <ServicesContext value={services}>
            <AppContent linkStore={linkStore} />
            <ToastHost />
          </ServicesContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
