import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import reactNativeConfig from '../../react-native.config.js';

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** Runs the program that the Podfile and settings.gradle run. */
function runAutolinking(command, platform) {
  const program = 'node_modules/expo/bin/autolinking';
  return JSON.parse(execFileSync('node', [program, command, '--json', '--platform', platform]));
}

function checkLibraries(platform) {
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName),
  ];

  return Object.keys(readJson('package.json').dependencies).flatMap((name) => {
    const directories = platform === 'ios' ? ['ios', 'apple'] : ['android'];
    const hasNativeCode = directories.some((directory) =>
      existsSync(`node_modules/${name}/${directory}`),
    );
    const isExcluded = reactNativeConfig.dependencies[name]?.platforms[platform] === null;
    const isExpected = hasNativeCode && !isExcluded;
    if (isExpected === linkedNames.includes(name)) return [];
    return [`${name} is ${isExpected ? 'not' : 'unexpectedly'} linked on ${platform}`];
  });
}

function checkLocalModules(files) {
  const linkedClassNames = runAutolinking('resolve', 'apple').modules.flatMap((module) => [
    ...module.modules.map((definition) => definition.class),
    ...module.appDelegateSubscribers,
  ]);

  return files
    .filter((file) => file.endsWith('/expo-module.config.json'))
    .flatMap((file) => Object.values(readJson(file).apple).flat())
    .flatMap((className) => {
      if (!linkedClassNames.includes(className)) return [`${className} is not linked`];
      const hasSource = files.some((file) => file.endsWith(`/${className}.swift`));
      return hasSource ? [] : [`${className}.swift does not exist`];
    });
}

/** Checks that autolinking finds every native dependency and every module in modules/. */
export function checkAutolinking(files) {
  return [...checkLibraries('ios'), ...checkLibraries('android'), ...checkLocalModules(files)];
}
