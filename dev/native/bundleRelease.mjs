// Builds both release bundles as the native builds do, and checks that no release contains dev code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from './paths.mjs';

const HERMES_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

/** Returns the paths of the bundled modules, relative to the root. */
function buildBundle(platform) {
  const directory = `${OUTPUT_DIRECTORY}/bundle/${platform}`;
  const bundleFile = `${directory}/index.bundle`;
  const bytecodeFile = `${directory}/index.hbc`;
  mkdirSync(directory, { recursive: true });

  execFileSync('node', [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${directory}`,
  ]);
  execFileSync(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodeFile, bundleFile]);

  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  const sizeMb = (statSync(bytecodeFile).size / 1e6).toFixed(1);
  console.log(`${bytecodeFile}: ${sizeMb} MB from ${sources.length} modules`);
  return sources.map((source) => path.relative('.', source));
}

function listServerPackages() {
  const goArguments = ['-C', 'server', 'list', '-deps', '-f', '{{.Dir}}', './cmd/server'];
  return execFileSync('go', goArguments, { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((directory) => path.relative('server', directory));
}

/** Requiring `entryPath` ensures that `paths` has the form that the dev/ test assumes. */
function assertNoDevCode(releaseName, paths, entryPath) {
  if (!paths.includes(path.normalize(entryPath))) {
    throw new Error(`The ${releaseName} release does not list its entry point ${entryPath}`);
  }
  const devPaths = paths.filter((item) => ['dev', 'e2e'].includes(item.split(path.sep)[0]));
  if (devPaths.length > 0) {
    throw new Error(`The ${releaseName} release contains ${devPaths.join(', ')}`);
  }
  console.log(`The ${releaseName} release contains no dev code`);
}

assertNoDevCode('iOS', buildBundle('ios'), 'index.js');
assertNoDevCode('Android', buildBundle('android'), 'index.js');
assertNoDevCode('server', listServerPackages(), 'cmd/server');
