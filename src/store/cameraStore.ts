import { createStore } from 'zustand/vanilla';

import type { FileEntry } from '@/types/files';

export interface BurstProgress {
  /** The frame that is being taken, from 1. It is 0 before the first frame starts. */
  frameNumber: number;
  frameCount: number;
}

interface CameraState {
  /** Null while the camera is free, even if encryption is still running. */
  burst: BurstProgress | null;
  startedFrameCount: number;
  /** The photos stored since Camera opened, oldest first. */
  files: FileEntry[];
  /** The photo that the next one replaces. */
  retakeFileId: string | null;
  /** Why the last burst was rejected, or null. A failed frame is recorded in its job instead. */
  error: unknown;
}

/** Each opening of Camera has its own store, so a late commit never appears in the next one. */
export function createCameraStore() {
  return createStore<CameraState>(() => ({
    burst: null,
    startedFrameCount: 0,
    files: [],
    retakeFileId: null,
    error: null,
  }));
}
