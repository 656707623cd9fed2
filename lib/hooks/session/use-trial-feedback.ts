import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import { useEffect, useEffectEvent } from 'react';

import { getFeedbackTrial, type SessionState } from '@/lib/domain/session/session-state';
import { selectSettings } from '@/lib/store/settings/settings-slice';

import { useSoundEffects } from '../use-sound-effects';
import { useAppSelector } from '../use-store';

/** Answers each counted tap with a haptic, and each result with its sound. */
export function useTrialFeedback(state: SessionState): void {
  const { correctSound, incorrectSound } = useAppSelector(selectSettings);
  const playSound = useSoundEffects();
  const tapCount = state.turn.taps.length;
  const trial = getFeedbackTrial(state);
  const trialId = trial?.id;

  const announceResult = useEffectEvent(() => {
    if (trial?.result === 'incorrect') playSound(incorrectSound);
    if (trial?.result === 'correct') {
      playSound(correctSound);
      notificationAsync(NotificationFeedbackType.Success).catch(noop);
    }
  });

  useEffect(() => {
    if (tapCount > 0) selectionAsync().catch(noop);
  }, [tapCount]);

  useEffect(() => {
    if (trialId !== undefined) announceResult();
  }, [trialId]);
}
