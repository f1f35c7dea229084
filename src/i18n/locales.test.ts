import { en } from './locales/en';
import { es } from './locales/es';

/** Maps the path of each string to the sorted names of its interpolation variables. */
function collectVariablesByKey(node, path = '') {
  if (typeof node === 'string') {
    const variables = [...node.matchAll(/{{(\w+)/g)].map(match => match[1]);
    return { [path]: [...new Set(variables)].sort() };
  }
  const children = Object.entries(node).map(([key, child]) =>
    collectVariablesByKey(child, `${path}/${key}`),
  );
  return Object.assign({}, ...children);
}

test('Spanish has the same keys and interpolation variables as English', () => {
  expect(collectVariablesByKey(es)).toEqual(collectVariablesByKey(en));
});
