import { splitAtMatch } from '../searchText';

test.each([
  ['Drill receipt', 'REC', ['Drill ', 'rec', 'eipt']],
  ['Été résumé', 'resume', ['Été ', 'résumé', '']],
  ['Cafe\u0301 bill', 'café', ['', 'Cafe\u0301', ' bill']],
  ['📄 100%', '%', ['📄 100', '%', '']],
  ['여권 사진', '사진', ['여권 ', '사진', '']],
  ['Lease', 'x', null],
  ['Lease', ' ', null],
])('splits %j at %j', (text, query, expectedParts) => {
  expect(splitAtMatch(text, query)).toEqual(expectedParts);
});
