import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useState } from 'react';

import { DownloadError, type DownloadErrorCode } from '@/lib/services/download-error';
import type { DownloadOptions, DownloadProgress } from '@/lib/store/content/download-clips';
import type { AppThunk } from '@/lib/store/store';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const PROGRESS_INTERVAL_MS = 200;

type Options = {
  createThunk: (options: DownloadOptions) => AppThunk<Promise<void>>;
  startsOnMount: boolean;
  onComplete: () => void;
};

type Download = {
  isRunning: boolean;
  /** Null until the manifest arrives. */
  progress: DownloadProgress | null;
  errorCode: DownloadErrorCode | null;
  start: () => void;
  cancel: () => void;
};

/**
 * Runs a download, and cancels it on unmount. Progress is local state rather than store state, so that
 * it renders only the calling component.
 */
export function useDownload({ createThunk, startsOnMount, onComplete }: Options): Download {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(startsOnMount);
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [errorCode, setErrorCode] = useState<DownloadErrorCode | null>(null);

  const runThunk = useEffectEvent((options: DownloadOptions) => dispatch(createThunk(options)));
  const handleSuccess = useEffectEvent(() => {
    setIsRunning(false);
    onComplete();
  });
  const handleFailure = useEffectEvent((error: unknown) => {
    const isExpected = error instanceof DownloadError;
    if (!isExpected) crashReporter.reportError(error);
    setIsRunning(false);
    // Every network failure is a DownloadError, which leaves the file store as the source of others.
    setErrorCode(isExpected ? error.code : 'storageError');
  });

  useEffect(() => {
    if (!isRunning) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = throttle(setProgress, PROGRESS_INTERVAL_MS);
    runThunk({ signal, onProgress }).then(
      () => {
        if (!signal.aborted) handleSuccess();
      },
      (error: unknown) => {
        if (!signal.aborted) handleFailure(error);
      },
    );
    return () => {
      controller.abort();
      onProgress.cancel();
    };
  }, [isRunning]);

  function startDownload(): void {
    setProgress(null);
    setErrorCode(null);
    setIsRunning(true);
  }

  return {
    isRunning,
    progress,
    errorCode,
    start: startDownload,
    cancel: () => setIsRunning(false),
  };
}
