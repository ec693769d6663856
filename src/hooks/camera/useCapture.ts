import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { findFile } from '@/database/files/fileLookups';
import { captureBurst } from '@/services/capture/captureBurst';
import type { CaptureTarget } from '@/services/capture/createCaptureJob';
import { createCameraStore } from '@/store/cameraStore';
import { dismissStatusToast, showErrorToast, showToast } from '@/store/toastStore';
import type { CaptureJob } from '@/types/capture';
import type { FileEntry } from '@/types/files';
import type { CameraSession } from '@/types/imaging';
import { sortInPageOrder } from '@/utils/sortInPageOrder';
import { waitForState } from '@/utils/waitForState';

export type CaptureController = ReturnType<typeof useCapture>;

/** The shutter, and the photos taken while the calling screen is mounted. */
export function useCapture({ hasToasts = true } = {}) {
  const services = useServices();
  const [store] = useState(createCameraStore);
  const [earlierJobs] = useState(() => services.captureJobStore.getJobs());
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => {
    // A burst that resumed later would photograph whatever the phone then points at.
    const abortBurst = () => abortControllerRef.current?.abort();
    const subscription = AppState.addEventListener('change', abortBurst);
    return () => {
      subscription.remove();
      abortBurst();
    };
  }, []);

  async function runBurst(session: CameraSession, target: CaptureTarget): Promise<void> {
    const { burst, retakeFileId } = store.getState();
    if (burst) return;
    // The toast of the previous photo would cover the burst count and seem to confirm this one.
    dismissStatusToast();
    const frameCount = retakeFileId ? 1 : services.settingsStore.getSettings().burstCount;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    store.setState({ burst: { frameNumber: 0, frameCount }, error: null });

    function clearBurst() {
      if (abortControllerRef.current === abortController) store.setState({ burst: null });
    }

    const storedFiles = await captureBurst(services, {
      ...target,
      session,
      frameCount,
      replacedFileId: retakeFileId,
      signal: abortController.signal,
      onFrameStart: (frameNumber) =>
        store.setState(({ startedFrameCount }) => ({
          burst: { frameNumber, frameCount },
          startedFrameCount: startedFrameCount + 1,
          retakeFileId: null,
        })),
      onFramesCaptured: clearBurst,
      onPhotoStored: (file) =>
        store.setState(({ files }) => ({
          files: [...files.filter(({ id }) => id !== retakeFileId), file],
        })),
    }).finally(clearBurst);
    if (hasToasts && storedFiles.length > 0) {
      showToast({ message: 'Photo encrypted', tone: 'success' });
    }
  }

  function startBurst(session: CameraSession, target: CaptureTarget): void {
    runBurst(session, target).catch((error: unknown) => {
      store.setState({ error });
      if (hasToasts) showErrorToast(error);
    });
  }

  /** Skips the remaining frames and resolves when the camera has delivered the current one. */
  function stopBurst(): Promise<void> {
    abortControllerRef.current?.abort();
    return waitForState(store, ({ burst }) => burst === null);
  }

  function setRetakeFileId(retakeFileId: string | null): void {
    store.setState({ retakeFileId });
  }

  /** Whether `job` began while the calling screen was mounted. */
  function isOwnJob(job: CaptureJob): boolean {
    return !earlierJobs.some(({ id }) => id === job.id);
  }

  async function findFiles(ids: string[]): Promise<FileEntry[]> {
    const entries = await Promise.all(ids.map((id) => findFile(services.database, id)));
    return entries.filter((entry) => entry !== null);
  }

  /** Reads the entries of `files` again, after a rename or a move. */
  async function reloadFiles(): Promise<void> {
    const entries = await findFiles(store.getState().files.map(({ id }) => id));
    store.setState(({ files }) => ({
      files: files.map((file) => entries.find(({ id }) => id === file.id) ?? file),
    }));
  }

  /** Adds to `files` the photos that a retry of `jobs` stored. */
  async function addRetriedFiles(jobs: CaptureJob[]): Promise<void> {
    const entries = await findFiles(jobs.filter(isOwnJob).map(({ fileId }) => fileId));
    store.setState(({ files }) => ({ files: sortInPageOrder([...files, ...entries]) }));
  }

  return {
    ...useStore(store),
    startBurst,
    stopBurst,
    setRetakeFileId,
    isOwnJob,
    reloadFiles,
    addRetriedFiles,
  };
}
