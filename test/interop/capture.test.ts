import { createTestServices } from '@test/support/createTestServices';
import { GnuPgHome } from '@test/support/gnupg';
import { runTestBurst } from '@test/support/testCapture';
import { createTestImage } from '@test/support/testImages';
import { getTestKeys } from '@test/support/testKeys';

const CASES = [
  { extension: '.jpg.asc', imageFormat: 'jpeg', armor: true, signing: 'at once' },
  { extension: '.jpg.gpg', imageFormat: 'jpeg', armor: false, signing: 'at once' },
  { extension: '.png.asc', imageFormat: 'png', armor: true, signing: 'at once' },
  { extension: '.png.gpg', imageFormat: 'png', armor: false, signing: 'at once' },
  { extension: '.jpg.asc', imageFormat: 'jpeg', armor: true, signing: 'after a prompt' },
] as const;

describe.each(['owner', 'accountant'] as const)(
  'GnuPG with only the secret key of the %s',
  (role) => {
    let gnupg: GnuPgHome;

    beforeAll(async () => {
      const keys = await getTestKeys();
      gnupg = new GnuPgHome();
      gnupg.importKey(keys[role].privateKey.armor());
      gnupg.importKey(keys.owner.publicKey.armor());
    });

    afterAll(() => gnupg.removeHome());

    test.each(CASES)(
      'decrypts and verifies a $extension photo signed $signing',
      async ({ extension, signing, ...settings }) => {
        const context = await createTestServices({ settings });
        const { camera, fileStore, keys, openKeychain } = context;
        const image = createTestImage({ format: settings.imageFormat, paddingBytes: 100_000 });
        camera.queueFrames(image);
        if (signing === 'after a prompt') openKeychain.requirePassphrase();

        const [file] = await runTestBurst(context, { recipientKeyIds: [keys.accountant.keyId] });
        const { output, statusText } = gnupg.runGpg(
          ['--decrypt'],
          await fileStore.readBytes(file?.path ?? ''),
        );

        expect(file?.name.endsWith(extension)).toBe(true);
        expect(Buffer.from(output).equals(image)).toBe(true);
        expect(statusText).toMatch(new RegExp(`VALIDSIG .* ${keys.owner.fingerprint}`));
      },
    );
  },
);
