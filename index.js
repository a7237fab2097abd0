import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createPlatform } from './src/platform/createPlatform';

const platform = createPlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent('Paceflock', () => Root);
