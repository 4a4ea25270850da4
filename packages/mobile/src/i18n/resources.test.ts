import { resources } from './instance';

/** Maps each translation key to the sorted names of its placeholders. */
function listPlaceholders(resource: object, prefix = ''): [string, string[]][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    // A plural form may spell out its count in one language only.
    const names = (value.match(/(?<={{)\w+/g) ?? []).filter(name => name !== 'count');
    return [[`${prefix}${key}`, [...new Set(names)].sort()]];
  });
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(Object.fromEntries(listPlaceholders(resources.es))).toEqual(
    Object.fromEntries(listPlaceholders(resources.en)),
  );
});
