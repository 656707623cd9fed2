import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';

import type { AppThunk } from '@/lib/store/store';

import { useAppDispatch } from './use-store';

type QueryResult<Data> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; data: Data };

export type ThunkQuery<Data> = QueryResult<Data> & { reload: () => void };

/**
 * Dispatches `createThunk(...args)` and returns its result. It runs again when `args` change by value
 * and when the screen regains focus, so that a list shows what another screen saved.
 */
export function useThunkQuery<Args extends unknown[], Data>(
  createThunk: (...args: Args) => AppThunk<Promise<Data>>,
  ...args: Args
): ThunkQuery<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const queryKey = JSON.stringify(args);
  const [reloadCount, setReloadCount] = useState(0);
  const [latest, setLatest] = useState<{ queryKey: string; result: QueryResult<Data> } | null>(
    null,
  );
  const runQuery = useEffectEvent(() => dispatch(createThunk(...args)));

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    const storeResult = (result: QueryResult<Data>): void => {
      const next = { queryKey, result };
      // An unchanged result keeps its identity, so that regaining focus redraws nothing.
      if (isCurrent) setLatest((previous) => (isEqual(previous, next) ? previous : next));
    };
    runQuery().then(
      (data) => storeResult({ status: 'loaded', data }),
      (error: unknown) => storeResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [queryKey, isFocused, reloadCount]);

  const result: QueryResult<Data> =
    latest?.queryKey === queryKey ? latest.result : { status: 'loading' };
  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
