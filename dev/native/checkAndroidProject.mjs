import { readFileSync } from 'node:fs';
import path from 'node:path/posix';

const SOURCE_SET = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${SOURCE_SET}/java/app/paceflock`;

function findMatches(file, pattern) {
  return [...readFileSync(file, 'utf8').matchAll(pattern)];
}

/** Returns the `type/name` of each resource that `file` defines. */
function listResources(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`${type}/${path.parse(file).name}`];
  return findMatches(file, /<(\w+) name="([\w.]+)"/g).map(([, tag, name]) => `${tag}/${name}`);
}

/** Checks that the classes and resources that the manifest and resources refer to exist. */
export function checkAndroidProject(files) {
  const sourceFiles = files.filter((file) => file.startsWith(SOURCE_SET));
  const resources = new Set(sourceFiles.flatMap(listResources));

  const missingResources = sourceFiles
    .filter((file) => file.endsWith('.xml'))
    // Names that start with abc_ belong to AppCompat.
    .flatMap((file) => findMatches(file, /[">]@(\w+\/(?!abc_)[\w.]+)/g))
    .map(([, resource]) => resource)
    .filter((resource) => !resources.has(resource));
  const missingClassFiles = findMatches(`${SOURCE_SET}/AndroidManifest.xml`, /name="\.(\w+)"/g)
    .map(([, className]) => `${PACKAGE_DIRECTORY}/${className}.kt`)
    .filter((file) => !files.includes(file));

  return [...missingResources, ...missingClassFiles].map((name) => `${name} does not exist`);
}
