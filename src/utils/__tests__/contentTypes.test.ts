import { detectContentType, getContentName, getKindFromName } from '../contentTypes';

test.each([
  ['\xff\xd8\xff\xe0', 'scan.pdf', 'photo', '.jpg'],
  ['\xff\xd8\xff\xe0', 'scan.JPEG', 'photo', '.jpeg'],
  ['\x89PNG\r\n', 'scan', 'photo', '.png'],
  ['%PDF-1.7', 'scan.jpg', 'document', '.pdf'],
  ['PK\x03\x04', 'files', 'zip', '.zip'],
  ['PK\x03\x04', 'letter.docx', 'document', '.docx'],
  ['PK\x03\x04', 'letter.docx (1).gpg', 'document', '.docx'],
  ['PK\x03\x04', 'budget.xlsm', 'document', '.xlsm'],
  ['PK\x03\x04', 'table.csv', 'zip', '.zip'],
  ['\xef\xbb\xbf%PDF-1.7', 'scan', 'document', '.pdf'],
  ['\0\0\0\x1cftypavif\0\0\0\0mif1', 'scan', 'photo', '.avif'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'scan.HEIF', 'photo', '.heif'],
  ['BM\x36\x10\0\0\0\0\0\0', 'scan', 'photo', '.bmp'],
  ['BMW service on Monday', 'memo', 'note', '.txt'],
  ['Paid', 'a.jpg.gpg.txt', 'note', '.txt'],
  ['Policy #A12\r\n', 'policy', 'note', '.txt'],
  ['%PDF- is how a PDF starts', 'memo.txt', 'note', '.txt'],
  ['a;b\r\n', 'table.csv', 'document', '.csv'],
  ['\x00\x01\x02', 'data.txt', 'document', '.txt'],
])('content %j named %s is a %s with the extension %s', (content, name, kind, extension) => {
  expect(detectContentType(Buffer.from(content, 'latin1'), name)).toMatchObject({
    kind,
    extension,
  });
});

test.each([
  ['a.jpg (1).gpg', 'photo'],
  ['a.JPG-1.PGP', 'photo'],
  ['a.jpg.gpg (1)', 'photo'],
  ['a.jpg.asc.txt', 'photo'],
  ['a.zip.gpg.bin', 'zip'],
  ['a.jpg.asc.txt.asc', 'note'],
  ['a.jpg.asc.note.txt.asc', 'note'],
  ['a.jpg.asc.sig', 'document'],
])('the name %s suggests a %s', (name, expectedKind) => {
  expect(getKindFromName(name)).toBe(expectedKind);
});

test.each([
  ['\xff\xd8', 'a.jpg (1).gpg', 'a (1).jpg'],
  ['\xff\xd8', 'Scan 3.May.gpg', 'Scan 3.May.jpg'],
  ['PK\x03\x04', 'ticket.pkpass', 'ticket.pkpass'],
])('content %j stored as %s is named %s', (content, name, expectedName) => {
  const contentType = detectContentType(Buffer.from(content, 'latin1'), name);

  expect(getContentName(name, contentType)).toBe(expectedName);
});
