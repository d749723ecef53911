import { en } from './en';
import { hi } from './hi';

function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    const names = new Set(node.match(/(?<={{)\w+/g));
    // A singular form can spell out its count.
    names.delete('count');
    return [[path, [...names].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

it('gives Hindi the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(hi))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
