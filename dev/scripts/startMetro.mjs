// Serves the phone's bundles and the browser preview from one Metro server.
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import Metro from 'metro';
import { createPreviewMiddleware } from '../preview/middleware.mjs';
import { API_URL, METRO_HOST, METRO_PORT } from './devAddresses.mjs';

const config = await Metro.loadConfig({ port: METRO_PORT });
const phoneServer = createDevServerMiddleware({
  host: METRO_HOST,
  port: METRO_PORT,
  watchFolders: [],
});
const previewMiddleware = createPreviewMiddleware({
  apiUrl: API_URL,
  bundleUrl: '/dev/preview/index.bundle?platform=web&dev=true',
});

await Metro.runServer(
  { ...config, reporter: new Metro.TerminalReporter(new Metro.Terminal(process.stdout)) },
  {
    host: METRO_HOST,
    unstable_extraMiddleware: [...previewMiddleware, phoneServer.middleware],
    websocketEndpoints: phoneServer.websocketEndpoints,
  },
);
