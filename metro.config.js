const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Test runs create and delete many files in build/, which Metro must not watch.
const buildDirectoryPattern = path.join(__dirname, 'build', path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList.push(new RegExp(`^${buildDirectoryPattern}`));

// The `web` platform exists for the browser preview in dev/preview/.
config.resolver.platforms.push('web');
config.resolver.resolveRequest = (context, moduleName, platform) => {
  if (platform !== 'web') return context.resolveRequest(context, moduleName, platform);
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
};

module.exports = config;
