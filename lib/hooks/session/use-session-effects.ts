import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { SessionState } from '@/lib/domain/session/session-state';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { useBackgroundNoise } from './use-background-noise';
import { useDirectionSpeech } from './use-direction-speech';
import { usePhaseTimers } from './use-phase-timers';
import { useSessionEvents } from './use-session-events';
import { useTrialFeedback } from './use-trial-feedback';

function useAppStateEvents(): void {
  const sendEvent = useSessionEvents();

  useEffect(() => {
    // iOS is `inactive` under Control Center and a call banner. The players stay open through it,
    // since only a player reports the call.
    function handleChange(status: typeof AppState.currentState): void {
      if (status === 'background') sendEvent(sessionEvents.appBackgrounded(Date.now()));
      if (status === 'active') sendEvent(sessionEvents.appForegrounded());
    }
    // A download can finish, and so start the session, while the app is in the background.
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [sendEvent]);
}

/** Makes the device follow `state`. These hooks decide nothing: they report events to the reducer. */
export function useSessionEffects(state: SessionState): void {
  // Android rejects the deactivation when the activity is already destroyed.
  useKeepAwake('session', { suppressDeactivateWarnings: true });
  useAppStateEvents();
  useBackgroundNoise(state);
  useDirectionSpeech(state);
  usePhaseTimers(state);
  useTrialFeedback(state);
}
