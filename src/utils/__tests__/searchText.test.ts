import { splitAtMatch } from '../searchText';

test.each([
  ['Drill receipt', 'REC', ['Drill ', 'rec', 'eipt']],
  ['Été résumé', 'resume', ['Été ', 'résumé', '']],
  ['Cafe\u0301 bill', 'café', ['', 'Cafe\u0301', ' bill']],
  ['📄 100%', '%', ['📄 100', '%', '']],
  ['여권 사진', '사진', ['여권 ', '사진', '']],
  ['KIRA İZMİR', 'kıra izmir', ['', 'KIRA İZMİR', '']],
  ['ΟΔΟΣ 5', 'οδός', ['', 'ΟΔΟΣ', ' 5']],
  ['Hauptstraße', 'STRASSE', ['Haupt', 'straße', '']],
  ['At 9.41\u202fAM', '41 am', ['At 9.', '41\u202fAM', '']],
  ['Driver’s license', "driver's", ['', 'Driver’s', ' license']],
  ['Lease', 'x', null],
  ['Lease', ' ', null],
])('splits %j at %j', (text, query, expectedParts) => {
  expect(splitAtMatch(text, query)).toEqual(expectedParts);
});
