import range from 'lodash/range';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getNoiseAudioKey, getNoiseGain } from '@/lib/domain/noise/noise-level';
import { getCurrentNoise, isNoiseLoopRunning } from '@/lib/domain/session/session-noise';
import type { SessionState } from '@/lib/domain/session/session-state';
import type { NoisePlayback } from '@/lib/services/audio-player';
import { getClipLocation } from '@/lib/store/content/clip-location';
import { selectCachedClip } from '@/lib/store/content/content-slice';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { useServices } from '../use-services';
import { useAppSelector } from '../use-store';
import { useSessionEvents } from './use-session-events';

/** A whole ramp takes 800 ms, so it ends within the feedback of a scored trial. */
const RAMP_STEP_COUNT = 16;
const RAMP_STEP_MS = 50;

/** Keeps the noise loop playing at the current level. */
export function useBackgroundNoise(state: SessionState): void {
  const { audioPlayer, crashReporter } = useServices();
  const sendEvent = useSessionEvents();
  const { noiseType, adaptiveNoise } = state.activeSession.session;
  const audioKey = getNoiseAudioKey(noiseType);
  const clip = useAppSelector((rootState) => selectCachedClip(rootState, audioKey));
  const loopRef = useRef<{ playback: NoisePlayback; gain: number } | null>(null);

  const isRunning = isNoiseLoopRunning(state);
  const targetGain = getNoiseGain(getCurrentNoise(state).noiseLevel);
  // A direction cuts a ramp short, so that it is heard at the level that its trial records.
  const isGradual = adaptiveNoise && (state.phase === 'feedback' || state.phase === 'handover');

  const startLoop = useEffectEvent(() => {
    if (!clip) return sendEvent(sessionEvents.noiseFailed());
    const gain = isGradual ? 0 : targetGain;
    const playback = audioPlayer.playNoise({
      location: getClipLocation(clip),
      gain,
      onEnd(outcome) {
        if (outcome === 'interrupted') return sendEvent(sessionEvents.audioInterrupted(Date.now()));
        crashReporter.reportPlaybackFailure(audioKey);
        sendEvent(sessionEvents.noiseFailed());
      },
    });
    loopRef.current = { playback, gain };
    return () => {
      loopRef.current = null;
      playback.stop();
    };
  });

  useEffect(() => (isRunning ? startLoop() : undefined), [isRunning]);

  useEffect(() => {
    const loop = loopRef.current;
    if (!isRunning || !loop || loop.gain === targetGain) return;
    const setGain = (gain: number): void => {
      loop.gain = gain;
      loop.playback.setGain(gain);
    };
    if (!isGradual) return setGain(targetGain);

    const startGain = loop.gain;
    const stepTimers = range(1, RAMP_STEP_COUNT + 1).map((step) => {
      const fraction = step / RAMP_STEP_COUNT;
      const gain = (1 - fraction) * startGain + fraction * targetGain;
      return setTimeout(() => setGain(gain), step * RAMP_STEP_MS);
    });
    return () => stepTimers.forEach(clearTimeout);
  }, [isRunning, targetGain, isGradual]);
}
