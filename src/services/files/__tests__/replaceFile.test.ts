import { getOwnerEncryptOptions } from '@/services/settings/encryptOptions';
import type { Services } from '@/services/Services';
import { readFileBytes } from '@/services/verification/fileContent';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { addTestFile, modifyByte } from '@test/support/testFiles';

import { replaceEncryptedFile } from '../replaceFile';

function replaceText(services: Services, file: FileEntry, text: string, hasSameContent = false) {
  return replaceEncryptedFile(services, file, {
    input: { bytes: Buffer.from(text) },
    encryptOptions: getOwnerEncryptOptions(services.settingsStore),
    hasSameContent,
  });
}

async function readText(services: Services, fileId: string) {
  const { bytes, file } = await readFileBytes(services, fileId, 100);
  return { text: Buffer.from(bytes).toString(), sigStatus: file.sigStatus };
}

async function createTextFile() {
  const context = await createTestServices();
  return { ...context, file: await addTestFile(context.services, 'a.txt', { content: 'First' }) };
}

test('a replaced file verifies as valid', async () => {
  const { services, file } = await createTextFile();

  await replaceText(services, file, 'Second');

  expect(await readText(services, file.id)).toEqual({ text: 'Second', sigStatus: 'valid' });
});

test('keeps the date when only the encryption changes', async () => {
  const { services, clock, file } = await createTextFile();
  clock.advanceTime(3_600_000);

  const replacedFile = await replaceText(services, file, 'First', true);

  expect(replacedFile.modifiedAt).toBe(file.modifiedAt);
});

test('refuses to overwrite an outside change', async () => {
  const { services, fileStore, file } = await createTextFile();
  await modifyByte(fileStore, file.path);

  await expect(replaceText(services, file, 'Second')).rejects.toMatchObject({
    code: 'fileChanged',
  });
});

test('refuses the second of two replacements made from one version', async () => {
  const { services, file } = await createTextFile();
  await replaceText(services, file, 'First', true);

  await expect(replaceText(services, file, 'Other')).rejects.toMatchObject({ code: 'fileChanged' });
});

test('a replacement that is interrupted after its rename is valid after a restart', async () => {
  const { services, adapters, fileStore, file } = await createTextFile();
  const renamePath = fileStore.renamePath.bind(fileStore);
  jest.spyOn(fileStore, 'renamePath').mockImplementationOnce(async (...parameters) => {
    await renamePath(...parameters);
    throw new Error('Injected crash');
  });
  await Promise.allSettled([replaceText(services, file, 'Second')]);

  const restarted = await startTestServices(adapters);

  expect(await readText(restarted.services, file.id)).toEqual({
    text: 'Second',
    sigStatus: 'valid',
  });
});

test('reports a replacement as stored when a full disk keeps its old cache row', async () => {
  const { services, sqlConnection, file } = await createTextFile();
  await services.encryptedCache.writeEntry('note', file.id, Buffer.from('First'));
  const runStatement = sqlConnection.runStatement.bind(sqlConnection);
  jest.spyOn(sqlConnection, 'runStatement').mockImplementation(async (sql, parameters) => {
    if (sql.includes('DELETE FROM cache_entries'))
      throw new AppError('diskFull', 'Injected failure');
    await runStatement(sql, parameters);
  });

  expect(await replaceText(services, file, 'Second')).toMatchObject({ id: file.id });
});
