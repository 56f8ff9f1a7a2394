import fc from 'fast-check';
import { createSearchTerms, matchesSearch, selectSearchTerm } from './searchTerms';

function isFound(title, searchText) {
  const names = { title, artist: 'Robert Burns' };
  return (
    createSearchTerms(names).includes(selectSearchTerm(searchText)) &&
    matchesSearch(names, searchText)
  );
}

it.each([
  ['Red River Valley', 'riv'],
  ['House of the Rising Sun', 'SUN house'],
  ['Frère Jacques', 'frere'],
  ['Ain’t Misbehavin’', "ain't misbehavin"],
  ['Auld Lang Syne', 'burns'],
  ['Подмосковные вечера', 'ПОДМОСКОВНЫЕ'],
  ['Μισιρλού', 'ΜΙΣ'],
  ['上を向いて歩こう', '向いて歩'],
  ['아리랑', '아리'],
  ['ลอยกระทง', 'กระทง'],
  ['हरे कृष्णा', 'कृष्'],
])('finds "%s" by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(true);
});

it.each([
  ['Red River Valley', 'iver'],
  ['Red River Valley', 'blue valley'],
  ['Scarborough Fair', 'scarboroughs'],
])('does not find "%s" by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(false);
});

it('selects no term for text without a word', () => {
  expect(selectSearchTerm(' ?! ')).toBeNull();
});

it('stays within the limits of the rules', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (title) => {
      const terms = createSearchTerms({ title, artist: title });
      expect(terms.length).toBeLessThanOrEqual(200);
      expect(terms.join('').length).toBeLessThanOrEqual(4000);
    }),
  );
});
