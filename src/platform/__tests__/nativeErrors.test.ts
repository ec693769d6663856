import { mapNativeErrors } from '@/platform/nativeErrors';
import { AppError, OperationCanceled } from '@/utils/errors';

test.each([
  ['fileExists', 'target exists', 'fileExists'],
  ['ERR_UNEXPECTED', 'write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['ERR_INTERNAL_SQLITE_ERROR', 'Error code 13: database or disk is full', 'diskFull'],
  ['ERR_UNEXPECTED', '/a (No such file or directory)', 'fileNotFound'],
  ['ERR_UNEXPECTED', 'open failed: EACCES (Permission denied)', 'cameraFailed'],
  ['constructor', 'an inherited property name', 'cameraFailed'],
  [undefined, 'no code', 'cameraFailed'],
])('maps the code %s with the message "%s" to %s', async (code, message, expectedCode) => {
  const cause = Object.assign(new Error(message), { code });

  const result = mapNativeErrors(() => Promise.reject(cause), 'cameraFailed');

  await expect(result).rejects.toBeInstanceOf(AppError);
  await expect(result).rejects.toMatchObject({ code: expectedCode, message, cause });
});

test.each([new AppError('fileDamaged', 'ENOSPC'), new OperationCanceled()])(
  'passes $name through',
  async (error) => {
    await expect(mapNativeErrors(() => Promise.reject(error), 'unexpected')).rejects.toBe(error);
  },
);

test('maps a rejection that is not an Error', async () => {
  await expect(mapNativeErrors(() => Promise.reject(null), 'cameraFailed')).rejects.toMatchObject({
    code: 'cameraFailed',
  });
});
