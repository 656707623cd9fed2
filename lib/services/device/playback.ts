import { type AudioSource, type AudioStatus, createAudioPlayer } from 'expo-audio';
import noop from 'lodash/noop';

import type { NoisePlayback, PlaybackOutcome } from '../audio-player';
import { disposePlayer } from './dispose-player';

export const START_TIMEOUT_MS = 5000;
export const FINISH_TIMEOUT_MARGIN_MS = 2000;

/** The default of 500 ms would report the start of speech after its first words. */
const CLIP_UPDATE_INTERVAL_MS = 50;
const LOOP_UPDATE_INTERVAL_MS = 500;

/** Below this position, a player's clock can run ahead of the sound while its output buffer fills. */
const STEADY_POSITION_SECONDS = 0.1;

/** iOS can report the pause at the end of a clip before it reports `didJustFinish`. */
const END_TOLERANCE_SECONDS = 0.1;

type PlaybackOptions = {
  source: Promise<AudioSource>;
  /** Null repeats the source until the playback is stopped. */
  durationMs: number | null;
  gain?: number;
  onStart?: (positionMs: number) => void;
  onEnd?: (outcome: PlaybackOutcome) => void;
};

/**
 * Plays `source` on its own player, which is disposed of as soon as it stops for any reason. The
 * system would resume a merely paused player in the middle of a sentence.
 */
function playOnNewPlayer(options: PlaybackOptions): NoisePlayback {
  const { source, durationMs, onStart, onEnd } = options;
  const isLoop = durationMs === null;
  let gain = options.gain ?? 1;
  let phase: 'loading' | 'loaded' | 'playing' | 'stopped' = 'loading';

  // An error is reported only once, so the source is loaded after the listener is added.
  const player = createAudioPlayer(null, {
    updateInterval: isLoop ? LOOP_UPDATE_INTERVAL_MS : CLIP_UPDATE_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  // When Android refuses audio focus, as in a call, the source loads and `play()` does nothing.
  let timer = setTimeout(
    () => endPlayback(phase === 'loaded' ? 'interrupted' : 'failed'),
    START_TIMEOUT_MS,
  );

  function playSource(resolvedSource: AudioSource): void {
    if (phase === 'stopped') return;
    player.replace(resolvedSource);
    player.loop = isLoop;
    player.volume = gain;
    player.play();
  }

  function handleStatus(status: AudioStatus): void {
    const isAudible = status.playing && status.currentTime >= STEADY_POSITION_SECONDS;
    if (status.error) endPlayback('failed');
    else if (status.didJustFinish) endPlayback('finished');
    else if (phase === 'playing') detectPause(status);
    else if (isAudible) handleStart(status.currentTime * 1000);
    else if (status.isLoaded) phase = 'loaded';
  }

  function handleStart(positionMs: number): void {
    phase = 'playing';
    clearTimeout(timer);
    if (!isLoop) {
      timer = setTimeout(() => endPlayback('interrupted'), durationMs + FINISH_TIMEOUT_MARGIN_MS);
    }
    onStart?.(positionMs);
  }

  function detectPause(status: AudioStatus): void {
    // `playing` is also false while a player buffers or a loop wraps around.
    if (status.playing || !player.paused) return;
    const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
    endPlayback(isAtEnd ? 'finished' : 'interrupted');
  }

  function endPlayback(outcome: PlaybackOutcome): void {
    if (phase === 'stopped') return;
    stopPlayback();
    onEnd?.(outcome);
  }

  function stopPlayback(): void {
    if (phase === 'stopped') return;
    phase = 'stopped';
    clearTimeout(timer);
    subscription.remove();
    disposePlayer(player);
  }

  function setGain(nextGain: number): void {
    gain = nextGain;
    if (phase !== 'stopped') player.volume = gain;
  }

  source.then(playSource).catch(() => endPlayback('failed'));
  return { stop: stopPlayback, setGain };
}

/** Never throws: a failure arrives through `onEnd`, after this function has returned. */
export function startPlayback(options: PlaybackOptions): NoisePlayback {
  try {
    return playOnNewPlayer(options);
  } catch {
    const timer = setTimeout(() => options.onEnd?.('failed'), 0);
    return { stop: () => clearTimeout(timer), setGain: noop };
  }
}
