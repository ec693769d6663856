import * as openpgp from 'openpgp';

import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { listFiles } from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';
import { readNoteBody } from '@test/support/testNotes';

import { importFile } from '../importFile';

let context: TestContext;
let armor: string;

beforeEach(async () => {
  context = await createTestServices();
  const options = { recipients: [context.keys.owner], armor: true };
  armor = Buffer.from(await encryptBytes('Policy #A12', options)).toString();
});

async function importText(text: string, name = 'message.txt.asc') {
  const externalFile = await context.documentStore.addFile(name, Buffer.from(text));
  return importFile(context.services, externalFile, 'appPublic');
}

async function readStoredBodies(): Promise<string[]> {
  const files = await listFiles(context.services);
  return Promise.all(files.map((file) => readNoteBody(context.services, file)));
}

test.each([
  ['a greeting', true, () => `Grüß Gott,\n\n${armor}`],
  ['a footer', true, () => `${armor}\n-- \nSent from my phone`],
  ['quote prefixes', true, () => armor.replace(/^/gm, '> > ').replaceAll('\n', '\r\n')],
  ['CR line endings', false, () => armor.replaceAll('\n', '\r')],
])('opens a message that was saved with %s', async (_, isTextDropped, createText) => {
  expect(await importText(createText())).toMatchObject({ isTextDropped, wasPlaintext: false });
  expect(await readStoredBodies()).toEqual(['Policy #A12']);
});

test('finds a public key below its listing', async () => {
  const text = `pub   ed25519 2027-01-09 [SC]\n\n${context.keys.unknown.publicKey.armor()}`;

  expect(await importText(text, 'key.asc')).toMatchObject({ type: 'publicKey' });
});

test('keeps all of a text file that quotes a message', async () => {
  await importText(`Hello\n${armor}`, 'mail.txt');

  expect(await readStoredBodies()).toEqual([`Hello\n${armor}`]);
});

test('keeps the indentation and the quotes of a clear-signed text', async () => {
  const text = '> Paid?\n  Yes, 612 €';
  const signedText = await openpgp.sign({
    message: await openpgp.createCleartextMessage({ text }),
    signingKeys: context.keys.accountant.privateKey,
  });

  expect(await importText(`Hello\n${signedText}`)).toMatchObject({ isSignatureDropped: true });
  expect(await readStoredBodies()).toEqual([`${text}\n`]);
});

test.each([
  ['fileHasSeveralBlocks', () => `${armor}\n${armor}`],
  ['importSecretKey', () => `My key\n${context.keys.unknown.privateKey.armor()}`],
  ['importNotOpenPgp', () => `Hello\n${armor.slice(0, -40)}`],
])('rejects with %s', async (code, createText) => {
  await expect(importText(createText())).rejects.toMatchObject({ code });
});
