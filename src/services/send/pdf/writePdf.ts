import type { TaskControl } from '@/services/batch/runBatch';
import { yieldToEventLoop } from '@/services/batch/yieldToEventLoop';

import type { SendContent, SendDependencies } from '../SendRequest';
import { withSourceContent } from '../sourceContent';
import { createPageImage } from './createPageImage';
import { PdfFileWriter } from './PdfFileWriter';

/** Writes one page for each of `content.files` to the working file `outputPath`. */
export async function writePdf(
  dependencies: SendDependencies,
  content: SendContent,
  outputPath: string,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  const writer = await PdfFileWriter.createFile(dependencies.fileStore, outputPath);

  for (const [index, file] of content.files.entries()) {
    await yieldToEventLoop(signal);
    const jpegBytes = await withSourceContent(dependencies, file, ({ contentPath }) =>
      createPageImage(dependencies, contentPath, content),
    );
    await writer.addPage(jpegBytes);
    onProgress?.({ completedCount: index + 1, totalCount: content.files.length });
  }
  await writer.finishFile();
}
