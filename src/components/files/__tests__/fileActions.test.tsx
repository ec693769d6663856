import { FILE_ACTIONS } from '@/components/files/actions/fileActions';
import { listSheetActions } from '@/components/files/actions/FileActionSet';
import type { FileSelection } from '@/types/files';
import { selectDirectory, selectFile } from '@/utils/selection';
import { buildDirectorySummary, buildFileEntry } from '@test/support/fileEntries';

const photo = buildFileEntry();
const plainPhoto = buildFileEntry({ name: 'Card.jpg', encrypted: false, containsPlaintext: true });
const archive = buildFileEntry({ name: 'Move.zip', kind: 'zip', encrypted: false });

function listLabels(selection: FileSelection): string[] {
  const { quickActions, rowActions } = listSheetActions(FILE_ACTIONS, selection);
  return [...quickActions, ...rowActions].map(({ label }) => label);
}

test.each<[string, FileSelection, string[], string[]]>([
  [
    'an encrypted photo',
    selectFile(photo),
    ['Add note', 'Rename', 'Duplicate', 'Sign', 'Verify', 'Decrypt'],
    ['Encrypt', 'Unzip'],
  ],
  ['a plain photo', selectFile(plainPhoto), ['Encrypt', 'Sign'], ['Decrypt']],
  [
    'an invalid photo',
    selectFile({ ...photo, sigStatus: 'invalid' }),
    ['Verify'],
    ['Sign', 'Decrypt', 'Change who can open it'],
  ],
  ['a ZIP', selectFile(archive), ['Unzip', 'Add note'], ['Decrypt']],
  [
    'a directory',
    selectDirectory(buildDirectorySummary('Tax')),
    ['Add note', 'Rename'],
    ['Unzip', 'Info'],
  ],
  [
    'two files',
    { files: [photo, plainPhoto], directories: [] },
    ['Zip', 'Rename', 'Encrypt', 'Decrypt'],
    ['Add note', 'Duplicate', 'Info'],
  ],
  [
    'a file and a directory',
    { files: [photo], directories: [buildDirectorySummary('Tax')] },
    ['Zip'],
    ['Rename', 'Duplicate'],
  ],
])('offers the actions that apply to %s', (_subject, selection, expectedLabels, absentLabels) => {
  const labels = listLabels(selection);

  expect(labels).toEqual(expect.arrayContaining([...expectedLabels, 'Copy out', 'Move', 'Delete']));
  expect(labels.filter((label) => absentLabels.includes(label))).toEqual([]);
});

test('offers no action for an empty selection', () => {
  expect(listLabels({ files: [], directories: [] })).toEqual([]);
});
