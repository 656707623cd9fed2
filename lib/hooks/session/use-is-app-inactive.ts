import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while iOS covers the app with an incoming call or Control Center, which is not backgrounding. */
export function useIsAppInactive(): boolean {
  const [status, setStatus] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);

  return status === 'inactive';
}
