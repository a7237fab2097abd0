// The entry point of debug builds: the real platform, except for the services that need a store.
import { createElement } from 'react';
import { AppRegistry, DevSettings, Platform } from 'react-native';
import Config from 'react-native-config';
import { App } from '../src/App';
import { createPlatform } from '../src/platform/createPlatform';
import { DEMO_ROUTE_NAMES } from './data/demoRoutes';
import { BILLING_OUTCOMES, createFakeBilling } from './fakes/billing';
import { createFakePush } from './fakes/push';
import { createReplayableLocation } from './fakes/replayableLocation';

// The Android emulator reaches the development machine at 10.0.2.2.
const apiUrl =
  Config.DEV_API_URL || `http://${Platform.select({ android: '10.0.2.2', ios: 'localhost' })}:8080`;

const devicePlatform = createPlatform();
const platform = {
  ...devicePlatform,
  config: { ...devicePlatform.config, apiUrl },
  billing: createFakeBilling(),
  location: createReplayableLocation(devicePlatform.location),
  push: createFakePush({ apiUrl }),
};

for (const routeName of DEMO_ROUTE_NAMES) {
  DevSettings.addMenuItem(`Replay ${routeName}`, () => platform.location.startReplay(routeName));
}
DevSettings.addMenuItem('Use the real GPS', platform.location.stopReplay);
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Purchases: ${outcome}`, () => platform.billing.setOutcome(outcome));
}

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent('Paceflock', () => Root);
