import { spawnSync } from 'node:child_process';
import { OUTPUT_DIRECTORY } from './paths.mjs';

const PROGRAM = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Checks that React Native can generate the native interface of every dependency. */
export function checkCodegen() {
  return ['android', 'ios'].flatMap((platform) => {
    const outputDirectory = `${OUTPUT_DIRECTORY}/codegen/${platform}`;
    const { status, stderr } = spawnSync(
      'node',
      [
        PROGRAM,
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        // Otherwise React Native's own interfaces are written into node_modules.
        '--forceOutputPath',
      ],
      { encoding: 'utf8' },
    );
    return status === 0 ? [] : [`${platform} codegen exited with status ${status}: ${stderr}`];
  });
}
