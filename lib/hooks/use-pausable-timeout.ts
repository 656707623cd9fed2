import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onTimeout` once, after `durationMs` of time in which `isPaused` was false. */
export function usePausableTimeout(
  durationMs: number,
  isPaused: boolean,
  onTimeout: () => void,
): void {
  const remainingMsRef = useRef(durationMs);
  const hasFiredRef = useRef(false);
  const handleTimeout = useEffectEvent(() => {
    hasFiredRef.current = true;
    onTimeout();
  });

  useEffect(() => {
    if (isPaused || hasFiredRef.current) return;
    const startMs = performance.now();
    const timeoutId = setTimeout(() => handleTimeout(), remainingMsRef.current);
    return () => {
      clearTimeout(timeoutId);
      remainingMsRef.current -= performance.now() - startMs;
    };
  }, [isPaused]);
}
