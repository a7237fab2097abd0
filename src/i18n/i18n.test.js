import { findInSources } from '../../dev/testing/sourceFiles';
import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(PLURAL_SUFFIX, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** A reference is a key, a group of keys, or a template with `${…}` for a part of a name. */
function toKeyPattern(reference) {
  const parts = reference.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${parts.join('[^.]+')}($|\\.)`);
}

const strings = i18n.getResourceBundle('en', 'translation');
const keys = listKeys(strings);
const fileNames = Object.keys(strings).join('|');
// The lookbehind leaves out socket message types, such as `crews.changed`.
const references = findInSources(
  'src',
  new RegExp(`(?<!subscribe\\()['"\`]((?:${fileNames})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)['"\`]`, 'g'),
);

test('every literal key that is translated has a string', () => {
  const literalKeys = findInSources('src', /(?:\bt\(\s*'|i18nKey=")([^'"]+)/g);

  expect(literalKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key in a table, a condition or a template matches a string', () => {
  const patterns = references.map(toKeyPattern);

  expect(patterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every string is referenced', () => {
  const patterns = references.map(toKeyPattern);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
