import fc from 'fast-check';

import { splitOfficialParagraphs } from './officialText';

test('wrapped lines are rejoined and blank lines separate paragraphs', () => {
  expect(splitOfficialParagraphs('A storm is\nmoving east.\n\nTake cover.')).toEqual([
    'A storm is moving east.',
    'Take cover.',
  ]);
});

test('list items and labelled sections start a paragraph', () => {
  expect(splitOfficialParagraphs('* WHAT...Wind.\n- First\n- Second\nHAZARD...Hail.')).toHaveLength(
    4,
  );
});

test('no word is lost or reordered', () => {
  const fragments = fc.array(fc.constantFrom('word', 'HAZARD...', '* ', '- ', ' ', '\n', '\r\n'));
  const splitWords = text => text.split(/\s+/).filter(Boolean);

  fc.assert(
    fc.property(fragments, parts => {
      const text = parts.join('');
      expect(splitWords(splitOfficialParagraphs(text).join(' '))).toEqual(splitWords(text));
    }),
    { seed: 1 },
  );
});
