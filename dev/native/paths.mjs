import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

export const OUTPUT_DIRECTORY = 'build/native';

/** Lists our native files, without Pods and build output. Paths are relative to the root. */
export function listNativeFiles() {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', [...gitArguments, 'android', 'ios', 'modules'], { encoding: 'utf8' })
    .split('\n')
    .filter((file) => existsSync(file));
}
