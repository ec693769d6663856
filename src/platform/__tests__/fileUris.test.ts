import { File } from 'expo-file-system';

import { convertPathToUri, convertUriToPath } from '@/platform/fileUris';

// The path characters that java.net.URI accepts.
const JAVA_URI_PATTERN = /^file:\/\/([\w/.!~*'()-]|%[0-9A-F]{2})+$/;

test.each(['a b', 'Policy #A12', '100%', '%20', '%2e%2e', '[1] {2}', 'a+b;c=d?', 'Größe 护照 📄'])(
  'the name "%s" survives expo-file-system as a valid Java URI',
  (name) => {
    const path = `/files/${name}/${name}.asc`;

    const { uri } = new File(convertPathToUri(path));

    expect(uri).toMatch(JAVA_URI_PATTERN);
    expect(convertUriToPath(uri)).toBe(path);
  },
);

test.each(['file:///data/cache/', 'file:/data/cache'])('converts %s to a path', (uri) => {
  expect(convertUriToPath(uri)).toBe('/data/cache');
});

test('refuses a URI of another scheme', () => {
  expect(() => convertUriToPath('content://mail/1')).toThrow('scheme file');
});
