import {
  PDFCrossRefSection,
  PDFDocument,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { Buffer } from 'buffer';

import type { FileStore } from '@/types/fileStore';

import { assertPdfSize } from './pdfLimits';

/** The height of A4, so that a photographed sheet prints at about its real size. */
const LONG_EDGE_POINTS = 842;

function serializePart(part: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  const bytes = new Uint8Array(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
}

function serializeObject(object: PDFObject): Uint8Array[] {
  if (!(object instanceof PDFStream)) return [serializePart(object)];
  object.updateDict();
  return [
    serializePart(object.dict),
    Buffer.from('\nstream\n'),
    object.getContents(),
    Buffer.from('\nendstream'),
  ];
}

/**
 * Writes each image to disk as its page is added. `PDFDocument.save` would hold every image in
 * memory twice and copy it byte by byte in JS, which blocks the UI without a JIT.
 */
export class PdfFileWriter {
  private sizeBytes = 0;
  private readonly writtenObjects: { ref: PDFRef; offset: number }[] = [];

  private constructor(
    private readonly fileStore: FileStore,
    private readonly outputPath: string,
    private readonly pdf: PDFDocument,
  ) {}

  static async createFile(fileStore: FileStore, outputPath: string): Promise<PdfFileWriter> {
    // `updateMetadata` would add an Info dictionary with the producer and the time.
    const pdf = await PDFDocument.create({ updateMetadata: false });
    const writer = new PdfFileWriter(fileStore, outputPath, pdf);
    await fileStore.writeBytes(outputPath, new Uint8Array());
    await writer.appendLine([serializePart(pdf.context.header)]);
    return writer;
  }

  async addPage(jpegBytes: Uint8Array): Promise<void> {
    const { context } = this.pdf;
    const image = await this.pdf.embedJpg(jpegBytes);
    const size = image.scaleToFit(LONG_EDGE_POINTS, LONG_EDGE_POINTS);
    this.pdf.addPage([size.width, size.height]).drawImage(image, size);
    await image.embed();
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      // Later pages still change the page tree, but never a stream.
      if (!(object instanceof PDFStream)) continue;
      await this.appendObject(ref, object);
      context.delete(ref);
    }
  }

  async finishFile(): Promise<void> {
    const { context } = this.pdf;
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      await this.appendObject(ref, object);
    }
    const crossReferences = PDFCrossRefSection.create();
    this.writtenObjects.sort((left, right) => left.ref.objectNumber - right.ref.objectNumber);
    for (const { ref, offset } of this.writtenObjects) crossReferences.addEntry(ref, offset);

    const trailerFields = { Size: context.largestObjectNumber + 1, Root: context.trailerInfo.Root };
    const sections = [
      crossReferences,
      PDFTrailerDict.of(context.obj(trailerFields)),
      PDFTrailer.forLastCrossRefSectionOffset(this.sizeBytes),
    ];
    for (const section of sections) await this.appendLine([serializePart(section)]);
  }

  private appendObject(ref: PDFRef, object: PDFObject): Promise<void> {
    this.writtenObjects.push({ ref, offset: this.sizeBytes });
    return this.appendLine([
      Buffer.from(`${ref.objectNumber} ${ref.generationNumber} obj\n`),
      ...serializeObject(object),
      Buffer.from('\nendobj'),
    ]);
  }

  private async appendLine(parts: Uint8Array[]): Promise<void> {
    const bytes = Buffer.concat([...parts, Buffer.from('\n')]);
    this.sizeBytes += bytes.length;
    assertPdfSize(this.sizeBytes);
    await this.fileStore.appendBytes(this.outputPath, bytes);
  }
}
