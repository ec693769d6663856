import type { CaptureJob } from '@/types/capture';
import type { DirectoryEntry } from '@/types/files';
import { formatTimestampStem } from '@/utils/fileNames';
import { joinPath } from '@/utils/paths';

import type { Services } from '../Services';

/** Where a photo goes, who can open it besides the owner, and whether it is signed. */
export interface CaptureTarget {
  directory: Pick<DirectoryEntry, 'id' | 'location'>;
  recipientKeyIds: string[];
  sign: boolean;
}

interface FrameIdentity {
  id: string;
  /** `.jpg` or `.png`. */
  extension: string;
  burstIndex: number;
  capturedAtMs: number;
}

export function createCaptureJob(
  { plaintextStore, settingsStore }: Pick<Services, 'plaintextStore' | 'settingsStore'>,
  { directory, recipientKeyIds, sign }: CaptureTarget,
  { id, extension, burstIndex, capturedAtMs }: FrameIdentity,
): CaptureJob {
  const captureDate = new Date(capturedAtMs);
  return {
    id,
    burstIndex,
    state: 'captured',
    tempPath: joinPath(plaintextStore.getAreaPath('frames'), id + extension),
    error: null,
    capturedAt: captureDate.toISOString(),
    innerFileName: formatTimestampStem(captureDate) + extension,
    fileId: id,
    directoryId: directory.id,
    location: directory.location,
    recipientKeyIds,
    armor: settingsStore.getSettings().armor,
    sign,
    isSigned: false,
    ciphertextSha256: null,
    hasSkippedRecipient: false,
    isRedirected: false,
  };
}
