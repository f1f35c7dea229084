import fc from 'fast-check';

import { splitOfficialParagraphs } from './officialText';

const FULL_LINE = 'A storm was located three miles southwest of the town, moving';

test('blank lines separate paragraphs', () => {
  expect(splitOfficialParagraphs('First.\r\n\r\nSecond.\n')).toEqual(['First.', 'Second.']);
});

test('a wrapped line is rejoined', () => {
  expect(splitOfficialParagraphs(`${FULL_LINE}\n  east.`)).toEqual([`${FULL_LINE} east.`]);
});

test.each([
  ['a short line', 'Warning for...\nTest County'],
  ['a list item', `${FULL_LINE}\n- First item`],
  ['a labelled section', `${FULL_LINE}\nHAZARD...Hail.`],
  ['a table row', `${FULL_LINE}\nTest River    12.0    13.5`],
])('the break at %s is kept', (_description, text) => {
  expect(splitOfficialParagraphs(text)).toEqual([text]);
});

test('no word is lost or reordered', () => {
  const fragments = fc.array(fc.constantFrom(FULL_LINE, 'HAZARD...', '* ', ' ', '\n', '\r\n'));
  const splitWords = text => text.split(/\s+/).filter(Boolean);

  fc.assert(
    fc.property(fragments, parts => {
      const text = parts.join('');
      expect(splitWords(splitOfficialParagraphs(text).join(' '))).toEqual(splitWords(text));
    }),
    { seed: 1 },
  );
});
