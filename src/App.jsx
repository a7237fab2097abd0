import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LaunchView } from './components/LaunchView';
import { PlatformContext } from './platformContext';

export function App({ platform }) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider>
        <LaunchView />
      </SafeAreaProvider>
    </PlatformContext>
  );
}
