import { applySessionEvent, type SessionEvent } from '@/lib/store/session/session-thunks';

import { useAppDispatch } from '../use-store';

/** Returns the function through which every event of a running session is sent. */
export function useSessionEvents(): (event: SessionEvent) => void {
  const dispatch = useAppDispatch();
  return (event) => dispatch(applySessionEvent(event));
}
