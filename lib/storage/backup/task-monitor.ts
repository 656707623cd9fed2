/** Lets the caller follow and cancel a long operation. */
export type TaskMonitor = {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
};

/** Throws once the task is canceled, so each call is also a point at which the task can stop. */
export function reportProgress(monitor: TaskMonitor, fraction: number): void {
  if (monitor.signal.aborted) throw new Error('The task was canceled.');
  monitor.onProgress(fraction);
}
