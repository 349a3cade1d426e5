import * as en from '../../src/i18n/en';
import * as zh from '../../src/i18n/zh';

/** Maps each key's path to the placeholders in its text. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return {
      [path]: [...new Set(node.match(/{{\w+}}/g))]
        .filter(name => name !== '{{count}}')
        .sort(),
    };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`),
    ),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(zh)).toEqual(listPlaceholders(en));
});
