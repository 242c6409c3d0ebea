import * as en from '../src/locales/en';
import * as fr from '../src/locales/fr';

const pathsOf = (tree) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [key] : pathsOf(value).map((path) => `${key}.${path}`),
  );

test('English and French have the same keys', () => {
  // French has a third plural form, for round millions. Without it those would come out in English.
  const withMany = (path) => (path.endsWith('_other') ? [path, path.replace(/other$/, 'many')] : [path]);
  expect(pathsOf(fr).sort()).toEqual(pathsOf(en).flatMap(withMany).sort());
});
