import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_FILE_PATTERN = /(?<![._]test)\.(js|jsx|go)$/;

/** The distinct values of the first group of `pattern` in `directory`, leaving out its tests. */
export function findInSources(directory, pattern) {
  const values = readdirSync(directory, { recursive: true })
    .filter((name) => SOURCE_FILE_PATTERN.test(name))
    .flatMap((name) => [...readFileSync(path.join(directory, name), 'utf8').matchAll(pattern)])
    .map(([, value]) => value);
  // A test over no values would pass without checking anything.
  if (values.length === 0) throw new Error(`${pattern} matches nothing in ${directory}`);
  return [...new Set(values)].sort();
}
