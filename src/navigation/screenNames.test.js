import { findInSources } from '../../dev/testing/sourceFiles';

test('every literal route name is a registered screen', () => {
  const screenNames = [
    ...findInSources('src/navigation', /(\w+): \{\s+component:/g),
    ...findInSources('src/navigation', /<Tabs\.Screen\s+name="(\w+)"/g),
  ];
  const routeNames = findInSources('src', /navigation\.(?:navigate|replace|push)\(\s*'(\w+)'/g);

  expect(routeNames.filter((name) => !screenNames.includes(name))).toEqual([]);
});
