import { useRef, useState } from 'react';

import type { TaskMonitor } from '@/lib/storage/backup/task-monitor';

export type BackupTaskState<Result> =
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'completed'; result: Result };

type BackupTask<Result> = {
  /** Null before `startTask` and after `resetTask`. */
  state: BackupTaskState<Result> | null;
  startTask(runTask: (monitor: TaskMonitor) => Promise<Result>): void;
  /** Cancels a running task too. */
  resetTask(): void;
};

/** Tracks the state of one step of a backup or a restore. */
export function useBackupTask<Result>(): BackupTask<Result> {
  const [state, setState] = useState<BackupTaskState<Result> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  function startTask(runTask: (monitor: TaskMonitor) => Promise<Result>): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: BackupTaskState<Result>): void => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (fraction: number): void => updateState({ status: 'running', fraction });

    onProgress(0);
    runTask({ signal, onProgress }).then(
      (result) => updateState({ status: 'completed', result }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, startTask, resetTask };
}
