import { createNameSearch } from './nameSearch';

const CHURCH = { name: 'Iglesia Nuestra Señora del Mar' };
const SCHOOL = { name: 'Kaʻiulani Elementary (Gym)' };
const search = createNameSearch([CHURCH, SCHOOL]);

test.each(['Señora', 'senora', 'SEÑORA', 'Señora'.normalize('NFD'), 'mar igl'])(
  'finds the accented name by %s',
  query => {
    expect(search(query)).toEqual([CHURCH]);
  },
);

test.each(['kaiulani', "Ka'iulani", 'gym'])('ignores punctuation when searching for %s', query => {
  expect(search(query)).toEqual([SCHOOL]);
});

test.each(['lesia', 'iglesia gym', '(('])('finds nothing for %s', query => {
  expect(search(query)).toEqual([]);
});
