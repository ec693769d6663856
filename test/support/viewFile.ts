import type { Services } from '@/services/Services';
import { ContentLoader } from '@/services/viewer/ContentLoader';
import { PdfPageLoader } from '@/services/viewer/PdfPageLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import { waitForState } from '@/utils/waitForState';

async function viewPages(services: Services, content: ViewerContent): Promise<void> {
  const path = content.plaintextPath ?? content.file.path;
  const loader = new PdfPageLoader(services, { ...content, path });
  for (let pageIndex = 0; pageIndex < content.pageCount; pageIndex += 1) {
    loader.requestPage(pageIndex);
    await waitForState(loader.state, ({ resultsByIndex }) => resultsByIndex.has(pageIndex));
  }
  await loader.releasePages();
}

/** Opens `file` as Viewer does, turns to each page if it is a PDF, and leaves. */
export async function viewFile({ file, services }: { file: FileEntry; services: Services }) {
  const loader = new ContentLoader(services);
  loader.requestFiles([file.id]);
  await waitForState(loader.state, ({ resultsByFileId }) => resultsByFileId.has(file.id));
  const result = loader.state.getState().resultsByFileId.get(file.id);
  if (result?.status === 'loaded') await viewPages(services, result);
  await loader.releaseFiles();
  if (result?.status === 'failed') throw result.error;
}
