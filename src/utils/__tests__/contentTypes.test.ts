import { detectContentType } from '../contentTypes';

test.each([
  ['\xff\xd8\xff\xe0', 'scan.pdf', 'photo', '.jpg'],
  ['\xff\xd8\xff\xe0', 'scan.JPEG', 'photo', '.jpeg'],
  ['\x89PNG\r\n', 'scan', 'photo', '.png'],
  ['%PDF-1.7', 'scan.jpg', 'document', '.pdf'],
  ['PK\x03\x04', 'files', 'zip', '.zip'],
  ['PK\x03\x04', 'letter.docx', 'document', '.docx'],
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
