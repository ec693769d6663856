import type { FileKind } from '@/types/files';

/** Every kind with its plural label, in display order. */
export const FILE_KIND_OPTIONS: { label: string; value: FileKind }[] = [
  { label: 'Photos', value: 'photo' },
  { label: 'Notes', value: 'note' },
  { label: 'Documents', value: 'document' },
  { label: 'ZIP', value: 'zip' },
];
