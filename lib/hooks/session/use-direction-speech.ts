import { useEffect, useEffectEvent } from 'react';

import { getExercise } from '@/data/catalog';
import { isSessionPaused, type SessionState } from '@/lib/domain/session/session-state';
import type { PlaybackOutcome } from '@/lib/services/audio-player';
import { getClipLocation } from '@/lib/store/content/clip-location';
import { selectCacheIndex } from '@/lib/store/content/content-slice';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { useServices } from '../use-services';
import { useAppSelector } from '../use-store';
import { useToast } from '../use-toast';
import { useSessionEvents } from './use-session-events';

/** Plays the direction from its start whenever the session is listening, and reports each spoken cue. */
export function useDirectionSpeech(state: SessionState): void {
  const { audioPlayer, crashReporter } = useServices();
  const sendEvent = useSessionEvents();
  const showToast = useToast();
  const cacheIndex = useAppSelector(selectCacheIndex);
  const isSpeaking =
    state.phase === 'listening' && !state.turn.isLiveVoice && !isSessionPaused(state);

  const startSpeech = useEffectEvent(() => {
    const { audioKey, highlightCues } = getExercise(state.turn.exerciseId);
    const clip = cacheIndex[audioKey];

    function handleEnd(outcome: PlaybackOutcome): void {
      if (outcome === 'finished') return sendEvent(sessionEvents.directionEnded());
      if (outcome === 'interrupted') return sendEvent(sessionEvents.audioInterrupted(Date.now()));
      crashReporter.reportPlaybackFailure(audioKey);
      showToast('Could not play audio');
      sendEvent(sessionEvents.directionFailed());
    }
    if (!clip) return handleEnd('failed');

    const cueTimers: ReturnType<typeof setTimeout>[] = [];
    const playback = audioPlayer.playSpeech({
      location: getClipLocation(clip),
      durationMs: clip.durationMs,
      onStart(positionMs) {
        for (const cue of highlightCues) {
          const delayMs = clip.wordStartsMs[cue.wordIndex] - positionMs;
          cueTimers.push(setTimeout(() => sendEvent(sessionEvents.cueSpoken(cue)), delayMs));
        }
      },
      onEnd: handleEnd,
    });
    return () => {
      cueTimers.forEach(clearTimeout);
      playback.stop();
    };
  });

  useEffect(() => (isSpeaking ? startSpeech() : undefined), [isSpeaking]);
}
