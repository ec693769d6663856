import { createStore } from 'zustand/vanilla';

import { AppError } from '@/utils/errors';

import type { Progress, TaskControl } from './runBatch';

export type MaintenanceType =
  'backup' | 'restore' | 'prune' | 'integrityCheck' | 'repair' | 'keyRotation';

export interface MaintenanceTask extends Progress {
  type: MaintenanceType;
}

/** Runs one task over all files at a time. A task outlives the screen that started it. */
export class MaintenanceRunner {
  readonly state = createStore<{ task: MaintenanceTask | null }>(() => ({ task: null }));
  private abortController: AbortController | null = null;

  /** Rejects with `maintenanceRunning` while another task runs. */
  async runTask<Result>(
    type: MaintenanceType,
    operation: (control: Required<TaskControl>) => Promise<Result>,
  ): Promise<Result> {
    const { task } = this.state.getState();
    if (task) {
      throw new AppError('maintenanceRunning', `type=${type} was requested during ${task.type}`);
    }
    const reportProgress = (progress: Progress) =>
      this.state.setState({ task: { ...progress, type } });
    this.abortController = new AbortController();
    reportProgress({ completedCount: 0, totalCount: 0 });
    try {
      return await operation({ signal: this.abortController.signal, onProgress: reportProgress });
    } finally {
      this.state.setState({ task: null });
    }
  }

  stopTask(): void {
    this.abortController?.abort();
  }
}
