import fc from 'fast-check';

import { createBufferSource } from '@/services/files/byteSource';
import { getErrorCode } from '@/utils/errors';
import { buildZip, CIPHERTEXT } from '@test/support/testArchives';

import { readEntryContent } from '../readEntryContent';
import { readZipDirectory } from '../readZipDirectory';

const PARAMETERS = { seed: 20270109, numRuns: 300 };
const SAMPLE_ZIP = buildZip('a.gpg', { name: 'Tax/b.gpg', method: 0 });
const offsets = fc.nat(SAMPLE_ZIP.length - 1);

async function readArchive(bytes: Buffer) {
  const source = createBufferSource(bytes);
  const files = [];
  for (const entry of (await readZipDirectory(source)).entries) {
    const chunks = [];
    for await (const chunk of readEntryContent(source, entry)) chunks.push(chunk);
    files.push({ name: entry.rawName, content: Buffer.concat(chunks) });
  }
  return files;
}

test('returns every name and content as written', async () => {
  const entryRecords = fc.record({
    name: fc.string({ unit: 'grapheme' }),
    content: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    method: fc.constantFrom(0, 8),
  });
  const property = fc.asyncProperty(fc.array(entryRecords, { maxLength: 4 }), async (entries) => {
    const expectedFiles = entries.map(({ name, content }) => ({ name, content }));
    expect(await readArchive(buildZip(...entries))).toEqual(expectedFiles);
  });
  await fc.assert(property, PARAMETERS);
});

test('gives intact content or a ZIP error for any changed bytes', async () => {
  const changeLists = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(changeLists, async (changes) => {
    const bytes = Buffer.from(SAMPLE_ZIP);
    changes.forEach(([offset, value]) => bytes.writeUInt8(value, offset));
    const outcome = await readArchive(bytes).then(
      (files) => (files.every(({ content }) => content.equals(CIPHERTEXT)) ? 'intact' : 'changed'),
      getErrorCode,
    );
    expect(outcome).toMatch(/^(intact|zip)/);
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});

test('reports a truncation at any offset as damage', async () => {
  const property = fc.asyncProperty(offsets, async (length) => {
    await expect(readArchive(SAMPLE_ZIP.subarray(0, length))).rejects.toMatchObject({
      code: 'zipDamaged',
    });
  });
  await fc.assert(property, PARAMETERS);
});
