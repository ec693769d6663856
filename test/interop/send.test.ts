import { execFileSync } from 'node:child_process';

import { sendFiles } from '@/services/send/sendFiles';
import type { SendFormat, SendRequest } from '@/services/send/SendRequest';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { GnuPgHome } from '@test/support/gnupg';
import { readImageSize } from '@test/support/testImages';
import { addTestPages, buildSendRequest, getSharedBytes } from '@test/support/testSend';

const PAGE_WIDTHS = Array.from({ length: 40 }, (_, index) => 1000 + index);

let context: TestContext;
let request: SendRequest;
let recipientHome: GnuPgHome;
let thirdPartyHome: GnuPgHome;

/** Reverses `items` and then moves the first seven to the end. */
function reorderItems<Item>(items: Item[]): Item[] {
  const reversedItems = [...items].reverse();
  return [...reversedItems.slice(7), ...reversedItems.slice(0, 7)];
}

async function sendPages(format: SendFormat): Promise<Uint8Array> {
  await sendFiles(context.services, { ...request, format, files: reorderItems(request.files) });
  return getSharedBytes(context);
}

async function receivePages(format: SendFormat): Promise<string> {
  const { output } = recipientHome.runGpg(['--decrypt'], await sendPages(format));
  return recipientHome.writeFile(`received.${format}`, output);
}

beforeAll(async () => {
  context = await createTestServices();
  recipientHome = new GnuPgHome();
  thirdPartyHome = new GnuPgHome();
  const { keyId } = recipientHome.generateKey('Accountant <tax@example.org>', 'curve25519');
  thirdPartyHome.generateKey('Clinic <clinic@example.com>', 'curve25519');
  recipientHome.importKey(context.keys.owner.publicKey.armor());
  await context.openKeychain.openKeyImport(recipientHome.runGpg(['--export', keyId]).output);

  const files = await addTestPages(context, PAGE_WIDTHS);
  request = { ...(await buildSendRequest(context, files)), recipientKeyIds: [keyId] };
});

afterAll(() => {
  recipientHome.removeHome();
  thirdPartyHome.removeHome();
});

describe.each(['pdf', 'zip'] as const)('40 photos sent as a %s', (format) => {
  test('decrypt in one step with a good signature', async () => {
    const { statusText } = recipientHome.runGpg(
      ['--decrypt', '--no-armor'],
      await sendPages(format),
    );

    expect(statusText).toContain('GOODSIG');
    expect(statusText).toMatch(new RegExp(`VALIDSIG .* ${context.keys.owner.fingerprint}`));
  });

  test('do not decrypt with a third key', async () => {
    const ciphertext = await sendPages(format);

    expect(() => thirdPartyHome.runGpg(['--decrypt'], ciphertext)).toThrow('NO_SECKEY');
  });
});

test('qpdf accepts the PDF and finds the 40 pages in the chosen order', async () => {
  const path = await receivePages('pdf');

  const pageListing = execFileSync('qpdf', ['--show-pages', '--with-images', path]).toString();
  const imageWidths = [...pageListing.matchAll(/, (\d+) x \d+/g)].map(([, width]) => Number(width));
  expect(execFileSync('qpdf', ['--check', path]).toString()).toContain('No syntax or stream');
  expect(imageWidths).toEqual(reorderItems(PAGE_WIDTHS));
});

test('unzip accepts the ZIP and finds each of the 40 photos under its name', async () => {
  const path = await receivePages('zip');

  const imageWidths = PAGE_WIDTHS.map(
    (_, index) =>
      readImageSize(execFileSync('unzip', ['-p', path, `Page ${index + 1}.jpg`]))?.width,
  );
  expect(execFileSync('unzip', ['-t', path]).toString()).toContain('No errors detected');
  expect(imageWidths).toEqual(PAGE_WIDTHS);
});
