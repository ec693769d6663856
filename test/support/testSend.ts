import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

import { JSZip } from '@/services/archive/zip/JSZip';
import type { TaskControl } from '@/services/batch/runBatch';
import { planSend } from '@/services/send/planSend';
import { sendFiles } from '@/services/send/sendFiles';
import type { SendRequest } from '@/services/send/SendRequest';
import type { FileEntry, FileSelection } from '@/types/files';

import type { TestContext } from './createTestServices';
import { addTestFile } from './testFiles';
import { createTestImage } from './testImages';
import { decryptBytes } from './testKeys';

/** Stands for a position or a serial number in metadata. */
export const METADATA_MARKER = 'GPS 52.5200 N 13.4050 E';

/** Returns EXIF data with an orientation tag, followed by `METADATA_MARKER`. */
export function createExif(orientation: number, isLittleEndian = false): Buffer {
  const hex = isLittleEndian
    ? `49492a00 08000000 0100 1201 0300 01000000 0${orientation}000000 00000000`
    : `4d4d002a 00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.concat([Buffer.from(hex.replaceAll(' ', ''), 'hex'), Buffer.from(METADATA_MARKER)]);
}

/** Inserts a segment at `offset`, which by default follows the start marker. */
export function insertSegment(
  jpeg: Uint8Array,
  marker: number,
  payload: Uint8Array | string,
  offset = 2,
): Buffer {
  const header = Buffer.of(0xff, marker, 0, 0);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, offset),
    header,
    Buffer.from(payload),
    jpeg.subarray(offset),
  ]);
}

export function insertExif(jpeg: Uint8Array, exif: Uint8Array): Buffer {
  return insertSegment(jpeg, 0xe1, Buffer.concat([Buffer.from('Exif\0\0'), exif]));
}

/** Returns a test image without its comment segment. */
export function createBareJpeg(): Buffer {
  const jpeg = Buffer.from(createTestImage());
  const offset = jpeg.indexOf(Buffer.of(0xff, 0xfe));
  const end = offset + 2 + jpeg.readUInt16BE(offset + 2);
  return Buffer.concat([jpeg.subarray(0, offset), jpeg.subarray(end)]);
}

/** Adds `Page 1.jpg` and so on. The width of each identifies it in a result. */
export async function addTestPages({ services }: TestContext, widths: number[]) {
  const files: FileEntry[] = [];
  for (const [index, width] of widths.entries()) {
    const content = createTestImage({ width });
    files.push(await addTestFile(services, `Page ${index + 1}.jpg`, { content }));
  }
  return files;
}

/** Returns the request that the sheet makes for the accountant with every default. */
export async function buildSendRequest(
  { keys, services }: TestContext,
  subject: FileSelection | FileEntry[],
): Promise<SendRequest> {
  const selection = Array.isArray(subject) ? { files: subject, directories: [] } : subject;
  const { defaultContent, directoryId } = await planSend(services, selection);
  return {
    ...defaultContent,
    directoryId,
    stem: 'Tax',
    recipientKeyIds: [keys.accountant.keyId],
    sign: true,
    destination: 'shareSheet',
  };
}

export async function sendTestFiles(
  context: TestContext,
  subject: FileSelection | FileEntry[],
  overrides: Partial<SendRequest> = {},
  control?: TaskControl,
): Promise<void> {
  const request = await buildSendRequest(context, subject);
  await sendFiles(context.services, { ...request, ...overrides }, control);
}

export function getSharedBytes({ shareSheet }: TestContext): Uint8Array {
  const sharedFile = shareSheet.sharedFiles.at(-1);
  if (!sharedFile) throw new Error('shareSheet.sharedFiles is empty');
  return sharedFile.bytes;
}

/** Decrypts the last shared file as the accountant, and requires the owner's signature. */
export async function decryptSharedFile(context: TestContext): Promise<Buffer> {
  const { accountant, owner } = context.keys;
  const { bytes } = await decryptBytes(getSharedBytes(context), {
    recipient: accountant,
    signer: owner,
  });
  return Buffer.from(bytes);
}

export async function readZipEntries(zipBytes: Uint8Array): Promise<Record<string, Buffer>> {
  const { files } = await JSZip.loadAsync(new Uint8Array(zipBytes));
  const entries = Object.values(files)
    .filter(({ dir }) => !dir)
    .map(async (entry) => [entry.name, Buffer.from(await entry.async('uint8array'))]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function readPdfPages(pdfBytes: Uint8Array) {
  const pdf = await PDFDocument.load(new Uint8Array(pdfBytes));
  return pdf.getPages().map((page) => {
    const [imageRef] = page.node.normalizedEntries().XObject.values();
    const image = pdf.context.lookup(imageRef);
    if (!(image instanceof PDFRawStream)) throw new Error(`imageRef=${imageRef} is not a stream`);
    return {
      aspectRatio: page.getWidth() / page.getHeight(),
      imageWidth: Number(String(image.dict.get(PDFName.of('Width')))),
      imageBytes: Buffer.from(image.contents),
    };
  });
}
