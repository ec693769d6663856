import { Buffer } from 'buffer';

import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { parseJpeg } from '../metadata/parseJpeg';
import { assertPdfSize } from './pdfLimits';

/** The height of A4, so that a photographed sheet prints at about its real size. */
const LONG_EDGE_POINTS = 842;
// The comment with bytes above 127 tells transfer programs that the file is binary.
const HEADER = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';
const CATALOG_NUMBER = 1;
const PAGE_TREE_NUMBER = 2;

type Part = string | Uint8Array;

function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

function buildStream(fields: string, content: Part): Part[] {
  return [`<< ${fields} /Length ${content.length} >>\nstream\n`, content, '\nendstream'];
}

/**
 * Writes a PDF with one JPEG on each page, appending each page to the file as it is added. pdf-lib
 * would hold every image in memory until the end, and would add 1 MB to the bundle.
 */
export class PdfFileWriter {
  private sizeBytes = 0;
  /** The offset of object N is at index N - 1. The catalog and the page tree are written last. */
  private readonly objectOffsets = [0, 0];
  private readonly pageReferences: string[] = [];

  private constructor(
    private readonly fileStore: FileStore,
    private readonly outputPath: string,
  ) {}

  static async createFile(fileStore: FileStore, outputPath: string): Promise<PdfFileWriter> {
    const writer = new PdfFileWriter(fileStore, outputPath);
    await fileStore.writeBytes(outputPath, new Uint8Array());
    await writer.appendParts([HEADER]);
    return writer;
  }

  async addPage(jpegBytes: Uint8Array): Promise<void> {
    const frame = parseJpeg(jpegBytes)?.pdfCompatibleFrame;
    if (!frame) throw new AppError('imageUnreadable', 'jpegBytes is not a PDF-compatible JPEG');
    const { width, height, isGrayscale } = frame;
    const scale = LONG_EDGE_POINTS / Math.max(width, height);
    const pageWidth = (width * scale).toFixed(2);
    const pageHeight = (height * scale).toFixed(2);

    const imageFields =
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 ` +
      `/ColorSpace ${isGrayscale ? '/DeviceGray' : '/DeviceRGB'} /Filter /DCTDecode`;
    const image = await this.appendObject(buildStream(imageFields, jpegBytes));
    // Scales the image, which occupies the unit square, to the page and draws it.
    const drawing = `${pageWidth} 0 0 ${pageHeight} 0 0 cm /Photo Do`;
    const contents = await this.appendObject(buildStream('', drawing));
    const page = await this.appendObject([
      `<< /Type /Page /Parent ${formatReference(PAGE_TREE_NUMBER)} /Contents ${contents} `,
      `/MediaBox [0 0 ${pageWidth} ${pageHeight}] /Resources << /XObject << /Photo ${image} >> >> >>`,
    ]);
    this.pageReferences.push(page);
  }

  async finishFile(): Promise<void> {
    const { objectOffsets, pageReferences } = this;
    const pageTree = await this.appendObject(
      [`<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageReferences.length} >>`],
      PAGE_TREE_NUMBER,
    );
    const catalog = await this.appendObject(
      [`<< /Type /Catalog /Pages ${pageTree} >>`],
      CATALOG_NUMBER,
    );

    // Each cross-reference entry has exactly 20 bytes, and entry 0 is always free.
    const entryCount = objectOffsets.length + 1;
    await this.appendParts([
      `xref\n0 ${entryCount}\n0000000000 65535 f \n`,
      ...objectOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`),
      `trailer\n<< /Size ${entryCount} /Root ${catalog} >>\nstartxref\n${this.sizeBytes}\n%%EOF\n`,
    ]);
  }

  /** Returns a reference to the object. */
  private async appendObject(
    body: Part[],
    objectNumber = this.objectOffsets.length + 1,
  ): Promise<string> {
    this.objectOffsets[objectNumber - 1] = this.sizeBytes;
    await this.appendParts([`${objectNumber} 0 obj\n`, ...body, '\nendobj\n']);
    return formatReference(objectNumber);
  }

  private async appendParts(parts: Part[]): Promise<void> {
    const bytes = Buffer.concat(
      parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
    );
    this.sizeBytes += bytes.length;
    assertPdfSize(this.sizeBytes);
    await this.fileStore.appendBytes(this.outputPath, bytes);
  }
}
