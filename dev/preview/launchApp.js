import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { createPreviewPlatform } from './createPreviewPlatform';

const APP_KEY = 'preview';

export async function launchApp(rootElement) {
  const platform = createPreviewPlatform({ apiUrl: rootElement.dataset.apiUrl });

  // The frame and the end-to-end tests reach the fakes' controls through these hooks.
  window.fakePlatform = platform;
  await window.beforeAppLaunch?.();
  if (window.frameElement) {
    document.documentElement.classList.add('has-system-bars');
    window.frameElement.dispatchEvent(new CustomEvent('applaunch', { detail: platform }));
  }

  AppRegistry.registerComponent(APP_KEY, () => App);
  AppRegistry.runApplication(APP_KEY, { rootTag: rootElement, initialProps: { platform } });
}
