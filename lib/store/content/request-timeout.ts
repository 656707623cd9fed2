import { DownloadError } from '@/lib/services/download-error';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Limits the request's total time. The `timeout` option of axios counts only idle time on iOS. */
export async function sendWithTimeout<Result>(
  sendRequest: (signal: AbortSignal) => Promise<Result>,
  cancelSignal: AbortSignal = new AbortController().signal,
): Promise<Result> {
  cancelSignal.throwIfAborted();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    const isTimeout = controller.signal.aborted && !cancelSignal.aborted;
    if (isTimeout) throw new DownloadError('timeout', `No response in ${REQUEST_TIMEOUT_MS} ms.`);
    throw error;
  } finally {
    clearTimeout(timer);
    cancelSignal.removeEventListener('abort', abortRequest);
  }
}
