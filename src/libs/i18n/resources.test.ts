import { LOCALES } from './locale';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const namespaces = Object.keys(resources.en) as (keyof typeof resources.en)[];

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the variables that its forms interpolate. */
function getVariablesByKey(tree: object): Record<string, Set<string>> {
  const variablesByKey: Record<string, Set<string>> = {};
  for (const [key, text] of flattenStrings(tree)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const variables = text.match(/{{.+?}}/g) ?? [];
    variablesByKey[baseKey] = new Set([
      ...(variablesByKey[baseKey] ?? []),
      ...variables,
    ]);
  }
  return variablesByKey;
}

describe.each(namespaces)('%s namespace', namespace => {
  const english = getVariablesByKey(resources.en[namespace]);
  const arabic = getVariablesByKey(resources.ar[namespace]);

  it('has the same keys in English and Arabic', () => {
    expect(Object.keys(arabic).sort()).toEqual(Object.keys(english).sort());
  });

  it('interpolates the same variables in English and Arabic', () => {
    expect(arabic).toEqual(english);
  });

  it.each(LOCALES)('has every plural form of %s', locale => {
    const keys = flattenStrings(resources[locale][namespace]).map(
      ([key]) => key,
    );
    const englishKeys = flattenStrings(resources.en[namespace]).map(
      ([key]) => key,
    );
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();

    const missingKeys = [...englishKeys, ...keys]
      .filter(key => /_(one|other)$/.test(key))
      .flatMap(key =>
        pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
      )
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });
});
